import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet } from 'react-native'
import { spacing, TOUCH_TARGET, type ColorName } from '@/theme'
import { Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'
import { Text } from './Text'

interface Props extends TappableProps {
  readonly label: string
  readonly icon?: LucideIcon
  readonly color?: ColorName
}

/** A minor action that lines up with the text around it. */
export function TextButton({ label, icon, color = 'brandText', style, ...props }: Props) {
  return (
    <Tappable {...props} style={[styles.button, style]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="smallStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </Tappable>
  )
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    maxWidth: '100%',
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
  },
  label: { flexShrink: 1 },
})
