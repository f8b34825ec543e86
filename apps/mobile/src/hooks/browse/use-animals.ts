import type { AnimalFilter } from '@adoption/shared'
import { useInfiniteQuery, useQueries } from '@tanstack/react-query'
import { useEffect, useLayoutEffect, useMemo } from 'react'
import { animalsOn } from '@/lib/browse/animal-list'
import { queryClient } from '@/lib/cache/query-client'
import { useToday } from '@/store/device/today'
import { cachedLists, fetchPage, listQuery } from '@/hooks/animal/animal-cache'

const FIRST_SYNC_POLL_MS = 2000
const REFRESH_MS = 10 * 60_000
const STAGES_BY_DATE: AnimalFilter['stage'][] = ['onNotice', 'endsSoon', 'noticeEnded']

export function useAnimals(filter: AnimalFilter) {
  // A list opens at its top, so a stale one needs only its first page, not every one ever scrolled.
  // As a layout effect this starts before the query's own refetch, which then joins it.
  useLayoutEffect(
    () => void queryClient.prefetchInfiniteQuery({ ...listQuery(filter), pages: 1 }),
    [filter]
  )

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

  async function loadMore() {
    // Fetching the next page would cancel a refresh, so it waits for that.
    const state = queryClient.getQueryState(listQuery(filter).queryKey)
    const refreshing = state?.fetchStatus === 'fetching' && !state.fetchMeta?.fetchMore
    if (refreshing) await refetch({ cancelRefetch: false })
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false })
  }

  return {
    query,
    loadMore,
    syncedAt: firstPage?.syncedAt,
    animals: useMemo(() => data && animalsOn(today, data.pages, filter), [data, today, filter]),
    // Counts that depend on the date are not shown on another day.
    total: outdated && STAGES_BY_DATE.includes(filter.stage) ? undefined : firstPage?.total,
    urgent: outdated ? undefined : firstPage?.urgent,
    /** Should it fail, every loaded page stays. */
    reload: () => queryClient.fetchInfiniteQuery({ ...listQuery(filter), pages: 1, staleTime: 0 }),
  }
}

/** The total of each filter. It keeps their first pages, so applying one shows it at once. */
export function useTotals(filters: AnimalFilter[]) {
  return useQueries({
    queries: filters.map(filter => ({
      queryKey: ['animal-total', filter],
      async queryFn({ signal }: { signal: AbortSignal }) {
        const page = await fetchPage(filter, signal)
        const { queryKey } = listQuery(filter)
        if (!queryClient.getQueryData(queryKey)) {
          queryClient.setQueryData(queryKey, { pages: [page], pageParams: [undefined] })
        }
        return page.total
      },
      meta: { keep: 'never' } as const,
    })),
    combine: results => results.map(({ data }) => data),
  })
}

/** The filter of the latest list with animals in it that is on the device. */
export const lastSavedFilter = () =>
  cachedLists()
    .filter(({ pages }) => pages[0]?.total)
    .sort((a, b) => b.updatedAt - a.updatedAt)[0]?.filter
