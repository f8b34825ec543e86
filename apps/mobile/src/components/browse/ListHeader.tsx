import type { AnimalFilter, AnimalPage } from '@adoption/shared'
import { useIsFocused } from '@react-navigation/native'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { UrgentShortcuts } from './UrgentShortcuts'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useAnnouncement } from '@/hooks/ui/use-announcement'
import { spacing } from '@/theme'
import { FilterChips } from './FilterChips'

interface Props {
  readonly filter: AnimalFilter
  readonly loading: boolean
  readonly total: number | undefined
  readonly urgent: AnimalPage['urgent'] | undefined
  readonly onChange: (change: Partial<AnimalFilter>) => void
  readonly onOpenFilters: () => void
}

export function ListHeader({ filter, loading, total, urgent, onChange, onOpenFilters }: Props) {
  const { t } = useTranslation()
  const sort = t(`browse.sort.${filter.sort}`)
  return (
    <View style={styles.header}>
      <FilterChips filter={filter} onChange={onChange} onOpen={onOpenFilters} />
      {(urgent || loading) && filter.stage === 'inCare' && (
        <UrgentShortcuts counts={urgent} onChoose={onChange} />
      )}
      <View style={styles.summary}>
        <Total total={total} />
        <TextButton
          icon={ArrowDownUp}
          color="text"
          label={sort}
          aria-label={t('browse.sortBy', { sort })}
          onPress={() => onChange({ sort: filter.sort === 'newest' ? 'endingSoon' : 'newest' })}
          style={styles.sort}
        />
      </View>
    </View>
  )
}

function Total({ total }: Pick<Props, 'total'>) {
  const { t } = useTranslation()
  const text = total !== undefined && t('browse.total', { count: total })
  // Silent behind another screen, and on coming back to the same total.
  const [spoken, setSpoken] = useState<typeof text>(false)
  if (useIsFocused() && spoken !== text) setSpoken(text)
  useAnnouncement(spoken)
  return (
    <Text variant="bodyStrong" aria-live="polite">
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  // The last row is as tall as a thumb, which would otherwise read as a gap.
  header: { marginBottom: -spacing.sm, paddingHorizontal: spacing.sm },
  sort: { alignSelf: 'center' },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
})
