import { api } from '@adoption/shared'
import { infiniteQueryOptions, useInfiniteQuery } from '@tanstack/react-query'
import { request } from '@/lib/network/api'
import { queryClient } from '@/lib/cache/query-client'

export const inboxQuery = infiniteQueryOptions({
  queryKey: ['member', 'notifications'],
  queryFn: ({ pageParam: cursor, signal }) =>
    request(api.listNotifications, { query: { cursor } }, { signal }),
  initialPageParam: undefined as string | undefined,
  getNextPageParam: page => page.nextCursor,
})

export const useInbox = () =>
  useInfiniteQuery({ ...inboxQuery, select: ({ pages }) => pages.flatMap(page => page.items) })

export async function refreshInbox() {
  // A first load that is still under way would otherwise pass for the refresh.
  await queryClient.cancelQueries(inboxQuery)
  await queryClient.invalidateQueries(inboxQuery)
}

export const markRead = (id: string) => request(api.markRead, { params: { id } }).then(refreshInbox)

export const markAllRead = () => request(api.markAllRead, {}).then(refreshInbox)
