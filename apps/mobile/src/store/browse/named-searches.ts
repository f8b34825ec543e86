import {
  animalFilterSchema,
  foldText,
  instantSchema,
  searchKey,
  type AnimalFilter,
} from '@adoption/shared'
import { z } from 'zod'
import { i18n } from '@/i18n'
import { conform } from '@/lib/network/conform'
import { showToast } from '../ui/toast'
import { createStored } from './stored'

export const MAX_NAMED_SEARCHES = 10
export const MAX_NAME_LENGTH = 60

const searchSchema = z.object({
  name: z.string(),
  filter: animalFilterSchema,
  /** Animals first seen after this are new. */
  seenUntil: instantSchema,
})
const schema = z.object({ searches: z.array(searchSchema) })

export type NamedSearch = z.infer<typeof searchSchema>

export const useNamedSearches = createStored<z.infer<typeof schema>>(
  'named-searches',
  { searches: [] },
  stored => conform(schema, stored)
)

const isOf = (filter: AnimalFilter) => (search: NamedSearch) =>
  searchKey(search.filter) === searchKey(filter)

const update = (change: (searches: NamedSearch[]) => NamedSearch[]) =>
  useNamedSearches.setState(({ searches }) => ({ searches: change(searches) }))

export const useNamedSearch = (filter: AnimalFilter) =>
  useNamedSearches(({ searches }) => searches.find(isOf(filter)))

/** Adds the search, or renames it if it is there. Returns why it could not. */
export function keepSearch(search: NamedSearch) {
  const others = useNamedSearches.getState().searches.filter(it => !isOf(search.filter)(it))
  if (others.length >= MAX_NAMED_SEARCHES) return 'full'
  if (others.some(({ name }) => foldText(name) === foldText(search.name))) return 'taken'
  update(() => [search, ...others])
  return undefined
}

export function dropSearch(search: NamedSearch) {
  update(searches => searches.filter(({ name }) => name !== search.name))
  showToast(i18n.t('browse.named.removed'), {
    label: i18n.t('browse.named.undo'),
    onPress: () => keepSearch(search),
  })
}

/** Takes the time of the sync that its list showed, so that the device's clock plays no part. */
export const markSeen = (seen: NamedSearch, seenUntil: string) =>
  update(searches => searches.map(it => (it === seen ? { ...it, seenUntil } : it)))
