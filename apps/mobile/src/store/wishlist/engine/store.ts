import { createStore } from 'zustand/vanilla'
import { newLocal, type Lists } from '../core/lists'

interface State<Item, Each> {
  lists: Lists<Item, Each>
  /** False until the device's storage is read. */
  loaded: boolean
  /** Why the last call failed, until the next refresh. */
  failure: unknown
}

export interface ListStore<Item, Each> {
  getState: () => State<Item, Each>
  subscribe: (listener: () => void) => () => void
  /** The one way to change the state, which keeps the view in step with the lists. */
  update: (change: (state: State<Item, Each>) => Partial<State<Item, Each>>) => void
}

/** Its state includes the view, derived once for all that is on screen. */
export function createListStore<Item, Each, View extends object>(
  viewOf: (lists: Lists<Item, Each>) => View
) {
  // The name need only differ from those of the same member's other devices.
  const lists = { local: newLocal(Math.random().toString(36).slice(2)), account: null }
  const store = createStore<View & State<Item, Each>>(() => ({
    ...viewOf(lists),
    lists,
    loaded: false,
    failure: null,
  }))

  const update: ListStore<Item, Each>['update'] = change =>
    store.setState(state => {
      const next = { ...state, ...change(state) }
      return next.lists === state.lists ? next : { ...next, ...viewOf(next.lists) }
    })

  const { getState, getInitialState, subscribe } = store
  return { getState, getInitialState, subscribe, update }
}
