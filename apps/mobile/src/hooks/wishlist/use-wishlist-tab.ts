import type { AnimalFilter } from '@adoption/shared'
import { useNavigationState } from '@react-navigation/native'
import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { byEndingSoon } from '@/lib/browse/animal-list'
import { useToday } from '@/store/device/today'
import { wishlist } from '@/store/wishlist'
import { hasChanged, latestFirst } from '@/store/wishlist/core/copies'
import { queueOf } from '@/store/wishlist/core/lists'

const ignoreChanges = () => () => {}

/** Refreshes when a visit starts, and counts the changes as seen when it ends. */
function visit() {
  void wishlist.refresh()
  const appState = AppState.addEventListener('change', state => {
    if (state === 'background') wishlist.markSeen()
  })
  return () => {
    appState.remove()
    wishlist.markSeen()
  }
}

export function useWishlistTab(sort: AnimalFilter['sort']) {
  // Unlike focus, this lasts while an animal is open on top of the tab.
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Wishlist')
  useEffect(() => (chosen ? visit() : undefined), [chosen])

  // Behind another tab the list rests, so that a tap there renders nothing but hearts.
  const { subscribe, getState } = wishlist.store
  const state = useSyncExternalStore(chosen ? subscribe : ignoreChanges, getState)
  const { hearts, copies, lists, loaded, failure } = state
  const today = useToday()

  return {
    animals: useMemo(() => {
      const animals = latestFirst(hearts, copies)
      return sort === 'endingSoon' ? byEndingSoon(animals, today) : animals
    }, [hearts, copies, sort, today]),
    changedCount: [...copies.values()].filter(hasChanged).length,
    waitingCount: lists.account ? queueOf(lists).length + lists.local.guest.length : 0,
    /** False while the list, or some animal on it, has yet to reach this device. */
    complete: loaded && lists.account?.confirmed !== null && copies.size === hearts.size,
    failure,
  }
}
