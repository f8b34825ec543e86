import { MAX_WISHLIST_ITEMS, type Animal, type WishlistUpdate } from '@adoption/shared'
import { withUpdate } from '../core/confirmed'
import { withConfirmed, withMember, withQueue, withTaps } from '../core/lists'
import { startMemberSync } from './member-sync'
import { createPersistence } from './persistence'
import type { Ports } from './ports'
import { createWishlistStore } from './store'
import { createWorker } from './worker'

/** A connection that comes and goes with every call must not cancel the back-off each time. */
const CATCH_UP_PAUSE_MS = 1000

/** Null for a guest. */
type Session = { memberId: string; token: string } | null

/** `addedAt` is now unless given, as Undo does to put an animal back in its place. */
export interface Addition {
  animal: Animal
  addedAt?: string
}

export function createWishlist(ports: Ports) {
  const { clock, report } = ports
  const store = createWishlistStore()
  const persistence = createPersistence(store, ports, () => memberSync?.wake())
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

  function follow(next: Session) {
    if (memberSync && memberSync.token === next?.token) return
    memberSync?.stop()
    store.update(({ lists }) => ({ lists: withMember(lists, next?.memberId), failure: null }))
    memberSync = next
      ? startMemberSync(store, ports, next.token, persistence.savedSequence)
      : undefined
  }

  async function load(first: Session) {
    const stored = await persistence.load()
    persistence.resume(stored)
    store.update(() => ({ lists: withMember(stored, first?.memberId), loaded: true }))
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

  /** A tap does not wait out the back-off of an earlier failure. */
  function hurry() {
    void persistence.hurry().then(() => memberSync?.hurry())
  }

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

    add: replayedAfterLoad((additions: Addition[]) => {
      const { hearts } = store.getState()
      const wanted = additions.filter(({ animal }) => !hearts.has(animal.noticeNo))
      const fitting = wanted.slice(0, Math.max(0, MAX_WISHLIST_ITEMS - hearts.size))
      if (fitting.length < wanted.length) report('full')
      if (fitting.length === 0) return
      const now = clock.now()
      const taps = fitting.map(({ animal, addedAt = new Date(now).toISOString() }) => ({
        noticeNo: animal.noticeNo,
        addedAt,
      }))
      store.update(({ lists }) => ({ lists: withTaps(lists, taps, now) }))
      hurry()
    }),

    remove: replayedAfterLoad((noticeNos: string[]) => {
      const taps = noticeNos.map(noticeNo => ({ noticeNo, addedAt: null }))
      store.update(({ lists }) => ({ lists: withTaps(lists, taps, clock.now()) }))
      hurry()
    }),

    /** Drops the unsent changes of an account that no longer exists. */
    forget: replayedAfterLoad((memberId: string) =>
      store.update(({ lists }) => ({ lists: withQueue(lists, memberId, []) }))
    ),

    receiveUpdate: (update: WishlistUpdate) =>
      store.update(({ lists }) => ({
        lists: withConfirmed(lists, confirmed => withUpdate(confirmed, update)),
      })),

    reread: persistence.reread,

    refresh,

    reconnected() {
      hasReconnected = true
      reconnection.wake()
    },
  }
}
