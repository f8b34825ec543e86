import type { Entry } from './entry'
import { Shelf } from './shelf'

/** The listed animals, shelved by region so that a search reads only the regions it covers. */
export function createListing() {
  const byKey = new Map<string, Entry>()
  const shelves = new Map<string | null, Shelf>()

  function put(entry: Entry) {
    const old = byKey.get(entry.noticeNo)
    if (old) shelves.get(old.regionCode)?.remove(each => each === old)
    byKey.set(entry.noticeNo, entry)
    const shelf = shelves.get(entry.regionCode) ?? new Shelf()
    shelves.set(entry.regionCode, shelf)
    shelf.add(entry)
  }

  function dropFoundBefore(day: number) {
    for (const shelf of shelves.values()) {
      shelf.remove(entry => entry.foundDay < day && byKey.delete(entry.noticeNo))
    }
  }

  return { shelves: shelves as ReadonlyMap<string | null, Shelf>, put, dropFoundBefore }
}

export type Listing = ReturnType<typeof createListing>
