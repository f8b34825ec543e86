import { koreaHour } from '@adoption/shared'
import type { Context } from '../services/context'
import type { Services } from '../services'

const LOOK_MS = 60_000
const QUIETEST_HOUR = 4

/** Deletes what has expired, as each hour begins. Servers take turns, and a second finds nothing. */
export function startUpkeep(
  { database, log, stopping }: Context,
  { accounts, alerts, feed, gallery }: Services
) {
  const hourly = [accounts.sweep, feed.uploads.sweep, gallery.sweep]
  const nightly = [alerts.inbox.trim]
  let sweptHour = koreaHour(new Date())

  async function sweepIfDue() {
    const hour = koreaHour(new Date())
    if (hour === sweptHour) return
    sweptHour = hour
    for (const sweep of hour === QUIETEST_HOUR ? [...hourly, ...nightly] : hourly) {
      if (stopping.aborted) return
      await database.exclusively('sweeps', sweep).catch(err => log.error({ err }, 'A sweep failed'))
    }
  }

  const timer = setInterval(() => void sweepIfDue(), LOOK_MS).unref()
  stopping.addEventListener('abort', () => clearInterval(timer))
}
