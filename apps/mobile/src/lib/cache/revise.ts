import type { QueryKey } from '@tanstack/react-query'
import { queryClient } from './query-client'

/**
 * Changes what is cached. A fetch under way would bring the old data back, so the change, which
 * must be safe to repeat, is made again when that ends.
 */
export function revise<Data>(queryKey: QueryKey, change: (data: Data) => Data) {
  const query = queryClient.getQueryCache().find({ queryKey, exact: true })
  const apply = () =>
    queryClient.setQueryData<Data>(queryKey, data => data && change(data), {
      updatedAt: query?.state.dataUpdatedAt,
    })
  apply()
  if (query?.state.fetchStatus === 'fetching') query.promise?.then(apply, () => {})
}
