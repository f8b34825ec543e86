import { newLocal, type Lists } from '../core/lists'
import type { Slot, Slots } from './format'
import type { Ports } from './ports'
import type { ListStore } from './store'
import { createWorker, type Job } from './worker'

/** Keeps the device's storage equal to the store, writing only the entries that differ. */
export function createPersistence<Item, Each>(
  store: ListStore<Item, Each>,
  slots: Slots<Item, Each>,
  { storage, clock, report }: Ports,
  onSaved: () => void
) {
  let saved: Lists<Item, Each> | undefined
  let failing = false

  const write = <Value>(slot: Slot<Value>, value: Value) =>
    storage.setItem(slot.key, slot.encode(value))

  async function readOrSetAside<Value>(slot: Slot<Value>) {
    const text = await storage.getItem(slot.key)
    if (text === null) return undefined
    try {
      return slot.decode(text)
    } catch {
      await storage.setItem(`${slot.key}.unreadable.${clock.now()}`, text)
      report('unreadable')
      await storage.removeItem(slot.key)
    }
  }

  function saveLists(): Job | undefined {
    const before = saved
    const { lists } = store.getState()
    if (!before || (lists.local === before.local && lists.account === before.account)) return
    return async () => {
      // In this order, a crash in between sends a settled change again, and loses none.
      if (lists.account !== before.account) await write(slots.account, lists.account)
      if (lists.local !== before.local) await write(slots.local, lists.local)
      saved = lists
      failing = false
      onSaved()
    }
  }

  const worker = createWorker(clock, saveLists, () => {
    if (!failing) report('notSaved')
    failing = true
  })
  store.subscribe(worker.wake)

  return {
    /** Nothing is written until what this reads has been given to `resume`. */
    async load(): Promise<Lists<Item, Each>> {
      const [local, account] = await Promise.all([
        readOrSetAside(slots.local),
        readOrSetAside(slots.account),
      ])
      const { device } = store.getState().lists.local
      return { local: local ?? newLocal(device), account: account ?? null }
    },

    resume(stored: Lists<Item, Each>) {
      saved = stored
    },

    /** Takes over the changes that another window has saved, which this one would else overwrite. */
    async reread() {
      const local = await readOrSetAside(slots.local)
      if (!local || !saved || saved.local !== store.getState().lists.local) return
      saved = { ...saved, local }
      store.update(({ lists }) => ({ lists: { ...lists, local } }))
    },

    /** Changes up to this sequence would survive a crash. */
    savedSequence: () => saved?.local.sequence ?? 0,

    hurry: worker.hurry,
  }
}
