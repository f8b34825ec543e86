import { PAGE_SIZE } from '@adoption/shared'
import { copyOf, useCopies, type Copy } from '../copies'
import { useListings } from '../list/listings'
import { FRONT, isShelf, LISTINGS, shelfKey, type Entry } from './format'

/** Beside the wishlist's. With 1,000 of those, that is about 3 MB of the 5 that a browser gives. */
export const SAVED_ANIMALS = 600
const SAVED_OF_A_LIST = 300
const SAVED_LISTINGS = 12
const SHELF_SIZE = 50

/** The hearted animals, the saved search's, and then those confirmed last. */
function worthSaving(hearted: Iterable<string>, home: string) {
  const listed = useListings.getState().get(home)?.noticeNos.slice(0, SAVED_OF_A_LIST) ?? []
  const latest = [...useCopies.getState()]
    .map(([noticeNo, { syncedAt }]) => ({ noticeNo, at: syncedAt ? Date.parse(syncedAt) : 0 }))
    .sort((a, b) => a.at - b.at)
    .map(({ noticeNo }) => noticeNo)
    .reverse()
  const saved = new Set(hearted)
  const others = [...new Set([...listed, ...latest])].filter(noticeNo => !saved.has(noticeNo))
  return new Set([...saved, ...others.slice(0, SAVED_ANIMALS)])
}

const copiesOf = (noticeNos: Iterable<string>) =>
  [...noticeNos].flatMap(noticeNo => copyOf(noticeNo) ?? [])

/** An animal stays on its shelf and new ones fill the gaps, so a page or a tap rewrites little. */
function shelve(saved: Set<string>, stored: Map<string, Entry>) {
  const unshelved = new Set(saved)
  const shelves = new Map<string, Copy[]>()
  for (const [key, { copies }] of stored) {
    if (!isShelf(key)) continue
    const noticeNos = copies.map(({ animal }) => animal.noticeNo)
    shelves.set(key, copiesOf(noticeNos.filter(noticeNo => unshelved.delete(noticeNo))))
  }
  const rest = copiesOf(unshelved)
  for (let number = 0; rest.length > 0; number++) {
    const shelf = shelves.get(shelfKey(number)) ?? []
    shelves.set(shelfKey(number), [...shelf, ...rest.splice(0, SHELF_SIZE - shelf.length)])
  }
  return [...shelves].map(([key, copies]): [string, Entry] => [key, { copies, listings: [] }])
}

/** Each as far as its animals are saved without a gap. */
const listingsOf = (saved: Set<string>) =>
  [...useListings.getState()].flatMap(([query, { edition, nextCursor, ...listing }]) => {
    const first = listing.noticeNos.slice(0, SAVED_OF_A_LIST)
    const gap = first.findIndex(noticeNo => !saved.has(noticeNo))
    return gap === 0 ? [] : { ...listing, query, noticeNos: gap < 0 ? first : first.slice(0, gap) }
  })

/** What the storage should hold, by key. `home` is the query string of the saved search. */
export function layOut(stored: Map<string, Entry>, hearted: Iterable<string>, home: string) {
  const saved = worthSaving(hearted, home)
  const listings = listingsOf(saved)
  const front = listings.filter(({ query }) => query === home)
  const cards = copiesOf(front.flatMap(({ noticeNos }) => noticeNos.slice(0, PAGE_SIZE)))
  return new Map<string, Entry>([
    ...shelve(saved, stored),
    [LISTINGS, { copies: [], listings: listings.slice(-SAVED_LISTINGS) }],
    [FRONT, { copies: cards, listings: front }],
  ])
}
