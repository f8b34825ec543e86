import {
  matcherOf,
  NO_FILTER,
  orderOf,
  sortAnimals,
  type Animal,
  type AnimalFilter,
  type Scene,
} from '@adoption/shared'
import { copyOf, savedAnimals } from '../copies'
import { isWhole, type Listing } from './listings'
import { above } from './place'

/** A filter's animals and their counts, from one look at the copies. */
export interface View {
  animals: Animal[]
  total?: number
  urgent?: Listing['urgent']
  hasMore: boolean
  syncedAt: string | null
}

/** A copy that is as the server listed it needs no second opinion. */
const isAsListed = ({ updatedAt }: Animal, { syncedAt }: Listing) =>
  syncedAt !== null && updatedAt <= syncedAt

function stillListed(filter: AnimalFilter, scene: Scene, listing: Listing) {
  const matches = matcherOf(filter, scene)
  const matchesByNow = matcherOf({ ...filter, q: undefined }, scene)
  return (animal: Animal) =>
    isAsListed(animal, listing)
      ? listing.day === scene.today || matchesByNow(animal)
      : matches(animal)
}

/** The server's listing, corrected by what the device has learnt since and by the date. */
export function viewOfListing(filter: AnimalFilter, scene: Scene, listing: Listing): View {
  const listed = savedAnimals(listing.noticeNos)
  const animals = listed.filter(stillListed(filter, scene, listing))
  const isToday = listing.day === scene.today
  const isInOrder = isToday && animals.every(animal => isAsListed(animal, listing))
  const total = isWhole(listing) ? listing.noticeNos.length : listing.total
  return {
    animals: isInOrder ? animals : sortAnimals(animals, filter, scene),
    total: total - (listed.length - animals.length),
    urgent: isToday ? listing.urgent : undefined,
    hasMore: !isWhole(listing),
    syncedAt: listing.syncedAt,
  }
}

/**
 * The listed copies, and those that seem to belong among them. The latter are out of date, and
 * would join the list offline unless they are confirmed.
 */
export function withinListing(filter: AnimalFilter, scene: Scene, listing?: Listing) {
  if (!listing) return []
  const listed = savedAnimals(listing.noticeNos)
  const last = isWhole(listing) ? undefined : listed.at(-1)
  const nearby = last ? savedAnimals().filter(above(last, orderOf(filter, scene))) : savedAnimals()
  return [...listed, ...nearby.filter(matcherOf(filter, scene))]
}

/** The answer of the animals on the device, which is as old as the oldest of them. */
export function viewOfDevice(filter: AnimalFilter, scene: Scene, listing?: Listing): View {
  const listed = listing ? viewOfListing(filter, scene, listing).animals : []
  const found = savedAnimals().filter(matcherOf(filter, scene))
  const animals = sortAnimals([...new Set([...listed, ...found])], filter, scene)
  const countAt = (stage: AnimalFilter['stage']) =>
    animals.filter(matcherOf({ ...NO_FILTER, stage }, scene)).length
  return {
    animals,
    total: animals.length,
    urgent: {
      endsSoon: countAt('endsSoon'),
      noticeEnded: countAt('noticeEnded'),
      adoptable: countAt('adoptable'),
    },
    hasMore: false,
    syncedAt: animals.flatMap(({ noticeNo }) => copyOf(noticeNo)?.syncedAt ?? []).sort()[0] ?? null,
  }
}
