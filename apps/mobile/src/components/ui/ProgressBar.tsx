import { View, type ViewProps } from 'react-native'
import { makeStyles, radius, spacing } from '@/theme'

interface Props extends Omit<ViewProps, 'style'> {
  /** From 0 to 1. */
  readonly share: number
}

export function ProgressBar({ share, ...props }: Props) {
  const styles = useStyles()
  return (
    <View {...props} style={styles.track}>
      <View style={[styles.done, { width: `${100 * share}%` }]} />
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  track: { height: spacing.sm, borderRadius: radius.round, backgroundColor: colors.border },
  done: { height: '100%', borderRadius: radius.round, backgroundColor: colors.brand },
}))
