import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { cardSurface, makeStyles, spacing } from '@/theme'
import { Text } from './Text'

interface Props {
  readonly title?: string
  readonly style?: StyleProp<ViewStyle>
  readonly children: ReactNode
}

export function Card({ title, style, children }: Props) {
  const styles = useStyles()
  return (
    <View style={[styles.card, style]}>
      {title !== undefined && (
        <Text variant="heading" level={2}>
          {title}
        </Text>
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
}))
