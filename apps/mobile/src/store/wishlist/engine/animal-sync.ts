import { MAX_WISHLIST_ITEMS } from '@adoption/shared'
import { withAnimals } from '../core/copies'
import type { Ports } from './ports'
import type { WishlistStore } from './store'
import { createWorker, type Job } from './worker'

/** Fetches the hearted animals that have no copy, and on a refresh those that have changed. */
export function createAnimalSync(store: WishlistStore, { transport, clock }: Ports) {
  const due = new Set<string>()

  async function lookUp(noticeNos: string[]) {
    const { copies } = store.getState()
    for (const noticeNo of noticeNos) due.delete(noticeNo)
    try {
      const animals = await transport.lookUp(
        noticeNos.map(noticeNo => ({ noticeNo, updatedAt: copies.get(noticeNo)?.animal.updatedAt }))
      )
      store.update(state => ({ copies: withAnimals(state.copies, animals) }))
    } catch (error) {
      for (const noticeNo of noticeNos) due.add(noticeNo)
      throw error
    }
  }

  function nextJob(): Job | undefined {
    const { hearts } = store.getState()
    for (const noticeNo of due) if (!hearts.has(noticeNo)) due.delete(noticeNo)
    if (due.size > 0) return () => lookUp([...due].slice(0, MAX_WISHLIST_ITEMS))
  }

  const worker = createWorker(clock, nextJob, failure => store.update(() => ({ failure })))

  store.subscribe(({ hearts, copies }, before) => {
    if (hearts === before.hearts) return
    for (const noticeNo of hearts.keys()) {
      if (!copies.has(noticeNo) && !before.hearts.has(noticeNo)) due.add(noticeNo)
    }
    worker.wake()
  })

  return {
    refresh() {
      for (const noticeNo of store.getState().hearts.keys()) due.add(noticeNo)
      return worker.hurry()
    },
  }
}
