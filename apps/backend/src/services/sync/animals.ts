import { addDays, koreaDay, type Animal, type SyncCounts } from '@adoption/shared'
import { setImmediate as yieldToRequests } from 'node:timers/promises'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import type { Provider } from '../../provider'
import type { parseAnimal } from '../../provider/animal-record'
import { ProviderError } from '../../provider/provider-error'
import type { Catalogue } from '../catalogue'
import type { Regions } from '../regions'
import { contentOf, type AnimalContent } from './content'
import { planSearches, RECENT_DAYS } from './searches'
import type { SyncState } from '../../db/sync-state'
import type { SyncScope } from './schedule'
import { readFingerprints, storeAnimals } from './store'

/** The embedded database holds up every request while it writes a batch. */
export const BATCH_SIZE = { embedded: 200, postgres: 1000 }
const MALFORMED_LOGGED = 20

export type ChangedAnimal = Pick<
  Animal,
  'noticeNo' | 'kind' | 'breed' | 'breedEn' | 'regionCode' | 'status' | 'otherOutcome'
>

export interface AnimalChanges {
  /** Recent intakes seen for the first time. Empty until one import has been completed. */
  added: ChangedAnimal[]
  statusChanged: ChangedAnimal[]
}

/**
 * Runs in the transaction that stores the changes. What it returns runs after the commit, when the
 * catalogue shows them.
 */
export type ChangeHook = (tx: Db, changes: AnimalChanges) => Promise<(() => Promise<void>) | void>

export interface Run {
  scope: SyncScope
  state: SyncState
  provider: Provider
  counts: SyncCounts
  hooks: ChangeHook[]
}

export interface SyncDeps {
  regions: Regions
  catalogue: Catalogue
}

export async function syncAnimals(context: Context, { regions, catalogue }: SyncDeps, run: Run) {
  const { database, db, log, now, stopping } = context
  const batchSize = database.pool ? BATCH_SIZE.postgres : BATCH_SIZE.embedded
  const { counts } = run
  const today = koreaDay(now())
  const isFirstImport = run.state.lastFullDay === null
  const recentFrom = addDays(today, -RECENT_DAYS)
  const seen = new Set<string>()

  async function compare(page: ReturnType<typeof parseAnimal>[]) {
    const contents: AnimalContent[] = []
    for (const record of page) {
      if ('malformed' in record) {
        if (++counts.malformed <= MALFORMED_LOGGED) log.warn(record, 'Skipped a provider record')
      } else if (!seen.has(record.providerId)) {
        // A record comes twice when an arrival shifts the pages.
        seen.add(record.providerId)
        contents.push(contentOf(record, regions))
      }
    }
    counts.read = seen.size
    const ids = contents.map(content => content.providerId)
    const stored = await readFingerprints(db, ids)
    const differing = contents.filter(each => each.fingerprint !== stored.get(each.providerId))
    return { differing, stored }
  }

  async function storeBatch(batch: AnimalContent[]) {
    const { stored, followUps } = await db.transaction(async tx => {
      const stored = await storeAnimals(tx, batch, now())
      // An old record that turns up, as when the provider reloads its own data, is not news.
      const added = isFirstImport ? [] : stored.added.filter(row => row.foundDate >= recentFrom)
      const followUps = []
      if (added.length + stored.statusChanged.length > 0) {
        const changes = { added, statusChanged: stored.statusChanged }
        for (const hook of run.hooks) followUps.push(await hook(tx, changes))
      }
      return { stored, followUps }
    })
    counts.added += stored.added.length
    counts.updated += stored.updated.length
    counts.statusChanged += stored.statusChanged.length
    await catalogue.refresh()
    for (const followUp of followUps) {
      await followUp?.().catch(err => log.error({ err }, 'Could not pass on a change'))
    }
  }

  async function store(contents: AnimalContent[]) {
    for (let start = 0; start < contents.length; start += batchSize) {
      stopping.throwIfAborted()
      await storeBatch(contents.slice(start, start + batchSize))
    }
  }

  // Changes wait until every page has arrived, so a sync that fails leaves the data as it was.
  // Only the first import stores as it goes, to show animals early and hold little in memory.
  const waiting: AnimalContent[] = []
  const { searches, expectsRows } = await planSearches(db, run.scope, run.state, today)
  for (const search of searches) {
    for await (const page of run.provider.animals(search)) {
      await yieldToRequests()
      const { differing, stored } = await compare(page)
      const mustWait = (each: AnimalContent) => !isFirstImport || stored.has(each.providerId)
      waiting.push(...differing.filter(mustWait))
      await store(differing.filter(each => !mustWait(each)))
    }
  }
  if (seen.size === 0 && (expectsRows || counts.malformed > 0)) {
    throw new ProviderError('The provider answered with no animals')
  }
  await store(waiting)
}
