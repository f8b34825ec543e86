import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles, radius, spacing } from '@/theme'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  readonly icon: LucideIcon
  readonly title: string
  readonly text?: string
  /** Buttons for what to do next. */
  readonly children?: ReactNode
}

/** What stands in place of content that is empty or could not load. */
export function Message({ icon, title, text, children }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.message}>
      <View style={styles.disc}>
        <Icon icon={icon} size={32} color="brandText" />
      </View>
      <Text variant="heading" level={2} style={styles.centred}>
        {title}
      </Text>
      {text !== undefined && (
        <Text color="textSecondary" style={styles.centred}>
          {text}
        </Text>
      )}
      <View style={styles.actions}>{children}</View>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  message: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.sm,
    width: '100%',
    maxWidth: 420,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxxl,
  },
  disc: {
    marginBottom: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.round,
    backgroundColor: colors.brandTint,
  },
  centred: { maxWidth: '100%', textAlign: 'center' },
  actions: { gap: spacing.sm, minWidth: 200, maxWidth: '100%', marginTop: spacing.md },
}))
