import type { LucideIcon } from 'lucide-react-native'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { spacing, type ColorName } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props extends ViewProps {
  readonly icon: LucideIcon
  readonly text: string
  readonly color?: ColorName
  readonly variant?: 'small' | 'smallStrong' | 'caption'
}

/** A short line of text after a small icon. */
export function Note({ icon, text, color, variant = 'small', style, ...props }: Props) {
  return (
    <View {...props} style={[styles.note, style]}>
      <Icon icon={icon} size={16} color={color} />
      <Text variant={variant} color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
})
