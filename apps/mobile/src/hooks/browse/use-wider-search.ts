import type { AnimalFilter } from '@adoption/shared'
import { useQueries } from '@tanstack/react-query'
import { widerSearches } from '@/lib/browse/wider-searches'
import { useCountQuery } from './use-counts'
import { useAtlas } from './use-regions'

/** The nearest wider search that has animals, with its total. */
export function useWiderSearch(filter: AnimalFilter) {
  const searches = widerSearches(filter, useAtlas())
  const countQuery = useCountQuery()
  const totals = useQueries({
    queries: searches.map(search => countQuery(search.filter)),
    combine: results => results.map(({ data }) => data?.total),
  })
  // One still loading holds its place, so that the offer does not change under the finger.
  const index = totals.findIndex(total => total !== 0)
  const [search, count] = [searches[index], totals[index]]
  return search && count !== undefined ? { ...search, count } : undefined
}
