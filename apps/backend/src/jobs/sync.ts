import { setTimeout as sleep } from 'node:timers/promises'
import { ApiError } from '../lib/api-error'
import type { Context } from '../services/context'
import type { Services } from '../services'

const MINUTE_MS = 60_000
const INTERVAL_MS = 30 * MINUTE_MS
/** Every server keeps time, and skips its turn when another has synced this recently. */
const FRESH_MS = 25 * MINUTE_MS

export async function keepSyncing({ log, stopping }: Context, { sync }: Services) {
  let failures = 0
  for (let freshMs = 0; !stopping.aborted; freshMs = FRESH_MS) {
    const start = performance.now()
    try {
      await sync.runIfDue(freshMs)
      failures = 0
    } catch (err) {
      failures++
      // A sync that started has logged its own failure.
      if (!(err instanceof ApiError) && !stopping.aborted) log.error({ err }, 'Could not sync')
    }
    const pause = failures
      ? Math.min(2 ** (failures - 1) * MINUTE_MS, INTERVAL_MS)
      : Math.max(start + INTERVAL_MS - performance.now(), MINUTE_MS)
    await sleep(pause, undefined, { signal: stopping }).catch(() => {})
  }
}
