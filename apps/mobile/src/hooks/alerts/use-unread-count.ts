import { useInfiniteQuery } from '@tanstack/react-query'
import { useMember } from '@/store/account/session'
import { inboxQuery } from './use-inbox'

export function useUnreadCount() {
  const enabled = useMember() !== null
  const { data = 0 } = useInfiniteQuery({
    ...inboxQuery,
    enabled,
    select: ({ pages }) => pages[0]?.unread,
  })
  return enabled ? data : 0
}
