import type { WishlistSnapshot } from '@adoption/shared'
import { hasGap, latestRevision, withSnapshot, withUpdate } from '../core/confirmed'
import {
  confirmedOf,
  nextToSend,
  queueOf,
  withConfirmed,
  withoutRefused,
  withoutSettled,
  type Change,
  type Lists,
} from '../core/lists'
import { Refusal, type Ports, type Problem } from './ports'
import type { WishlistStore } from './store'
import { createWorker, type Job } from './worker'

const problemOf = ({ code }: Refusal): Problem =>
  code === 'wishlist_full' ? 'full' : code === 'not_found' ? 'unlisted' : 'refused'

/**
 * One session's exchange with the server: it merges the guest's list, sends the queue, and catches
 * up. Once stopped it changes nothing, so one member's answer never lands in another's list.
 */
export function startMemberSync(
  store: WishlistStore,
  { transport, clock, report }: Ports,
  token: string,
  savedSequence: () => number
) {
  const ending = new AbortController()
  const caller = { token, signal: ending.signal }
  const fetches = { wanted: 1, done: 0 }
  let mergeRefused = false

  const isRefusal = (error: unknown): error is Refusal =>
    error instanceof Refusal && !ending.signal.aborted

  function apply(change: (lists: Lists) => Lists) {
    if (!ending.signal.aborted) store.update(({ lists }) => ({ lists: change(lists) }))
  }

  async function takeSnapshot(ask: () => Promise<WishlistSnapshot>, settled: Change[]) {
    const { wanted } = fetches
    const askedAt = latestRevision(confirmedOf(store.getState().lists))
    const snapshot = await ask()
    fetches.done = wanted
    apply(lists =>
      withConfirmed(withoutSettled(lists, settled), known => withSnapshot(known, snapshot, askedAt))
    )
  }

  async function merge(device: string, guest: Change[]) {
    try {
      await takeSnapshot(() => transport.merge(caller, device, guest), guest)
    } catch (error) {
      if (!isRefusal(error)) throw error
      // The guest's list stays on the device, to be offered again at the next launch.
      mergeRefused = true
      report('notMerged')
    }
  }

  async function send(device: string, change: Change) {
    try {
      const update = await transport.send(caller, device, change)
      apply(lists =>
        withConfirmed(withoutSettled(lists, [change]), known => withUpdate(known, update))
      )
    } catch (error) {
      if (!isRefusal(error)) throw error
      apply(lists => withoutRefused(lists, change))
      report(problemOf(error))
    }
  }

  function nextJob(): Job | undefined {
    const { lists } = store.getState()
    const { device, guest } = lists.local
    const isSaved = (change: Change) => change.sequence <= savedSequence()
    if (ending.signal.aborted) return
    if (guest.length > 0 && !mergeRefused && guest.every(isSaved)) return () => merge(device, guest)
    const change = nextToSend(queueOf(lists).filter(isSaved))
    if (change) return () => send(device, change)
    if (fetches.done < fetches.wanted || hasGap(confirmedOf(lists))) {
      return () => takeSnapshot(() => transport.list(caller), [])
    }
  }

  const worker = createWorker(clock, nextJob, failure => {
    if (!ending.signal.aborted) store.update(() => ({ failure }))
  })
  const unsubscribe = store.subscribe(worker.wake)
  worker.wake()

  return {
    ...worker,
    token,
    refresh() {
      fetches.wanted++
      return worker.hurry()
    },
    stop() {
      ending.abort()
      unsubscribe()
    },
  }
}
