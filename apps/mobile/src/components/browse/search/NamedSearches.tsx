import { useQuery } from '@tanstack/react-query'
import Bookmark from 'lucide-react-native/icons/bookmark'
import X from 'lucide-react-native/icons/x'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { IconButton } from '@/components/ui/IconButton'
import { OptionRow } from '@/components/ui/OptionRow'
import { useCountQuery } from '@/hooks/browse/use-counts'
import { useTranslation } from '@/i18n'
import { dropSearch, useNamedSearches, type NamedSearch } from '@/store/browse/named-searches'
import { replaceSearch } from '@/store/browse/saved-search'
import { DropdownGroup } from './Dropdown'
import type { PanelProps } from './props'

type Props = Pick<PanelProps, 'onDone'>

export function NamedSearches({ onDone }: Props) {
  const { t } = useTranslation()
  const { searches } = useNamedSearches()
  return (
    <DropdownGroup title={t('browse.named.title')}>
      {searches.map(search => (
        <Row key={search.name} search={search} onDone={onDone} />
      ))}
    </DropdownGroup>
  )
}

function Row({ search, onDone }: Props & { readonly search: NamedSearch }) {
  const { t } = useTranslation()
  const { name, filter, seenUntil } = search
  const countQuery = useCountQuery()
  const count = useQuery(countQuery(filter, seenUntil)).data?.newSince ?? 0
  const news = t('browse.named.new', { count })

  return (
    <View style={styles.row}>
      <View style={styles.opener}>
        <OptionRow
          icon={Bookmark}
          label={name}
          mark={
            count > 0
              ? { spoken: news, shown: <Badge label={news} fill="brand" ink="onBrand" /> }
              : undefined
          }
          onPress={() => {
            replaceSearch(filter)
            onDone(filter.q)
          }}
        />
      </View>
      <IconButton
        icon={X}
        color="textSecondary"
        label={t('browse.named.remove', { name })}
        onPress={() => dropSearch(search)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  opener: { flex: 1 },
})
