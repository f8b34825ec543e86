import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { Chip } from './Chip'
import { Section } from './Section'

export interface ChipGroupProps<Value> {
  readonly label: string
  /** Where a heading above the group already says what it is. */
  readonly hideLabel?: boolean
  readonly hint?: string
  readonly choices: readonly { value: Value; label: string; count?: number }[]
  readonly chosen: readonly Value[]
  readonly onPress: (value: Value) => void
  /** Whether only one can be chosen. */
  readonly single?: boolean
  /** Lays them out in two columns, where by default they wrap. */
  readonly tiles?: boolean
}

export function ChipGroup<Value>({
  label,
  chosen,
  single,
  tiles,
  ...props
}: ChipGroupProps<Value>) {
  return (
    <Section title={props.hideLabel ? undefined : label} hint={props.hint}>
      <View
        role={single ? 'radiogroup' : 'group'}
        aria-label={label}
        style={[styles.group, tiles ? styles.tiles : styles.chips]}
      >
        {props.choices.map(({ value, ...choice }) => (
          <Chip
            key={String(value)}
            {...choice}
            role={single ? 'radio' : 'checkbox'}
            tile={tiles}
            chosen={chosen.includes(value)}
            onPress={() => props.onPress(value)}
          />
        ))}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  chips: { columnGap: spacing.sm },
  tiles: { justifyContent: 'space-between' },
})
