import { once } from 'node:events'
import type { Logger } from 'pino'
import { GRACE_MS } from '../server'

/** Requests get their time, and then jobs get theirs. */
const STOP_WITHIN_MS = 2 * GRACE_MS

function giveUp() {
  console.error(`Work was still running after ${STOP_WITHIN_MS / 1000} seconds, and is cut off.`)
  process.exit(1)
}

/** Tells of the first Ctrl-C or SIGTERM. `npm` passes one on, so a repeat is no new request. */
export function stopRequests() {
  const request = new AbortController()
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => request.abort())
  const stopped = once(request.signal, 'abort')
  void stopped.then(() => setTimeout(giveUp, STOP_WITHIN_MS).unref())
  return { stopping: request.signal, stopped }
}

/** pg-boss does not wait for its own bookkeeping, which fails while the database is away. */
export function outliveBackgroundFailures(log: Logger) {
  process.on('unhandledRejection', err => log.error({ err }, 'Work in the background failed'))
}
