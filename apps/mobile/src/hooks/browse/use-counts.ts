import { api, toQueryString, type AnimalFilter } from '@adoption/shared'
import { queryOptions } from '@tanstack/react-query'
import { request } from '@/lib/network/api'
import { useFreshness } from '@/store/animal/freshness'
import { useToday } from '@/store/device/today'

/**
 * What every query that counts a filter's animals starts from. It is asked again when the animals or
 * the date change, and is not kept for a later visit, so that it agrees with the list.
 */
export function useCounting() {
  const today = useToday()
  const edition = useFreshness(freshness => freshness?.edition)
  return (name: string, filter: AnimalFilter) => ({
    query: { ...filter, today },
    options: { queryKey: [name, toQueryString(filter), today, edition], gcTime: 0, retry: false },
  })
}

/** Makes the query of a search's total, and of how many animals are new since a time. */
export function useCountQuery() {
  const counting = useCounting()
  return (filter: AnimalFilter, since?: string) => {
    const { query, options } = counting('count', filter)
    return queryOptions({
      ...options,
      queryKey: [...options.queryKey, since],
      queryFn: ({ signal }) =>
        request(api.countAnimals, { query: { ...query, since } }, { signal }),
    })
  }
}
