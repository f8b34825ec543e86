import { api, type AnimalFilter } from '@adoption/shared'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { request } from '@/lib/network/api'
import { useCounting } from './use-counts'

/** The chips that a filter's text may be heading for. */
export function useSuggestions(filter: AnimalFilter) {
  const { query, options } = useCounting()('suggestions', filter)
  const { data } = useQuery({
    ...options,
    queryFn: ({ signal }) => request(api.listSuggestions, { query }, { signal }),
    placeholderData: keepPreviousData,
  })
  return data?.items ?? []
}
