import {
  api,
  MAX_PAGE_SIZE,
  PAGE_SIZE,
  toQueryString,
  type AnimalFilter,
  type AnimalPage,
  type Day,
  type Freshness,
} from '@adoption/shared'
import { create } from 'zustand'
import { request } from '@/lib/network/api'
import { useToday } from '@/store/device/today'
import { markConfirmed } from '../confirm'
import { keepAnimals, keysOf } from '../copies'
import { knownFreshness, noticeSync } from '../freshness'

/** Which animals the server listed for a filter, from the top and as far as they were read. */
export interface Listing extends Omit<AnimalPage, 'items' | 'nextCursor'> {
  noticeNos: string[]
  day: Day
  /** These two are not saved, so a listing from an earlier launch is read again. */
  edition?: string
  nextCursor?: string | null
}

/** By query string, the one read last at the end. */
export const useListings = create<ReadonlyMap<string, Listing>>(() => new Map())

export const listingOf = (filter: AnimalFilter) => useListings.getState().get(toQueryString(filter))

export const isWhole = ({ noticeNos, total, nextCursor }: Listing) =>
  nextCursor === undefined ? noticeNos.length >= total : nextCursor === null

function put(filter: AnimalFilter, listing: Listing) {
  const listings = new Map(useListings.getState())
  listings.delete(toQueryString(filter))
  useListings.setState(listings.set(toQueryString(filter), listing), true)
}

/** The listing with its next page, or else its first. */
async function readPage(
  filter: AnimalFilter,
  freshness: Freshness,
  limit: number,
  sofar?: Listing
): Promise<Listing> {
  const day = sofar?.day ?? useToday.getState()
  const query = { ...filter, today: day, limit, cursor: sofar?.nextCursor ?? undefined }
  const { items, nextCursor, ...page } = await request(api.listAnimals, { query })
  keepAnimals(items, page.syncedAt)
  markConfirmed(keysOf(items), freshness)
  noticeSync(page.syncedAt)
  const noticeNos = [...new Set([...(sofar?.noticeNos ?? []), ...keysOf(items)])]
  return { ...page, day, edition: freshness.edition, ...sofar, noticeNos, nextCursor }
}

async function readAsFarAs(filter: AnimalFilter, freshness: Freshness, length: number) {
  // Whole pages, which the server is likely to have ready.
  const limitFor = (rest: number) =>
    Math.min(MAX_PAGE_SIZE, PAGE_SIZE * Math.max(1, Math.ceil(rest / PAGE_SIZE)))
  let listing = await readPage(filter, freshness, limitFor(length))
  while (listing.nextCursor && listing.noticeNos.length < length) {
    const limit = limitFor(length - listing.noticeNos.length)
    listing = await readPage(filter, freshness, limit, listing)
  }
  return listing
}

/** Reads it again after a change or midnight. The old one stays until all of the new one is here. */
export async function renewListing(filter: AnimalFilter, anyway = false) {
  const freshness = await knownFreshness()
  const old = listingOf(filter)
  if (anyway || old?.edition !== freshness.edition || old.day !== useToday.getState()) {
    put(filter, await readAsFarAs(filter, freshness, old?.noticeNos.length ?? 0))
  } else if (old.syncedAt !== freshness.syncedAt) {
    put(filter, { ...old, syncedAt: freshness.syncedAt })
  }
}

/** False when there is no further page. */
export async function extendListing(filter: AnimalFilter) {
  const listing = listingOf(filter)
  if (!listing?.nextCursor) return false
  put(filter, await readPage(filter, await knownFreshness(), PAGE_SIZE, listing))
  return true
}
