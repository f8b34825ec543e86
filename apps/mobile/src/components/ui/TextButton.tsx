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
  readonly variant?: 'smallStrong' | 'captionStrong'
}

/** A minor action that lines up with the text around it. */
export function TextButton({
  label,
  icon,
  color = 'brandText',
  variant = 'smallStrong',
  style,
  ...props
}: Props) {
  return (
    <Tappable {...props} style={[styles.button, style]}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant={variant} color={color} style={styles.label}>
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
    minHeight: TOUCH_TARGET,
  },
  label: { flexShrink: 1 },
})
