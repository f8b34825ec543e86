import type { Logger } from 'pino'

/** Resolves at the first Ctrl-C or SIGTERM. `npm` passes one on, so a repeat is no new request. */
export const untilStopped = () =>
  new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve)
  })

/** pg-boss does not wait for its own bookkeeping, which fails while the database is away. */
export function outliveBackgroundFailures(log: Logger) {
  process.on('unhandledRejection', err => log.error({ err }, 'Work in the background failed'))
}
