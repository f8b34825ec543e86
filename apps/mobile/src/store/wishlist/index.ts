import type { Animal } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { useMemo } from 'react'
import { useStore } from 'zustand'
import { i18n } from '@/i18n'
import { showToast } from '@/store/ui/toast'
import { hasChanged, latestFirst } from './core/copies'
import { createWishlist } from './engine'
import type { WishlistState } from './engine/store'
import { transport } from './transport'

export const wishlist = createWishlist({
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

const useWishlist = <Slice>(select: (state: WishlistState) => Slice) =>
  useStore(wishlist.store, select)

export const useIsHearted = (noticeNo: string) => useWishlist(({ hearts }) => hearts.has(noticeNo))

export const useHasHearts = () => useWishlist(({ hearts }) => hearts.size > 0)

export const useHasChanged = (noticeNo: string) =>
  useWishlist(({ copies }) => hasChanged(copies.get(noticeNo)))

/** The wishlist's animals, latest added first, also offline. */
export function useWishlistAnimals() {
  const hearts = useWishlist(state => state.hearts)
  const copies = useWishlist(state => state.copies)
  return useMemo(() => latestFirst(hearts, copies), [hearts, copies])
}

/** The wishlist's own copy of an animal, for opening it offline. */
export const savedAnimal = (noticeNo: string): Animal | undefined =>
  wishlist.store.getState().copies.get(noticeNo)?.animal

/** `savedAnimal` finds nothing until this is true. */
export const useWishlistLoaded = () => useWishlist(state => state.loaded)
