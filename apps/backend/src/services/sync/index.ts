import { koreaDay, type SyncCounts, type SyncRun, type SyncStatus } from '@adoption/shared'
import { ApiError, shuttingDown } from '../../lib/api-error'
import { rootCause } from '../../lib/causes'
import type { Context } from '../context'
import { syncState } from '../../db/schema/sync'
import { createProvider, type Provider } from '../../provider'
import { ProviderError } from '../../provider/provider-error'
import { syncAnimals } from './animals'
import { syncRegions, syncShelters } from './directory'
import { rereadAnimals } from './reread'
import { dueScope, type SyncScope } from './schedule'
import { announce, callsOn, countCall, readSyncState, type SyncState } from '../../db/sync-state'
import { createWriter, type ChangeHook, type SyncDeps } from './writer'

export type { AnimalChanges, ChangeHook } from './writer'

export interface Sync {
  /**
   * Resolves once the catalogue shows the result, and rejects with an `ApiError` that names the
   * cause. `full` also reads the region and shelter lists and every listed day.
   */
  run: (scope: SyncScope) => Promise<SyncRun>
  /** Runs what the schedule calls for, unless some server synced within so many milliseconds. */
  runIfDue: (freshMs: number) => Promise<void>
  status: () => Promise<SyncStatus>
  onChanges: (hook: ChangeHook) => void
  /** The hook is awaited at the end of every run, good or failed, before another can start. */
  afterRun: (hook: () => Promise<void>) => void
  /** Runs the work while no server is syncing. */
  between: <T>(work: () => Promise<T>) => Promise<T>
}

export function createSync(context: Context, deps: SyncDeps): Sync {
  const { config, database, db, log, now, stopping } = context
  const { catalogue, regions } = deps
  const hooks: ChangeHook[] = []
  const afterRunHooks: (() => Promise<void>)[] = []
  let progress: SyncCounts | null = null
  let hasReread = false
  const between: Sync['between'] = work => database.exclusively('sync', work)

  /** Animals can do without a fresh copy of either list, so a failure is only a warning. */
  async function syncDirectory(provider: Provider) {
    const warnings: string[] = []
    const warnOf = (list: string) => (error: unknown) => {
      if (!(error instanceof ProviderError)) throw error
      warnings.push(`${list}: ${error.message}`)
    }
    const hasRegions = regions.list().items.length > 0
    await syncRegions(context, provider).catch(hasRegions ? warnOf('Region list') : undefined)
    await syncShelters(context, provider).catch(warnOf('Shelter list'))
    await catalogue.refresh()
    return warnings
  }

  async function publish(outcome: Partial<SyncState>) {
    await db.transaction(async tx => {
      await tx.update(syncState).set(outcome)
      await announce(tx)
    })
    await catalogue.refresh()
  }

  async function attempt(scope: SyncScope, state: SyncState) {
    const today = koreaDay(now())
    const counts = { read: 0, added: 0, updated: 0, statusChanged: 0, malformed: 0, calls: 0 }
    progress = counts
    const provider = createProvider({
      url: config.PROVIDER_URL,
      key: config.PROVIDER_KEY,
      timeoutMs: config.PROVIDER_TIMEOUT_MS,
      signal: stopping,
      onCall() {
        counts.calls++
        return countCall(db, koreaDay(now()))
      },
    })

    await catalogue.refresh()
    if (!hasReread) await rereadAnimals(context, createWriter(context, deps))
    hasReread = true
    const warnings = scope === 'full' ? await syncDirectory(provider) : []
    await syncAnimals(context, deps, { scope, state, provider, counts, hooks })
    if (counts.read === 0) warnings.push('The provider answered with no animals')
    const lastGood = { ...counts, scope, warnings, finishedAt: now().toISOString() }
    const lastFullDay = scope === 'full' && counts.read > 0 ? today : state.lastFullDay
    const loss = scope === 'full' && { lossSeenAt: null }
    await publish({ lastGood, lastFullDay, failure: null, ...loss })
    log.info(lastGood, 'Synced with the provider')
    return lastGood
  }

  async function recordFailure(error: unknown) {
    if (stopping.aborted) return shuttingDown()
    const { message } = rootCause(error) as Error
    const failure =
      error instanceof ProviderError
        ? new ApiError('provider_failed', error.message)
        : new ApiError('unavailable', `The sync could not store its data: ${message}`)
    log.error({ cause: failure.message }, 'The sync failed')
    await publish({ failure: { at: now().toISOString(), cause: failure.message } }).catch(() =>
      log.error('Could not record the failure of the sync')
    )
    return failure
  }

  async function runLocked(scope: SyncScope, state: SyncState) {
    try {
      return await attempt(state.lastFullDay ? scope : 'full', state)
    } catch (error) {
      throw await recordFailure(error)
    } finally {
      progress = null
      for (const hook of stopping.aborted ? [] : afterRunHooks) {
        await hook().catch(err => log.error({ err }, 'A step after the sync failed'))
      }
    }
  }

  return {
    run: scope => between(async () => runLocked(scope, await readSyncState(db))),
    runIfDue: freshMs =>
      between(async () => {
        const state = await readSyncState(db)
        const scope = dueScope(state, now(), freshMs)
        if (scope) await runLocked(scope, state)
      }),
    async status() {
      const state = await readSyncState(db)
      const { lastGood, failure } = state
      return {
        lastGood,
        failure,
        progress: progress && { ...progress },
        callsToday: callsOn(state, koreaDay(now())),
      }
    },
    onChanges: hook => void hooks.push(hook),
    afterRun: hook => void afterRunHooks.push(hook),
    between,
  }
}
