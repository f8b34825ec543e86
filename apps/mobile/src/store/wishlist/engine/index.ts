import { withUpdate, type Listed, type Update } from '../core/confirmed'
import { withConfirmed, withMember, withQueue, type Change, type Lists } from '../core/lists'
import { startMemberSync } from './member-sync'
import { createPersistence } from './persistence'
import type { Ports } from './ports'
import type { Resource } from './resource'
import { createListStore } from './store'
import { createWorker } from './worker'

/** A connection that comes and goes with every call must not cancel the back-off each time. */
const CATCH_UP_PAUSE_MS = 1000

/** Null for a guest. */
type Session = { memberId: string; token: string } | null

/** Keeps one list, of hearts or of notes, the same on screen, in storage and on the server. */
export function createEngine<Item extends Listed, Each extends Change, View extends object>(
  ports: Ports,
  resource: Resource<Item, Each, View>
) {
  const { clock } = ports
  const store = createListStore(resource.viewOf)
  const persistence = createPersistence(store, resource.slots, ports, () => memberSync?.wake())
  let memberSync: ReturnType<typeof startMemberSync> | undefined
  /** Undefined until the app knows who is signed in. */
  let session: Session | undefined
  let hasReconnected = false
  const beforeLoad: (() => void)[] = []

  /** An action that comes before storage is read shows at once, and is done again on what is read. */
  const replayedAfterLoad =
    <Args extends unknown[]>(action: (...args: Args) => void) =>
    (...args: Args) => {
      if (!store.getState().loaded) beforeLoad.push(() => action(...args))
      action(...args)
    }

  const inSession = (lists: Lists<Item, Each>, next: Session) =>
    withMember(lists, next?.memberId, (ofGuest, waiting) =>
      resource.claim(ofGuest, waiting, clock.now())
    )

  function follow(next: Session) {
    if (memberSync && memberSync.token === next?.token) return
    memberSync?.stop()
    store.update(({ lists }) => ({ lists: inSession(lists, next), failure: null }))
    memberSync = next
      ? startMemberSync(store, ports, resource, next.token, persistence.savedSequence)
      : undefined
  }

  async function load(first: Session) {
    const stored = await persistence.load()
    persistence.resume(stored)
    store.update(() => ({ lists: inSession(stored, first), loaded: true }))
    follow(first)
    for (const action of beforeLoad.splice(0)) action()
  }

  const loader = createWorker(
    clock,
    () => {
      const first = session
      if (first !== undefined && !store.getState().loaded) return () => load(first)
    },
    failure => store.update(() => ({ failure }))
  )

  /** Sends what waits and fetches what was missed. Resolves when done, or when that has failed. */
  async function refresh() {
    store.update(() => ({ failure: null }))
    await Promise.all([loader.hurry(), memberSync?.refresh()])
  }

  async function catchUp() {
    hasReconnected = false
    void refresh()
    await new Promise<void>(resolve => clock.after(CATCH_UP_PAUSE_MS, resolve))
  }

  const reconnection = createWorker(clock, () => (hasReconnected ? catchUp : undefined))

  return {
    store,

    /** The first call opens the device's storage, since that needs to know whose list to show. */
    setSession(next: Session) {
      if (store.getState().loaded) follow(next)
      else if (session === undefined) session = next
      else beforeLoad.push(() => follow(next))
      loader.wake()
    },

    /** Makes an action of the user's, which is saved and sent without waiting out any back-off. */
    action: <Args extends unknown[]>(
      change: (lists: Lists<Item, Each>, ...args: Args) => Lists<Item, Each>
    ) =>
      replayedAfterLoad((...args: Args) => {
        store.update(({ lists }) => ({ lists: change(lists, ...args) }))
        void persistence.hurry().then(() => memberSync?.hurry())
      }),

    /** Drops the unsent changes of an account that no longer exists. */
    forget: replayedAfterLoad((memberId: string) =>
      store.update(({ lists }) => ({ lists: withQueue(lists, memberId, []) }))
    ),

    receiveUpdate: (update: Update<Item>) =>
      store.update(({ lists }) => ({
        lists: withConfirmed(lists, confirmed => withUpdate(confirmed, update)),
      })),

    /** The entry that another window's changes arrive in, which is then to be read again. */
    localKey: resource.slots.local.key,
    reread: persistence.reread,

    refresh,

    reconnected() {
      hasReconnected = true
      reconnection.wake()
    },
  }
}
