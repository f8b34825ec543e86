import AsyncStorage from '@react-native-async-storage/async-storage'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { i18n } from '@/i18n'
import { keepNewer, useCopies } from '@/store/animal/copies'
import { showToast } from '@/store/ui/toast'
import { hasChanged, latestFirst } from './core/copies'
import { createWishlist, type Addition } from './engine'
import type { WishlistState } from './engine/store'
import { transport } from './transport'

const engine = createWishlist({
  storage: AsyncStorage,
  transport,
  clock: {
    now: () => Date.now(),
    after(ms, callback) {
      const timer = setTimeout(callback, ms)
      return () => clearTimeout(timer)
    },
  },
  report: problem => showToast(i18n.t(`wishlist.problems.${problem}`)),
})

export const wishlist = {
  ...engine,
  add(additions: Addition[]) {
    keepNewer(additions.map(({ animal }) => animal))
    engine.add(additions)
  },
}

const useWishlist = <Slice>(select: (state: WishlistState) => Slice) =>
  useStore(wishlist.store, select)

export const useIsHearted = (noticeNo: string) => useWishlist(({ hearts }) => hearts.has(noticeNo))

export const useHasHearts = () => useWishlist(({ hearts }) => hearts.size > 0)

export const useHasChanged = (noticeNo: string) =>
  useCopies(copies => hasChanged(copies.get(noticeNo)))

/** The wishlist's animals, latest added first, also offline. */
export function useWishlistAnimals() {
  const hearts = useWishlist(state => state.hearts)
  const copies = useCopies()
  return useMemo(() => latestFirst(hearts, copies), [hearts, copies])
}
