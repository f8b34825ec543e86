import { confirmCopies } from '@/store/animal/confirm'
import { copyOf, putCopies, useCopies } from '@/store/animal/copies'
import { checkFreshness, useFreshness } from '@/store/animal/freshness'
import { useAllRestored } from '@/store/animal/storage/restore'
import { wishlist } from '.'
import { seenAnew } from './core/copies'
import type { Hearts } from './core/hearts'

const { store } = wishlist

const isReady = () => store.getState().loaded && useAllRestored.getState()

const showFailure = (failure: unknown) => store.update(() => ({ failure }))

function noteSeen(again = false) {
  if (isReady()) putCopies(seenAnew(useCopies.getState(), store.getState().hearts, again))
}

/** Clears the "Changed" marks. */
export const markSeen = () => noteSeen(true)

async function confirmSome(noticeNos: Iterable<string>) {
  if (isReady()) await confirmCopies(noticeNos).catch(showFailure)
}

const confirmHearted = () => confirmSome(store.getState().hearts.keys())

/** The hearts and their animals. Resolves when done, or when that has failed. */
export const refreshWishlist = () =>
  Promise.all([wishlist.refresh(), checkFreshness().then(confirmHearted, showFailure)])

/** Keeps the hearted animals' copies current, on screen or not. Returns how to stop. */
export function followHearted(onHeartsChanged: () => void) {
  function catchUp(before?: Hearts) {
    noteSeen()
    const isDue = (noticeNo: string) => !before?.has(noticeNo) || !copyOf(noticeNo)
    void confirmSome([...store.getState().hearts.keys()].filter(isDue))
    onHeartsChanged()
  }
  const stops = [
    store.subscribe((state, before) => state.hearts !== before.hearts && catchUp(before.hearts)),
    useCopies.subscribe(() => noteSeen()),
    useFreshness.subscribe(confirmHearted),
  ]
  catchUp()
  return () => stops.forEach(stop => stop())
}
