import type { Logger } from 'pino'

/** Resolves at the first Ctrl-C or SIGTERM. `npm` passes one on, so a repeat is no new request. */
export function untilStopped(log: Logger) {
  // pg-boss does not wait for its own bookkeeping, which fails while the database is away.
  process.on('unhandledRejection', err => log.error({ err }, 'Work in the background failed'))
  return new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve)
  })
}
