import type { Entry } from './entry'
import { Shelf } from './shelf'

/** The listed animals, shelved by region so that a search reads only the regions it covers. */
export function createListing() {
  const byKey = new Map<string, Entry>()
  const shelves = new Map<string | null, Shelf>()

  function drop(entry: Entry) {
    byKey.delete(entry.noticeNo)
    shelves.get(entry.regionCode)?.remove(entry)
  }

  function put(entry: Entry) {
    const old = byKey.get(entry.noticeNo)
    if (old) drop(old)
    byKey.set(entry.noticeNo, entry)
    const shelf = shelves.get(entry.regionCode) ?? new Shelf()
    shelves.set(entry.regionCode, shelf)
    shelf.add(entry)
  }

  function dropFoundBefore(day: number) {
    for (const entry of byKey.values()) if (entry.foundDay < day) drop(entry)
  }

  return { shelves: shelves as ReadonlyMap<string | null, Shelf>, put, dropFoundBefore }
}

export type Listing = ReturnType<typeof createListing>
