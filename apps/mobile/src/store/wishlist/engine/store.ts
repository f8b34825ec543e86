import { createStore } from 'zustand/vanilla'
import { heartsOf, newLocal, type Hearts, type Lists } from '../core/lists'

export interface WishlistState {
  lists: Lists
  /** Derived from `lists`, once for all the hearts on screen. */
  hearts: Hearts
  /** False until the device's storage is read. */
  loaded: boolean
  /** Why the last call failed, until the next refresh. */
  failure: unknown
}

export function createWishlistStore() {
  const store = createStore<WishlistState>(() => ({
    // The name need only differ from those of the same member's other devices.
    lists: { local: newLocal(Math.random().toString(36).slice(2)), account: null },
    hearts: new Map(),
    loaded: false,
    failure: null,
  }))

  /** The one way to change the state, which keeps the hearts in step with the lists. */
  function update(change: (state: WishlistState) => Partial<Omit<WishlistState, 'hearts'>>) {
    store.setState(state => {
      const next = { ...state, ...change(state) }
      const hearts = next.lists === state.lists ? state.hearts : heartsOf(next.lists)
      return { ...next, hearts }
    })
  }

  const { getState, getInitialState, subscribe } = store
  return { getState, getInitialState, subscribe, update }
}

export type WishlistStore = ReturnType<typeof createWishlistStore>
