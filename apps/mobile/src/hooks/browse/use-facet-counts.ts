import {
  api,
  countFacets,
  type AnimalFilter,
  type CountedField,
  type FacetCounts,
} from '@adoption/shared'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useOnline } from '@/hooks/network/use-online'
import { request } from '@/lib/network/api'
import { savedAnimals } from '@/store/animal/copies'
import { sceneOf } from '@/store/animal/list/state'
import { useCounting } from './use-counts'
import { useAtlas } from './use-regions'

export type ValueCounts = FacetCounts['facets'][CountedField]

export const countIn = (counts: ValueCounts | undefined, value: string | number) =>
  counts && (counts.find(each => each.value === String(value))?.count ?? 0)

/**
 * Offline it counts the animals on the device, as the list does. The last counts stay beside the
 * values until the next arrive, but the total is only ever this filter's.
 */
export function useFacetCounts(filter: AnimalFilter) {
  const online = useOnline()
  const atlas = useAtlas()
  const { query, options } = useCounting()(online ? 'facets' : 'facets-on-device', filter)

  function countOnDevice(): FacetCounts {
    const animals = savedAnimals()
    const { total, facets } = countFacets(animals, filter, sceneOf(filter, atlas))
    const names = new Map(animals.map(({ shelter }) => [shelter.placeId, shelter.name]))
    const shelter = facets.shelter.map(each => {
      const name = names.get(each.value)
      return { ...each, name, nameEn: name }
    })
    return { total, facets: { ...facets, shelter } }
  }

  const { data, isPlaceholderData } = useQuery({
    ...options,
    queryFn: ({ signal }) =>
      online ? request(api.listFacets, { query }, { signal }) : countOnDevice(),
    placeholderData: keepPreviousData,
  })
  return { counts: data?.facets, total: isPlaceholderData ? undefined : data?.total }
}
