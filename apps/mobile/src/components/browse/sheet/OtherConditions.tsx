import Search from 'lucide-react-native/icons/search'
import { StyleSheet, View } from 'react-native'
import { useFilterChips } from '@/hooks/browse/use-filter-chips'
import { withoutChoice } from '@/lib/browse/choices'
import { spacing } from '@/theme'
import { FilterChip } from '../FilterChip'
import type { SectionProps } from './props'

interface Props extends SectionProps {
  readonly omit: readonly string[]
}

/** What a filter can bring that no section sets. It can only be removed. */
export function OtherConditions({ draft, omit, onChange }: Props) {
  const chips = useFilterChips(draft).filter(
    ({ field }) => (field === 'q' || field === 'foundFrom') && !omit.includes(field)
  )
  if (chips.length === 0) return null
  return (
    <View style={styles.chips}>
      {chips.map(chip => (
        <FilterChip
          key={chip.key}
          icon={chip.field === 'q' ? Search : undefined}
          label={chip.label}
          onRemove={() => onChange(withoutChoice(draft, chip))}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
