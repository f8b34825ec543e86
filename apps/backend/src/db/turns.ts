import pLimit, { type LimitFunction } from 'p-limit'

/** Named queues, each running one piece of work at a time in this process. */
export function createTurns() {
  const queues = new Map<string, LimitFunction>()
  return {
    take<T>(name: string, work: () => Promise<T>) {
      const queue = queues.get(name) ?? pLimit(1)
      queues.set(name, queue)
      return queue(work)
    },
    finished: () => Promise.all([...queues.values()].map(queue => queue(() => {}))),
  }
}
