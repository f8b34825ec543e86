import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { cardSurface, makeStyles, spacing } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  readonly title?: string
  /** Goes before the title. */
  readonly icon?: LucideIcon
  readonly style?: StyleProp<ViewStyle>
  readonly children: ReactNode
}

export function Card({ title, icon, style, children }: Props) {
  const styles = useStyles()
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <View style={styles.heading}>
          {icon && <Icon icon={icon} color="brandText" />}
          <Text variant="heading" level={2} style={styles.title}>
            {title}
          </Text>
        </View>
      )}
      {children}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  card: {
    ...cardSurface(colors),
    gap: spacing.md,
    padding: spacing.lg,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
}))
