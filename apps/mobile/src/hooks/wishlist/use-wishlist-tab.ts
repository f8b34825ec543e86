import { useNavigationState } from '@react-navigation/native'
import { useEffect, useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useCopies } from '@/store/animal/copies'
import { wishlist } from '@/store/wishlist'
import { markSeen, refreshWishlist } from '@/store/wishlist/animals'
import { hasChanged, latestFirst } from '@/store/wishlist/core/copies'
import { notebook } from '@/store/wishlist/notes'
import { countUnsent } from '@/store/wishlist/unsent'

const ignoreChanges = () => () => {}

/** Refreshes when a visit starts, and counts the changes as seen when it ends. */
function visit() {
  void refreshWishlist()
  const appState = AppState.addEventListener('change', state => {
    if (state === 'background') markSeen()
  })
  return () => {
    appState.remove()
    markSeen()
  }
}

export function useWishlistTab() {
  // Unlike focus, this lasts while an animal is open on top of the tab.
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.name === 'Wishlist')
  useEffect(() => (chosen ? visit() : undefined), [chosen])

  // Behind another tab the list rests, so that a tap there renders nothing but hearts.
  const { subscribe, getState } = wishlist.store
  const state = useSyncExternalStore(chosen ? subscribe : ignoreChanges, getState)
  const { hearts, lists, loaded, failure } = state
  const copies = useSyncExternalStore(
    chosen ? useCopies.subscribe : ignoreChanges,
    useCopies.getState
  )
  const animals = useMemo(() => latestFirst(hearts, copies), [hearts, copies])
  const { notes } = useSyncExternalStore(
    chosen ? notebook.store.subscribe : ignoreChanges,
    notebook.store.getState
  )

  return {
    animals,
    changedCount: [...copies.values()].filter(hasChanged).length,
    waitingCount: countUnsent(),
    /** The animals that have a note and no heart. */
    onlyNoted: [...notes.keys()].filter(noticeNo => !hearts.has(noticeNo)),
    /** False while the list, or some animal on it, has yet to reach this device. */
    complete: loaded && lists.account?.confirmed !== null && animals.length === hearts.size,
    failure,
  }
}
