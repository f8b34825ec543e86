import type { Animal } from '@adoption/shared'
import { useScrollToTop } from '@react-navigation/native'
import type { FlashListRef } from '@shopify/flash-list'
import Hourglass from 'lucide-react-native/icons/hourglass'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AnimalGrid, AnimalGridSkeleton } from '@/components/animal/AnimalGrid'
import { SampleDataBadge } from '@/components/animal/SampleDataBadge'
import { FilterSheet } from '@/components/browse/sheet/FilterSheet'
import { ListError } from '@/components/browse/ListError'
import { ListHeader } from '@/components/browse/ListHeader'
import { NoResults } from '@/components/browse/NoResults'
import { SearchField } from '@/components/browse/SearchField'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { useAnimals } from '@/hooks/browse/use-animals'
import { activeFields } from '@/lib/browse/filter'
import { saveSearch, useSavedSearch } from '@/store/browse/saved-search'
import { showFailure } from '@/store/ui/toast'

const search = (q: string | undefined) => saveSearch({ q })

export function AnimalListScreen() {
  const { t } = useTranslation()
  const filter = useSavedSearch(saved => saved.filter)
  const { animals, total, urgent, syncedAt, query, loadMore, reload } = useAnimals(filter)
  const [filtering, setFiltering] = useState(false)
  const openFilters = () => setFiltering(true)

  const list = useRef<FlashListRef<Animal>>(null)
  useScrollToTop(list)
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [filter])

  function empty() {
    if (query.isError && total !== 0)
      return <ListError error={query.error} onRetry={query.refetch} />
    if (total === undefined) return <AnimalGridSkeleton />
    if (syncedAt === null) {
      return (
        <Message
          icon={Hourglass}
          title={t('browse.notSynced.title')}
          text={t('browse.notSynced.text')}
        />
      )
    }
    return <NoResults filter={filter} onChange={saveSearch} />
  }

  function footer() {
    if (!query.hasNextPage || animals?.length === 0) return null
    if (query.isError)
      return (
        <ErrorMessage
          error={query.error}
          onRetry={query.isFetchNextPageError ? loadMore : query.refetch}
        />
      )
    return <AnimalGridSkeleton rows={1} />
  }

  return (
    <Screen tab wide title={t('common.tabs.Animals')} actions={<SampleDataBadge />}>
      <SearchField
        query={filter.q}
        onSearch={search}
        filterCount={activeFields(filter).filter(field => field !== 'q').length}
        onOpenFilters={openFilters}
      />
      <AnimalGrid
        ref={list}
        data={animals}
        onPull={() => reload().catch(showFailure)}
        onEndReachedThreshold={3}
        onEndReached={() => void loadMore()}
        ListHeaderComponent={
          <ListHeader
            filter={filter}
            loading={query.isPending}
            total={total}
            syncedAt={syncedAt ?? null}
            urgent={urgent}
            onChange={saveSearch}
            onOpenFilters={openFilters}
          />
        }
        ListEmptyComponent={empty()}
        ListFooterComponent={footer()}
      />
      {filtering && (
        <FilterSheet filter={filter} onApply={saveSearch} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  )
}
