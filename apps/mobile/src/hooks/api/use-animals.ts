import { api, type AnimalFilter } from '@adoption/shared'
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQueries,
  type InfiniteData,
} from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { animalsOn, type DatedPage } from '@/lib/animal-list'
import { request } from '@/lib/api'
import { queryClient } from '@/lib/query-client'
import { useToday } from '@/store/today'

const FIRST_SYNC_POLL_MS = 2000
const REFRESH_MS = 10 * 60_000

// The date is not in the key, or a list cached yesterday would not be found offline today.
const listQuery = (filter: AnimalFilter) =>
  infiniteQueryOptions({
    queryKey: ['animals', filter],
    async queryFn({ pageParam: cursor, signal }): Promise<DatedPage> {
      const today = useToday.getState()
      const page = await request(
        api.listAnimals,
        { query: { ...filter, today, cursor } },
        { signal }
      )
      return { ...page, day: today }
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: page => page.nextCursor,
  })

export function useAnimals(filter: AnimalFilter) {
  const today = useToday()
  const query = useInfiniteQuery({
    ...listQuery(filter),
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.syncedAt === null ? FIRST_SYNC_POLL_MS : REFRESH_MS,
  })
  const { data, refetch } = query
  const firstPage = data?.pages[0]
  const outdated = firstPage !== undefined && firstPage.day !== today

  useEffect(() => {
    if (outdated) void refetch({ cancelRefetch: false })
  }, [outdated, refetch])

  return {
    query,
    firstPage,
    animals: useMemo(() => data && animalsOn(today, data.pages, filter), [data, today, filter]),
    /** The counts by stage, unless they are another day's. */
    urgent: outdated ? undefined : firstPage?.urgent,
    /** Asks for the first page alone. Should that fail, every loaded page stays. */
    reload: () => queryClient.fetchInfiniteQuery({ ...listQuery(filter), pages: 1, staleTime: 0 }),
  }
}

/** The total of each filter. It loads their first pages, so applying one shows it at once. */
export function useTotals(filters: AnimalFilter[]) {
  return useQueries({
    queries: filters.map(filter => ({
      queryKey: ['animal-total', filter],
      async queryFn() {
        const { pages } = await queryClient.fetchInfiniteQuery(listQuery(filter))
        return pages[0]?.total ?? 0
      },
      meta: { keep: 'never' } as const,
    })),
    combine: results => results.map(({ data }) => data),
  })
}

/** Every copy of an animal in the cached lists, with the time that it was known to be right. */
export const listedCopies = (noticeNo: string) =>
  queryClient
    .getQueriesData<InfiniteData<DatedPage>>({ queryKey: ['animals'] })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(({ items, syncedAt }) =>
      items.filter(animal => animal.noticeNo === noticeNo).map(animal => ({ ...animal, syncedAt }))
    )
