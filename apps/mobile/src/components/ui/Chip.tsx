import Check from 'lucide-react-native/icons/check'
import { Pressable, type PressableProps } from 'react-native'
import { tapHaptic } from '@/lib/platform/haptics'
import { cardSurface, makeStyles, radius, spacing, TOUCH_TARGET } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props extends Pick<PressableProps, 'role' | 'aria-checked'> {
  readonly label: string
  readonly chosen?: boolean
  readonly onPress: () => void
}

/** It has no spring, since a sheet draws dozens at once. */
export function Chip({ label, chosen, onPress, ...props }: Props) {
  const styles = useStyles()
  return (
    <Pressable
      role="button"
      {...props}
      onPress={() => {
        tapHaptic()
        onPress()
      }}
      style={({ pressed }) => [styles.chip, chosen && styles.chosen, pressed && styles.pressed]}
    >
      {chosen && <Icon icon={Check} size={16} color="brandText" />}
      <Text variant="smallStrong" color={chosen ? 'brandText' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Pressable>
  )
}

const useStyles = makeStyles(colors => ({
  chip: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  chosen: {
    paddingLeft: spacing.md,
    borderColor: colors.brandText,
    backgroundColor: colors.brandTint,
  },
  pressed: { backgroundColor: colors.muted },
  label: { flexShrink: 1 },
}))
