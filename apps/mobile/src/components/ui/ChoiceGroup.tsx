import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme'
import { Chip } from './Chip'
import { Text } from './Text'

interface Props<Value> {
  readonly label: string
  readonly choices: readonly { value: Value; label: string }[]
  readonly value: Value
  readonly onChange: (value: Value) => void
  /** Where a heading above the group already says what it is. */
  readonly hideLabel?: boolean
}

/** One choice among a few, as chips that wrap. */
export function ChoiceGroup<Value>({ label, choices, value, onChange, hideLabel }: Props<Value>) {
  return (
    <View style={styles.group}>
      {!hideLabel && <Text variant="bodyStrong">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => (
          <Chip
            key={String(choice.value)}
            role="radio"
            aria-checked={choice.value === value}
            chosen={choice.value === value}
            label={choice.label}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
})
