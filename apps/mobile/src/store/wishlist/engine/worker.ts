import type { Clock } from './ports'

const FIRST_RETRY_MS = 1000
const LONGEST_RETRY_MS = 60_000

export type Job = () => Promise<void>

/** Doubles with each failure. The jitter spreads out the phones that lost the server together. */
const retryDelay = (failures: number) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** (failures - 1)) * (1 - Math.random() / 2)

/**
 * Runs one job at a time for as long as `nextJob` finds one, and backs off after a failure. Jobs
 * are read off the current state and never queued, so a retry does what is needed by then.
 */
export function createWorker(
  clock: Clock,
  nextJob: () => Job | undefined,
  onFailure: (error: unknown) => void = () => {}
) {
  let running: Promise<void> | undefined
  let cancelRetry: (() => void) | undefined
  let failures = 0

  async function run() {
    try {
      for (let job = nextJob(); job; job = nextJob()) {
        await job()
        failures = 0
      }
    } catch (error) {
      cancelRetry = clock.after(retryDelay(++failures), () => void start())
      onFailure(error)
    }
    running = undefined
  }

  function start() {
    cancelRetry?.()
    cancelRetry = undefined
    return (running ??= Promise.resolve().then(run))
  }

  return {
    /** Looks for work, unless it is backing off. */
    wake: () => void (cancelRetry || start()),
    /** Looks for work now. Resolves when none is left, or at the first failure. */
    hurry() {
      failures = 0
      return start()
    },
  }
}
