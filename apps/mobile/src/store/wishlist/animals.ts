import { confirmCopies } from '@/store/animal/confirm'
import { putCopies, useCopies } from '@/store/animal/copies'
import { checkFreshness, useFreshness } from '@/store/animal/freshness'
import { useAllRestored } from '@/store/animal/storage/restore'
import { wishlist } from '.'
import { seenAnew } from './core/copies'

const { store } = wishlist

const isReady = () => store.getState().loaded && useAllRestored.getState()

const showFailure = (failure: unknown) => store.update(() => ({ failure }))

function noteSeen(again = false) {
  if (isReady()) putCopies(seenAnew(useCopies.getState(), store.getState().hearts, again))
}

/** Clears the "Changed" marks. */
export const markSeen = () => noteSeen(true)

async function confirmHearted() {
  if (isReady()) await confirmCopies(store.getState().hearts.keys()).catch(showFailure)
}

/** The hearts and their animals. Resolves when done, or when that has failed. */
export const refreshWishlist = () =>
  Promise.all([wishlist.refresh(), checkFreshness().then(confirmHearted, showFailure)])

/** Keeps the hearted animals' copies current, on screen or not. Returns how to stop. */
export function followHearted(onHeartsChanged: () => void) {
  function catchUp() {
    noteSeen()
    void confirmHearted()
    onHeartsChanged()
  }
  const stops = [
    store.subscribe((state, before) => state.hearts !== before.hearts && catchUp()),
    useCopies.subscribe(() => noteSeen()),
    useFreshness.subscribe(confirmHearted),
  ]
  catchUp()
  return () => stops.forEach(stop => stop())
}
