import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AlertBell } from '@/components/alerts/AlertBell'
import { LostPetButton } from '@/components/browse/lost/LostPetButton'
import { KeepSearch } from '@/components/browse/search/KeepSearch'
import { SearchBox } from '@/components/browse/search/SearchBox'
import { SearchResults } from '@/components/browse/SearchResults'
import { ApplySheet } from '@/components/browse/sheet'
import { Screen } from '@/components/ui/Screen'
import { useScrolledAway } from '@/hooks/browse/use-scrolled-away'
import { useTranslation } from '@/i18n'
import { followShortcut, saveSearch, useSavedSearch } from '@/store/browse/saved-search'

export function AnimalListScreen() {
  const { t } = useTranslation()
  const filter = useSavedSearch(saved => saved.filter)
  const [scrolledAway, onScroll] = useScrolledAway()
  const [filtering, setFiltering] = useState(false)
  const openFilters = () => setFiltering(true)

  const actions = (
    <View style={styles.actions}>
      <LostPetButton />
      <KeepSearch filter={filter} />
      <AlertBell filter={filter} />
    </View>
  )

  return (
    <Screen tab wide title={t('common.tabs.Animals')} actions={actions} folded={scrolledAway}>
      <SearchBox filter={filter} onOpenFilters={openFilters}>
        <SearchResults
          filter={filter}
          onChange={saveSearch}
          onShortcut={followShortcut}
          onOpenFilters={openFilters}
          onScroll={onScroll}
        />
      </SearchBox>
      {filtering && (
        <ApplySheet filter={filter} onApply={saveSearch} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexShrink: 1, alignItems: 'center' },
})
