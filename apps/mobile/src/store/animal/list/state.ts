import { matcherOf, type Animal, type AnimalFilter, type Atlas, type Scene } from '@adoption/shared'
import { isOnline } from '@/lib/network/connection'
import { useToday } from '@/store/device/today'
import { useCopies } from '../copies'
import { readOnDevice } from '../search-reader'
import { isWhole, listingOf } from './listings'
import { arrange, type Place } from './place'
import { viewOfDevice, viewOfListing, type View } from './view'

export interface ListState extends View {
  /** How the filter's text was understood. */
  reading: NonNullable<Scene['reading']> | null
  /** How many animals have joined the list above the reader's place. */
  waiting: number
  /** Offline, the number of animals on the device that gave the answer. */
  savedCount?: number
  /** Until the first answer or failure. */
  loading: boolean
  error: unknown
}

export const sceneOf = (filter: AnimalFilter, atlas: Atlas) => ({
  atlas,
  today: useToday.getState(),
  reading: listingOf(filter)?.reading ?? (isOnline() ? null : readOnDevice(filter.q, atlas)),
})

interface Reader {
  atlas: Atlas
  place: Place
  error: unknown
  /** The cards to show until the first answer. */
  meanwhile: Animal[]
}

export function stateOf(
  filter: AnimalFilter,
  { atlas, place, error, meanwhile }: Reader
): ListState {
  const scene = sceneOf(filter, atlas)
  const listing = listingOf(filter)
  const savedCount = (!isOnline() && useCopies.getState().size) || undefined
  const view = savedCount
    ? viewOfDevice(filter, scene, listing)
    : listing && viewOfListing(filter, scene, listing)
  const facts = { reading: scene.reading, savedCount, error, loading: !view && !error }
  if (!view) {
    return { ...facts, animals: error ? [] : meanwhile, waiting: 0, hasMore: false, syncedAt: null }
  }
  const stays = listing && isWhole(listing) ? () => false : matcherOf(filter, scene)
  return { ...facts, ...view, ...arrange(view.animals, place, stays) }
}
