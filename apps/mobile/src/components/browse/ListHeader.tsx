import type { AnimalFilter, Reading } from '@adoption/shared'
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up'
import { StyleSheet, View } from 'react-native'
import { SampleDataBadge } from '@/components/animal/SampleDataBadge'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import type { FilterChange } from '@/lib/browse/choices'
import { spacing } from '@/theme'
import { FilterChips } from './FilterChips'
import { Total } from './Total'

interface Props {
  readonly filter: AnimalFilter
  readonly total: number | undefined
  readonly reading: Reading | null | undefined
  readonly onChange: FilterChange
  readonly onOpenFilters: () => void
  readonly onOpenSort: () => void
}

export function ListHeader({ filter, total, reading, onChange, onOpenFilters, onOpenSort }: Props) {
  const { t } = useTranslation()
  const sort = t(`browse.sort.${filter.sort}`)
  return (
    <View style={styles.header}>
      <FilterChips filter={filter} onChange={onChange} onOpen={onOpenFilters} />
      {reading?.corrections.map((correction, index) => (
        <Text key={index} variant="small" color="textSecondary" style={styles.correction}>
          {t('browse.corrected', correction)}
        </Text>
      ))}
      <View style={styles.summary}>
        <Total total={total} />
        <SampleDataBadge />
        <TextButton
          icon={ArrowDownUp}
          color="text"
          label={sort}
          aria-label={t('browse.sortBy', { sort })}
          onPress={onOpenSort}
          style={styles.sort}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  // The last row is as tall as a thumb, which would otherwise read as a gap.
  header: { marginBottom: -spacing.xs, paddingHorizontal: spacing.sm },
  correction: { marginTop: spacing.sm },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  sort: { alignSelf: 'center', marginLeft: 'auto' },
})
