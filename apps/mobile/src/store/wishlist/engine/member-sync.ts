import {
  confirmedEntries,
  hasGap,
  latestRevision,
  withSnapshot,
  withUpdate,
  type Listed,
} from '../core/confirmed'
import {
  confirmedOf,
  queueOf,
  withConfirmed,
  withoutChanges,
  type Change,
  type Lists,
} from '../core/lists'
import { Refusal, type Ports } from './ports'
import type { Call, Resource } from './resource'
import type { ListStore } from './store'
import { createWorker, type Job } from './worker'

/**
 * One session's exchange with the server: it sends the queue, and catches up. Once stopped it
 * changes nothing, so one member's answer never lands in another's list.
 */
export function startMemberSync<Item extends Listed, Each extends Change>(
  store: ListStore<Item, Each>,
  { clock }: Ports,
  resource: Resource<Item, Each>,
  token: string,
  savedSequence: () => number
) {
  const ending = new AbortController()
  const { signal } = ending
  const fetches = { wanted: 1, done: 0 }
  /** The sequences of changes that were refused and kept. */
  const held = new Set<number>()
  let size = 0

  function apply(change: (lists: Lists<Item, Each>) => Lists<Item, Each>) {
    if (!signal.aborted) store.update(({ lists }) => ({ lists: change(lists) }))
  }

  async function exchange({ changes, make, onRefusal }: Call<Item, Each>) {
    const { wanted } = fetches
    const before = store.getState().lists
    const askedAt = latestRevision(confirmedOf(before))
    try {
      const answer = await make({ token, signal, device: before.local.device, now: clock.now() })
      if ('items' in answer) fetches.done = wanted
      apply(lists =>
        withConfirmed(withoutChanges(lists, changes), known =>
          'items' in answer ? withSnapshot(known, answer, askedAt) : withUpdate(known, answer)
        )
      )
    } catch (error) {
      if (!(error instanceof Refusal) || !onRefusal || signal.aborted) throw error
      if (onRefusal(error) === 'rollBack') apply(lists => withoutChanges(lists, changes))
      else for (const { sequence } of changes) held.add(sequence)
    }
  }

  function releaseIfShorter(lists: Lists<Item, Each>) {
    const sizeBefore = size
    size = confirmedEntries(confirmedOf(lists)).length
    if (size < sizeBefore) held.clear()
  }

  function nextJob(): Job | undefined {
    if (signal.aborted) return
    const { lists } = store.getState()
    if (held.size > 0) releaseIfShorter(lists)
    const isDue = ({ sequence }: Each) => sequence <= savedSequence() && !held.has(sequence)
    const call = resource.nextCall(queueOf(lists).filter(isDue))
    if (call) return () => exchange(call)
    if (fetches.done < fetches.wanted || hasGap(confirmedOf(lists))) {
      return () => exchange({ changes: [], make: resource.list })
    }
  }

  const worker = createWorker(clock, nextJob, failure => {
    if (!signal.aborted) store.update(() => ({ failure }))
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
