import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator } from 'react-native'
import { makeStyles, radius, spacing, useColors } from '@/theme'
import { Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Text } from './Text'

const inks = {
  primary: 'onBrand',
  secondary: 'text',
  quiet: 'brandText',
  danger: 'danger',
} as const

interface Props extends TappableProps {
  readonly label: string
  readonly variant?: keyof typeof inks
  readonly icon?: LucideIcon
  /** Shows a spinner and ignores presses. */
  readonly busy?: boolean
}

export function Button({
  label,
  variant = 'primary',
  icon,
  busy,
  disabled,
  style,
  ...props
}: Props) {
  const styles = useStyles()
  const colors = useColors()
  const ink = inks[variant]
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], style]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && icon && <Icon icon={icon} color={ink} />}
      <Text variant="bodyStrong" color={ink} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  )
}

const useStyles = makeStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 48,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  primary: { backgroundColor: colors.brand },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
  quiet: {},
  danger: { borderWidth: 1, borderColor: colors.danger },
  label: { flexShrink: 1, textAlign: 'center' },
}))
