import { setTimeout as sleep } from 'node:timers/promises'
import type { Context } from '../context'

const FIRST_RETRY_MS = 1000
const REST_MS = 60_000

/**
 * Runs work that finds what there is to do in the database: at the start, when woken, soon after a
 * failure, and once a minute for what a server that died has left.
 */
export function createWorker({ log, stopping }: Context, task: string, work: () => Promise<void>) {
  let alarm = new AbortController()
  const wake = () => alarm.abort()

  async function keepWorking() {
    let failures = 0
    while (!stopping.aborted) {
      alarm = new AbortController()
      let pause = REST_MS
      try {
        await work()
        failures = 0
      } catch (err) {
        if (!stopping.aborted) log.error({ err }, `Could not ${task}`)
        pause = Math.min(FIRST_RETRY_MS * 2 ** failures++, REST_MS)
      }
      await sleep(pause, undefined, { signal: alarm.signal }).catch(() => {})
    }
  }

  return {
    wake,
    start() {
      stopping.addEventListener('abort', wake)
      void keepWorking()
    },
  }
}
