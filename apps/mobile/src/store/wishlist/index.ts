import { useMemo } from 'react'
import { useStore } from 'zustand'
import { i18n } from '@/i18n'
import { keepNewer, useCopies } from '@/store/animal/copies'
import { showToast } from '@/store/ui/toast'
import { changeOf, latestFirst } from './core/copies'
import type { Hearts } from './core/hearts'
import { device } from './device'
import { createWishlist, type Addition } from './hearts/engine'
import { transport } from './transport'

const engine = createWishlist({
  ...device,
  transport,
  report: problem => showToast(i18n.t(`wishlist.problems.${problem}`)),
})

export const wishlist = {
  ...engine,
  add(additions: Addition[]) {
    keepNewer(additions.map(({ animal }) => animal))
    engine.add(additions)
  },
}

const useWishlist = <Slice>(select: (state: { hearts: Hearts }) => Slice) =>
  useStore(wishlist.store, select)

export const useIsHearted = (noticeNo: string) => useWishlist(({ hearts }) => hearts.has(noticeNo))

export const useHasHearts = () => useWishlist(({ hearts }) => hearts.size > 0)

export const useChange = (noticeNo: string) =>
  useCopies(copies => {
    const copy = copies.get(noticeNo)
    return copy && changeOf(copy)
  })

/** The wishlist's animals, latest added first, also offline. */
export function useWishlistAnimals() {
  const hearts = useWishlist(state => state.hearts)
  const copies = useCopies()
  return useMemo(() => latestFirst(hearts, copies), [hearts, copies])
}
