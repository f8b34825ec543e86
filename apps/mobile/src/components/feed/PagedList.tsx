import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import type { UseInfiniteQueryResult } from '@tanstack/react-query'
import { useState, type ReactElement, type Ref } from 'react'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { useOnline } from '@/hooks/use-online'
import { describeFailure } from '@/i18n'
import { showToast } from '@/store/toast'

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  readonly ref?: Ref<FlashListRef<Item>>
  readonly query: UseInfiniteQueryResult<Item[]>
  readonly loading: ReactElement
  readonly empty: ReactElement
}

const keyOf = ({ id }: { id: string }) => id

/** The pages of a query, with its loading, empty and error states below any header. */
export function PagedList<Item extends { id: string }>({
  query,
  loading,
  empty,
  onRefresh,
  ...props
}: Props<Item>) {
  const online = useOnline()
  const [refreshing, setRefreshing] = useState(false)

  function footer() {
    if (query.isLoadingError) return <ErrorMessage error={query.error} onRetry={query.refetch} />
    if (query.isPending || query.isFetchingNextPage) return loading
    if (query.isFetchNextPageError) {
      return <ErrorMessage error={query.error} onRetry={query.fetchNextPage} />
    }
    return query.data.length === 0 && !query.hasNextPage ? empty : null
  }

  async function refresh() {
    setRefreshing(true)
    onRefresh?.()
    const { error } = await query.refetch()
    if (error && online) showToast(describeFailure(error))
    setRefreshing(false)
  }

  async function loadMore() {
    // During a refetch the call only waits for that, and the end is not reached a second time.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false })
    if (query.hasNextPage) await query.fetchNextPage({ cancelRefetch: false })
  }

  return (
    <FlashList
      data={query.data}
      keyExtractor={keyOf}
      ListFooterComponent={footer()}
      // Left on, it holds the scroll position and so hides what is new at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshing={refreshing}
      onRefresh={() => void refresh()}
      onEndReached={() => void loadMore()}
      {...props}
    />
  )
}
