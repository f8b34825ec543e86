import type { Copies } from '../core/copies'
import { newLocal, type Lists } from '../core/lists'
import { accountSlot, localSlot, shardOf, shardSlot, shardSlots, type Slot } from './format'
import type { Ports } from './ports'
import type { WishlistStore } from './store'
import { createWorker, type Job } from './worker'

/** Keeps the device's storage equal to the store, writing only the entries that differ. */
export function createPersistence(
  store: WishlistStore,
  { storage, clock, report }: Ports,
  onSaved: () => void
) {
  let saved: { lists: Lists; copies: Copies } | undefined
  let failing = false

  const write = <Value>(slot: Slot<Value>, value: Value) =>
    storage.setItem(slot.key, slot.encode(value))

  async function read<Value>(slot: Slot<Value>, onUnreadable: (text: string) => Promise<void>) {
    const text = await storage.getItem(slot.key)
    if (text === null) return undefined
    try {
      return slot.decode(text)
    } catch {
      await onUnreadable(text)
      await storage.removeItem(slot.key)
    }
  }

  const readOrSetAside = <Value>(slot: Slot<Value>) =>
    read(slot, async text => {
      await storage.setItem(`${slot.key}.unreadable.${clock.now()}`, text)
      report('unreadable')
    })

  function saveLists(): Job | undefined {
    const before = saved?.lists
    const { lists } = store.getState()
    if (!before || (lists.local === before.local && lists.account === before.account)) return
    return async () => {
      // In this order, a crash in between sends a settled change again, and loses none.
      if (lists.account !== before.account) await write(accountSlot, lists.account)
      if (lists.local !== before.local) await write(localSlot, lists.local)
      saved &&= { ...saved, lists }
      failing = false
      onSaved()
    }
  }

  function saveCopies(): Job | undefined {
    const before = saved?.copies
    const { copies } = store.getState()
    if (!before || copies === before) return
    return async () => {
      const changed = [...before.keys(), ...copies.keys()].filter(
        noticeNo => before.get(noticeNo) !== copies.get(noticeNo)
      )
      const all = [...copies].map(([noticeNo, copy]) => ({ shard: shardOf(noticeNo), copy }))
      for (const shard of new Set(changed.map(shardOf))) {
        const contents = all.filter(each => each.shard === shard).map(each => each.copy)
        await write(shardSlot(shard), contents)
      }
      saved &&= { ...saved, copies }
    }
  }

  // Two workers, so that animals which no longer fit on the device never hold up a tap.
  const workers = [
    createWorker(clock, saveLists, () => {
      if (!failing) report('notSaved')
      failing = true
    }),
    createWorker(clock, saveCopies),
  ]
  store.subscribe(() => workers.forEach(worker => worker.wake()))

  return {
    /** Nothing is written until what this reads has been given to `resume`. */
    async load() {
      const [local, account, shards] = await Promise.all([
        readOrSetAside(localSlot),
        readOrSetAside(accountSlot),
        // The server has the animals, so unreadable ones are only fetched again.
        Promise.all(shardSlots.map(slot => read(slot, async () => {}))),
      ])
      const { device } = store.getState().lists.local
      const copies = shards.flatMap(shard => shard ?? [])
      return {
        lists: { local: local ?? newLocal(device), account: account ?? null },
        copies: new Map(copies.map(copy => [copy.animal.noticeNo, copy])),
      }
    },

    resume(stored: NonNullable<typeof saved>) {
      saved = stored
    },

    /** Takes over the taps that another window has saved, which this one would else overwrite. */
    async reread() {
      const local = await readOrSetAside(localSlot)
      if (!local || !saved || saved.lists.local !== store.getState().lists.local) return
      saved = { ...saved, lists: { ...saved.lists, local } }
      store.update(({ lists }) => ({ lists: { ...lists, local } }))
    },

    /** Taps up to this sequence would survive a crash. */
    savedSequence: () => saved?.lists.local.sequence ?? 0,

    hurry: () => Promise.all(workers.map(worker => worker.hurry())),
  }
}
