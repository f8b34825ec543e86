import type { AnimalFilter } from '@adoption/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import { ScrollView, StyleSheet } from 'react-native'
import { Chip } from '@/components/ui/Chip'
import { TextButton } from '@/components/ui/TextButton'
import { useFilterChips } from '@/hooks/browse/use-filter-chips'
import { useTranslation } from '@/i18n'
import { cleared, withoutChoice, type Choice, type FilterChange } from '@/lib/browse/choices'
import { spacing, useLargeText } from '@/theme'
import { FilterChip } from './FilterChip'

const COMMON_KINDS = ['dog', 'cat'] as const

interface Props {
  readonly filter: AnimalFilter
  readonly onChange: FilterChange
  readonly onOpen: () => void
}

const isPlace = ({ field }: Choice) => field === 'region' || field === 'withinKm'

/** A chip for each condition, in one row that scrolls. While it is short it offers the next step. */
export function FilterChips({ filter, onChange, onOpen }: Props) {
  const { t } = useTranslation()
  const largeText = useLargeText()
  const chips = useFilterChips(filter).filter(chip => chip.field !== 'q')
  const isShort = chips.length <= 1 && chips.every(chip => isPlace(chip) || chip.field === 'kind')
  const { q, sort } = filter

  return (
    <ScrollView
      horizontal
      testID="filter-chips"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {chips.length <= 1 && !chips.some(isPlace) && (
        <FilterChip icon={MapPin} label={t('browse.allRegions')} onOpen={onOpen} />
      )}
      {chips.map((chip, index) => (
        <FilterChip
          key={chip.key}
          icon={index === 0 && isPlace(chip) ? MapPin : undefined}
          label={chip.label}
          onOpen={onOpen}
          onRemove={() => onChange(withoutChoice(filter, chip))}
        />
      ))}
      {isShort &&
        !largeText &&
        COMMON_KINDS.filter(kind => kind !== filter.kind).map(kind => (
          <Chip key={kind} label={t(`browse.only.${kind}`)} onPress={() => onChange({ kind })} />
        ))}
      {chips.length > 1 && (
        <TextButton
          color="text"
          label={t('browse.clearChips')}
          onPress={() => onChange({ ...cleared(filter), q, sort })}
          style={styles.clear}
        />
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  // It runs to the window's edges, where a cut chip shows that there are more.
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  clear: { paddingHorizontal: spacing.sm },
})
