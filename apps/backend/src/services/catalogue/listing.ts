import type { Entry } from './entry'

/** The listed animals, shelved by region so that a search reads only the regions it covers. */
export function createListing() {
  const byKey = new Map<string, Entry>()
  const shelves = new Map<string | null, Entry[]>()

  function put(entry: Entry) {
    const old = byKey.get(entry.noticeNo)
    const oldShelf = old && shelves.get(old.regionCode)
    if (oldShelf) oldShelf.splice(oldShelf.indexOf(old), 1)
    byKey.set(entry.noticeNo, entry)
    const shelf = shelves.get(entry.regionCode)
    if (shelf) shelf.push(entry)
    else shelves.set(entry.regionCode, [entry])
  }

  function dropFoundBefore(day: number) {
    for (const [code, shelf] of shelves) {
      for (const entry of shelf) if (entry.foundDay < day) byKey.delete(entry.noticeNo)
      shelves.set(
        code,
        shelf.filter(entry => entry.foundDay >= day)
      )
    }
  }

  return { shelves: shelves as ReadonlyMap<string | null, readonly Entry[]>, put, dropFoundBefore }
}

export type Listing = ReturnType<typeof createListing>
