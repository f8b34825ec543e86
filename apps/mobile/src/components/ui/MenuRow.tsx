import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { ActivityIndicator, StyleSheet } from 'react-native'
import { spacing, useColors } from '@/theme'
import { Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Text } from './Text'

interface Props extends TappableProps {
  readonly icon: LucideIcon
  readonly label: string
  /** Shows a spinner and ignores presses. */
  readonly busy?: boolean
}

/** A line of a card that leads somewhere. */
export function MenuRow({ icon, label, busy, disabled, ...props }: Props) {
  const { textSecondary } = useColors()
  return (
    <Tappable
      {...props}
      aria-busy={busy}
      disabled={disabled || busy}
      shrink={0.01}
      style={styles.row}
    >
      <Icon icon={icon} color="brandText" />
      <Text style={styles.label}>{label}</Text>
      {busy ? (
        <ActivityIndicator aria-hidden color={textSecondary} />
      ) : (
        <Icon icon={ChevronRight} color="textSecondary" />
      )}
    </Tappable>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  label: { flex: 1 },
})
