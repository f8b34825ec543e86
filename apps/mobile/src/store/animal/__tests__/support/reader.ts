import { createAtlas, toQueryString } from '@adoption/shared'
import { keysOf } from '../../copies'
import { useFreshness } from '../../freshness'
import { createList } from '../../list'
import { restoreFirstScreen, restoreRest } from '../../storage/restore'
import { forgetAnimals, keepSaving } from '../../storage/save'

const CARDS_AHEAD = 8

/** Someone with one list open, who drives the real store as the screen does. */
export function createReader(regions, filter) {
  const atlas = createAtlas(regions)
  let close, saving
  const reader = {
    filter,
    list: undefined,
    /** Every card that has come into view since the top. */
    seen: [],
    state: () => reader.list.store.getState(),

    open(next) {
      close?.()
      Object.assign(reader, { filter: next, list: createList(next, atlas), seen: [] })
      close = reader.list.open(atlas)
    },

    async launch() {
      close?.()
      await saving?.saveNow()
      saving?.stop()
      forgetAnimals()
      useFreshness.setState(null, true)
      await restoreFirstScreen()
      reader.open(reader.filter)
      const needs = () => ({ hearted: [], home: toQueryString(reader.filter) })
      saving = keepSaving(await restoreRest(), needs)
    },

    async scroll(cards) {
      const shown = keysOf(reader.state().animals)
      const from = shown.findLastIndex(key => reader.seen.includes(key)) + 1
      const next = shown.slice(from, from + cards)
      reader.seen.push(...next)
      if (next.length > 0) reader.list.reach(next.at(-1))
      if (from + cards + CARDS_AHEAD >= shown.length) await reader.list.loadMore()
    },

    toTop() {
      reader.seen = []
      reader.list.reachTop()
    },
  }
  return reader
}
