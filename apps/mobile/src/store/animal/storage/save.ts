import { replaceEqualDeep } from '@tanstack/react-query'
import { confirmedAt } from '../confirm'
import { useCopies } from '../copies'
import { useListings } from '../list/listings'
import { writeEntry, type Entry } from './format'
import { layOut } from './layout'

const SAVE_EVERY_MS = 1000

/** What must be saved whatever else is. */
interface Needs {
  hearted: Iterable<string>
  /** The query string of the list that the app opens on. */
  home: string
}

/** Writes the entries that differ from `stored`. One that fails is tried again with the next change. */
export function keepSaving(stored: Map<string, Entry>, needs: () => Needs | undefined) {
  let timer: ReturnType<typeof setTimeout> | undefined
  let turn = Promise.resolve()

  async function write() {
    const needed = needs()
    for (const [key, entry] of needed ? layOut(stored, needed.hearted, needed.home) : []) {
      if (replaceEqualDeep(stored.get(key), entry) === stored.get(key)) continue
      await writeEntry(key, entry).then(
        () => stored.set(key, entry),
        () => {}
      )
    }
  }

  function saveNow() {
    clearTimeout(timer)
    timer = undefined
    return (turn = turn.then(write))
  }

  const saveSoon = () => void (timer ??= setTimeout(saveNow, SAVE_EVERY_MS))
  const stops = [useCopies, useListings].map(source => source.subscribe(saveSoon))
  saveSoon()
  return {
    saveNow,
    saveSoon,
    stop() {
      clearTimeout(timer)
      for (const stop of stops) stop()
    },
  }
}

/** The storage follows, and each screen fetches what it needs again. */
export function forgetAnimals() {
  confirmedAt.clear()
  useListings.setState(new Map(), true)
  useCopies.setState(new Map(), true)
}
