import { queryClient } from './query-client'

const memberQueries = { queryKey: ['member'] }
const ownerKey = ['member-cache-owner']

// Saved with the cache, so that an app killed just after a sign-out still finds out at launch.
queryClient.setQueryDefaults(ownerKey, { meta: { keep: 'always' } })

/** Empties the queries under `['member']`, unless they were fetched for this same reader. */
export function claimMemberCache(memberId: string | null) {
  if (queryClient.getQueryData(ownerKey) === memberId) return
  // `resetQueries` would refetch at once, before a screen has learnt that its reader is a guest.
  for (const query of queryClient.getQueryCache().findAll(memberQueries)) query.reset()
  queryClient.setQueryData(ownerKey, memberId)
}

/** Fetches the emptied queries that a screen still shows. */
export const refillMemberCache = () =>
  queryClient.refetchQueries(
    { ...memberQueries, type: 'active', stale: true },
    { cancelRefetch: false }
  )

export const refreshMemberCache = () => queryClient.invalidateQueries(memberQueries)
