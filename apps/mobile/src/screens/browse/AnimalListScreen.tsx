import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SampleDataBadge } from '@/components/animal/SampleDataBadge'
import { FilterSheet } from '@/components/browse/sheet/FilterSheet'
import { AnimalList } from '@/components/browse/list/AnimalList'
import { ListHeader } from '@/components/browse/ListHeader'
import { NoResults } from '@/components/browse/NoResults'
import { SearchField } from '@/components/browse/SearchField'
import { Screen } from '@/components/ui/Screen'
import { activeFields } from '@/lib/browse/filter'
import { saveSearch, useSavedSearch } from '@/store/browse/saved-search'

const search = (q: string | undefined) => saveSearch({ q })

export function AnimalListScreen() {
  const { t } = useTranslation()
  const filter = useSavedSearch(saved => saved.filter)
  const [filtering, setFiltering] = useState(false)
  const openFilters = () => setFiltering(true)

  return (
    <Screen tab wide title={t('common.tabs.Animals')} actions={<SampleDataBadge />}>
      <SearchField
        query={filter.q}
        onSearch={search}
        filterCount={activeFields(filter).filter(field => field !== 'q').length}
        onOpenFilters={openFilters}
      />
      <AnimalList
        filter={filter}
        header={({ loading, total, urgent }) => (
          <ListHeader
            filter={filter}
            loading={loading}
            total={total}
            urgent={urgent}
            onChange={saveSearch}
            onOpenFilters={openFilters}
          />
        )}
        empty={<NoResults filter={filter} onChange={saveSearch} />}
      />
      {filtering && (
        <FilterSheet filter={filter} onApply={saveSearch} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  )
}
