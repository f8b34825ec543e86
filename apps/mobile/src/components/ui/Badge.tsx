import type { LucideIcon } from 'lucide-react-native'
import { memo } from 'react'
import { StyleSheet, View, type ViewProps } from 'react-native'
import { radius, spacing, useColors, type ColorName } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props extends ViewProps {
  readonly label: string
  readonly icon?: LucideIcon
  readonly fill?: ColorName
  readonly ink?: ColorName
  readonly large?: boolean
}

export const Badge = memo(function Badge({
  label,
  icon,
  fill = 'muted',
  ink = 'text',
  large,
  style,
  ...props
}: Props) {
  const colors = useColors()
  return (
    <View
      {...props}
      style={[
        styles.badge,
        large && styles.large,
        { backgroundColor: colors[fill], borderColor: colors[fill === 'card' ? 'border' : fill] },
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={large ? 16 : 14} color={ink} />}
      <Text variant={large ? 'smallStrong' : 'captionStrong'} color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  )
})

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.chip,
    borderWidth: 1,
  },
  large: { paddingHorizontal: spacing.md, paddingVertical: 5 },
  label: { flexShrink: 1 },
})
