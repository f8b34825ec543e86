/** Resolves at the first Ctrl-C or SIGTERM. `npm` passes one on, so a repeat is no new request. */
export const untilStopped = () =>
  new Promise(resolve => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, resolve)
  })
