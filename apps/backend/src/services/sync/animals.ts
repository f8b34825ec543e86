import { koreaDay, type SyncCounts } from '@adoption/shared'
import { setImmediate as yieldToRequests } from 'node:timers/promises'
import type { SyncState } from '../../db/sync-state'
import type { Provider } from '../../provider'
import type { ParsedAnimal } from '../../provider/animal-record'
import { ProviderError } from '../../provider/provider-error'
import type { Context } from '../context'
import { contentOf, readFingerprints, type AnimalContent } from './content'
import { findVanished, readAsMissing } from './missing'
import { newsTest } from './news'
import type { SyncScope } from './schedule'
import { planSearches } from './searches'
import { createWriter, type ChangeHook, type SyncDeps } from './writer'

const MALFORMED_LOGGED = 20

interface Run {
  scope: SyncScope
  state: SyncState
  provider: Provider
  counts: SyncCounts
  hooks: ChangeHook[]
}

export async function syncAnimals(context: Context, deps: SyncDeps, run: Run) {
  const { db, log, now } = context
  const { scope, state, counts } = run
  const today = koreaDay(now())
  const isFirstImport = state.lastFullDay === null
  const write = createWriter(context, deps, run)
  const seen = new Set<string>()
  /** A record that cannot be read today is not missing. */
  const unreadable = new Set<string | undefined>()

  async function compare(page: ParsedAnimal[]) {
    const contents: AnimalContent[] = []
    for (const record of page) {
      if ('malformed' in record) {
        unreadable.add(record.providerId)
        if (++counts.malformed <= MALFORMED_LOGGED) log.warn(record, 'Skipped a provider record')
      } else if (!seen.has(record.providerId)) {
        seen.add(record.providerId)
        contents.push(contentOf(record, deps.regions))
      }
    }
    counts.read = seen.size
    const ids = contents.map(content => content.providerId)
    const stored = await readFingerprints(db, ids)
    const differing = contents.filter(each => each.fingerprint !== stored.get(each.providerId))
    return { differing, stored }
  }

  // Changes wait until every page has arrived, so a sync that fails leaves the data as it was.
  // Only the first import stores as it goes, to show animals early and hold little in memory.
  const waiting: AnimalContent[] = []
  const { span, searches, expectsRows } = await planSearches(db, scope, state, today)
  for (const search of searches) {
    for await (const page of run.provider.animals(search)) {
      await yieldToRequests()
      const { differing, stored } = await compare(page)
      const mustWait = (each: AnimalContent) => !isFirstImport || stored.has(each.providerId)
      waiting.push(...differing.filter(mustWait))
      await write(differing.filter(each => !mustWait(each)))
    }
  }
  if (seen.size === 0 && (expectsRows || counts.malformed > 0)) {
    throw new ProviderError('The provider answered with no animals')
  }
  const vanished = await findVanished(
    context,
    state,
    span,
    id => seen.has(id) || unreadable.has(id)
  )

  const isNews = newsTest(state, today)
  await write(waiting.map(each => Object.assign(each, { isNews: isNews(each) })))
  // A recent sync also lacks a record whose intake was corrected to an earlier day.
  if (scope === 'full') await write(await readAsMissing(context, vanished))
}
