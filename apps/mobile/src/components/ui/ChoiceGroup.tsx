import Check from 'lucide-react-native/icons/check'
import { Pressable, View } from 'react-native'
import { tapHaptic } from '@/lib/haptics'
import { cardSurface, makeStyles, radius, spacing, TOUCH_TARGET } from '@/theme'
import { Icon } from './Icon'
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
  const styles = useStyles()
  return (
    <View style={styles.group}>
      {!hideLabel && <Text variant="bodyStrong">{label}</Text>}
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {choices.map(choice => {
          const chosen = choice.value === value
          return (
            <Pressable
              key={String(choice.value)}
              role="radio"
              aria-checked={chosen}
              onPress={() => {
                tapHaptic()
                onChange(choice.value)
              }}
              style={({ pressed }) => [
                styles.chip,
                pressed && styles.pressed,
                chosen && styles.chosen,
              ]}
            >
              {chosen && <Icon icon={Check} size={16} color="onBrand" />}
              <Text variant="smallStrong" color={chosen ? 'onBrand' : 'text'} style={styles.label}>
                {choice.label}
              </Text>
            </Pressable>
          )
        })}
      </View>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  group: { gap: spacing.sm },
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.chip,
  },
  pressed: { backgroundColor: colors.brandTint },
  chosen: { paddingLeft: spacing.md, borderColor: colors.brand, backgroundColor: colors.brand },
  label: { flexShrink: 1 },
}))
