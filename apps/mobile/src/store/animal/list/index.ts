import { orderOf, type Animal, type AnimalFilter, type Atlas } from '@adoption/shared'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'
import { onOnlineChange } from '@/lib/network/connection'
import { useToday } from '@/store/device/today'
import { confirmCopies } from '../confirm'
import { keysOf, useCopies } from '../copies'
import { checkFreshness, useFreshness } from '../freshness'
import { useSearchReader } from '../search-reader'
import { extendListing, listingOf, renewListing, useListings } from './listings'
import { above, TOP } from './place'
import { sceneOf, stateOf } from './state'
import { withinListing } from './view'

export type { ListState } from './state'

/** One screen's list: a view over the device's copies, which follows the server while it is open. */
export function createList(filter: AnimalFilter, atlas: Atlas, meanwhile: Animal[] = []) {
  const reader = { atlas, meanwhile, place: TOP, error: null as unknown }
  const store = createStore(() => stateOf(filter, reader))
  let isOpen = false
  let turn = Promise.resolve()
  /** How many cards the reader waits for. It outlasts a failure, so they come on reconnecting. */
  let wanted = 0

  function update() {
    if (!isOpen) return
    const [before, next] = [store.getState(), stateOf(filter, reader)]
    if (shallow(next.animals, before.animals)) next.animals = before.animals
    if (!shallow(next, before)) store.setState(next, true)
  }

  /** One exchange with the server at a time. Its failure is shown, not thrown. */
  function inTurn(work: () => Promise<void>) {
    turn = turn.then(async () => {
      reader.error = await work().catch((error: unknown) => error)
      update()
    })
    return turn
  }

  async function renew(anyway = false) {
    await renewListing(filter, anyway)
    // A whole page may hold only animals that are passed or waiting.
    while (isOpen && store.getState().animals.length < wanted) {
      if (!(await extendListing(filter))) break
    }
    if (isOpen) wanted = 0
    const within = withinListing(filter, sceneOf(filter, reader.atlas), listingOf(filter))
    await confirmCopies([...reader.place.passed, ...keysOf(within)])
  }

  function catchUp() {
    update()
    return inTurn(renew)
  }

  return {
    filter,
    store,
    catchUp,

    /** Returns how to close it. A closed list rests as it is. */
    open(current: Atlas) {
      reader.atlas = current
      isOpen = true
      const stops = [
        ...[useCopies, useListings, useSearchReader].map(source => source.subscribe(update)),
        ...[useFreshness, useToday].map(source => source.subscribe(catchUp)),
        onOnlineChange(update),
      ]
      void catchUp()
      return () => {
        isOpen = false
        for (const stop of stops) stop()
      }
    },

    reload: () => inTurn(() => checkFreshness().then(() => renew(true))),

    loadMore() {
      wanted = store.getState().animals.length + 1
      return inTurn(renew)
    },

    /** The reader has scrolled down to this card. */
    reach(noticeNo: string) {
      if (reader.place.passed.has(noticeNo)) return
      const { animals, loading } = store.getState()
      const passed = animals.slice(0, keysOf(animals).indexOf(noticeNo) + 1)
      // Offline cards beyond the listing have gaps between them, which hold nothing new.
      const listed = new Set(listingOf(filter)?.noticeNos)
      const last = passed.findLast(animal => listed.has(animal.noticeNo))
      if (loading || passed.length === 0) return
      const isFurther = last && !reader.place.passed.has(last.noticeNo)
      reader.place = {
        passed: new Set([...reader.place.passed, ...keysOf(passed)]),
        isAbove: isFurther
          ? above(last, orderOf(filter, sceneOf(filter, reader.atlas)))
          : reader.place.isAbove,
      }
    },

    reachTop() {
      if (reader.place === TOP) return
      reader.place = TOP
      wanted = 0
      update()
    },
  }
}

export type AnimalList = ReturnType<typeof createList>
