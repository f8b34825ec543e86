/** The timers of one process, which end with it. */
export function createTimers() {
  const started = new Set()
  let stopped = false

  const tracked = start => (callback, ms) => {
    if (stopped) return undefined
    const timer = start(callback, ms)
    started.add(timer)
    return timer
  }

  return {
    globals: { setTimeout: tracked(setTimeout), setInterval: tracked(setInterval) },
    stop() {
      stopped = true
      for (const timer of started) clearTimeout(timer)
    },
  }
}
