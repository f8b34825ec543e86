import type { AnimalFilter, AnimalPage } from '@adoption/shared'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { StaleNotice } from '@/components/animals/StaleNotice'
import { UrgentLine } from '@/components/notice/UrgentLine'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { spacing } from '@/theme'
import { ActiveFilters } from './ActiveFilters'

interface Props {
  readonly filter: AnimalFilter
  readonly total: number | undefined
  readonly syncedAt: string | null
  readonly urgent: AnimalPage['urgent'] | undefined
  readonly onChange: (change: Partial<AnimalFilter>) => void
  readonly onOpenFilters: () => void
}

export function ListHeader({ filter, total, syncedAt, urgent, onChange, onOpenFilters }: Props) {
  const { t } = useTranslation()
  const sort = t(`browse.sort.${filter.sort}`)
  return (
    <View style={styles.header}>
      <StaleNotice syncedAt={syncedAt} />
      <ActiveFilters filter={filter} onChange={onChange} onOpen={onOpenFilters} />
      <View style={styles.summary}>
        <Text variant="bodyStrong" aria-live="polite">
          {total !== undefined && t('browse.total', { count: total })}
        </Text>
        <TextButton
          icon={ArrowDownUp}
          color="text"
          label={sort}
          aria-label={t('browse.sortBy', { sort })}
          onPress={() => onChange({ sort: filter.sort === 'newest' ? 'endingSoon' : 'newest' })}
        />
      </View>
      {urgent && filter.stage === 'inCare' && (
        <View style={styles.urgent}>
          <UrgentLine counts={urgent} onChoose={onChange} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // Both rows are as tall as a thumb, which would otherwise read as a gap.
  urgent: { marginTop: -spacing.sm, marginBottom: -spacing.sm },
})
