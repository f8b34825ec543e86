import { fromQueryString, type AnimalFilter } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import Search from 'lucide-react-native/icons/search'
import { useReducer, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { AlertBell } from '@/components/alerts/AlertBell'
import { FilterChip } from '@/components/browse/FilterChip'
import { KeepSearch } from '@/components/browse/search/KeepSearch'
import { SearchResults } from '@/components/browse/SearchResults'
import { ApplySheet } from '@/components/browse/sheet'
import { Redirect } from '@/components/sharing/Redirect'
import { Screen } from '@/components/ui/Screen'
import { useCountQuery } from '@/hooks/browse/use-counts'
import { useTranslation } from '@/i18n'
import { leavingHome } from '@/lib/browse/choices'
import type { ScreenProps } from '@/lib/navigation/routes'
import { isBadLink } from '@/lib/sharing/bad-link'
import { queryOf } from '@/lib/sharing/paths'
import { spacing } from '@/theme'

export function SharedSearchScreen({ route }: ScreenProps<'SharedSearch'>) {
  const query = queryOf(route.params)
  const shared = fromQueryString(query)
  return shared ? <SharedSearch key={query} shared={shared} /> : <Redirect to="NotFound" />
}

function withChange(old: AnimalFilter, change: Partial<AnimalFilter>) {
  const filter = { ...old, ...change }
  return filter.near ? filter : { ...filter, ...leavingHome(filter) }
}

/** The reader may change it here, which leaves their own saved search alone. */
function SharedSearch({ shared }: { readonly shared: AnimalFilter }) {
  const { t } = useTranslation()
  const [filter, change] = useReducer(withChange, shared)
  const [filtering, setFiltering] = useState(false)
  const countQuery = useCountQuery()
  const { error } = useQuery(countQuery(shared))
  if (isBadLink(error)) return <Redirect to="NotFound" />

  const actions = (
    <>
      <KeepSearch filter={filter} />
      <AlertBell filter={filter} />
    </>
  )

  return (
    <Screen wide title={t('sharing.search.title')} actions={actions}>
      {filter.q ? (
        <View style={styles.words}>
          <FilterChip icon={Search} label={filter.q} onRemove={() => change({ q: undefined })} />
        </View>
      ) : null}
      <SearchResults filter={filter} onChange={change} onOpenFilters={() => setFiltering(true)} />
      {filtering && (
        <ApplySheet filter={filter} onApply={change} onClose={() => setFiltering(false)} />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
})
