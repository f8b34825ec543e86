import type { Logger } from 'pino'
import { GRACE_MS } from '../server/grace'

const STOP_WITHIN_MS = 2 * GRACE_MS

function giveUp() {
  console.error(`Work was still running after ${STOP_WITHIN_MS / 1000} seconds, and is cut off.`)
  process.exit(1)
}

/** Resolves at the first Ctrl-C or SIGTERM. `npm` passes one on, so a repeat is no new request. */
export async function untilStopped() {
  await new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve)
  })
  setTimeout(giveUp, STOP_WITHIN_MS).unref()
}

/** A query that nothing awaits, failing while the database is away, must not end the server. */
export function outliveBackgroundFailures(log: Logger) {
  process.on('unhandledRejection', err => log.error({ err }, 'Work in the background failed'))
}
