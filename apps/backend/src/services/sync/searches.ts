import { addDays, LISTED_DAYS, koreaDay, type Day } from '@adoption/shared'
import { eq, max, min, sql } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { animals } from '../../db/schema/animals'
import type { AnimalSearch } from '../../provider'
import type { SyncState } from '../../db/sync-state'
import type { SyncScope } from './schedule'

/** Records appear days after intake, and gain photos without their update time moving. */
export const RECENT_DAYS = 31

export async function planSearches(db: Db, scope: SyncScope, state: SyncState, today: Day) {
  const [stored] = await db
    .select({
      oldestInCare: sql<Day | null>`
        (${min(animals.foundDate)} filter (where ${eq(animals.status, 'protecting')}))::text`,
      newest: max(animals.foundDate),
    })
    .from(animals)
  const listedFrom = addDays(today, -LISTED_DAYS)
  const oldest = stored?.oldestInCare
  const from = oldest && oldest < listedFrom ? oldest : listedFrom
  const recentFrom = addDays(today, -RECENT_DAYS)

  /** The days of intake that are read in full. */
  const span = { from: scope === 'full' ? from : recentFrom, to: today }
  const searches: AnimalSearch[] = [span]
  if (scope === 'recent' && state.lastGood) {
    const updated = { from: addDays(koreaDay(new Date(state.lastGood.finishedAt)), -1), to: today }
    searches.push({ from, to: addDays(recentFrom, -1), updated })
  }
  /** The searches cover stored animals, so no rows at all means that the provider is unwell. */
  const expectsRows = (stored?.newest ?? '') >= span.from
  return { span, searches, expectsRows }
}
