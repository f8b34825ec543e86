/** Says whether a client is still there to receive its answer. */
export type IsWaiting = () => boolean

/** Who is waiting for each photo, since one fetch serves every client that asks meanwhile. */
export function createDemand() {
  const clients = new Map<string, Set<IsWaiting>>()
  return {
    async during<Result>(key: string, client: IsWaiting, work: () => Promise<Result>) {
      const waiting = clients.get(key) ?? new Set()
      clients.set(key, waiting.add(client))
      try {
        return await work()
      } finally {
        waiting.delete(client)
        if (waiting.size === 0) clients.delete(key)
      }
    },
    isWanted: (key: string) => [...(clients.get(key) ?? [])].some(isWaiting => isWaiting()),
  }
}
