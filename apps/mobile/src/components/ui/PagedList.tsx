import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useOnline } from '@/hooks/network/use-online'
import { showFailure } from '@/store/ui/toast'
import { ErrorMessage } from './ErrorMessage'
import { PullList, type PullListProps } from './PullList'

interface Props<Item> extends Omit<PullListProps<Item>, 'data' | 'onPull'> {
  readonly query: UseInfiniteQueryResult<Item[]>
  readonly loading: ReactElement
  readonly empty: ReactElement
  /** Reloads what the header shows, when the list is pulled. */
  readonly reloadHeader?: () => Promise<unknown>
}

const keyOf = ({ id }: { id: string }) => id

/** The pages of a query, with its loading, empty and error states below any header. */
export function PagedList<Item extends { id: string }>({
  query,
  loading,
  empty,
  reloadHeader,
  ...props
}: Props<Item>) {
  const online = useOnline()

  function footer() {
    if (query.isLoadingError) return <ErrorMessage error={query.error} onRetry={query.refetch} />
    if (query.isPending || query.isFetchingNextPage) return loading
    if (query.isFetchNextPageError) {
      return <ErrorMessage error={query.error} onRetry={query.fetchNextPage} />
    }
    return query.data.length === 0 && !query.hasNextPage ? empty : null
  }

  async function reload() {
    const [{ error }] = await Promise.all([query.refetch(), reloadHeader?.()])
    if (error && online) showFailure(error)
  }

  async function loadMore() {
    // During a refetch the call only waits for that, and the end is not reached a second time.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <PullList
      data={query.data}
      keyExtractor={keyOf}
      ListFooterComponent={footer()}
      onPull={reload}
      onEndReached={() => void loadMore()}
      {...props}
    />
  )
}
