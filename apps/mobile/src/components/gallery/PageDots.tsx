import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { makeStyles, radius, spacing } from '@/theme'
import type { Paging } from './paging'

const DOT = 6
const ACTIVE_DOT = 18

function Dot({ active }: { readonly active: boolean }) {
  const styles = useStyles()
  const state = useAnimatedStyle(() => ({
    width: withTiming(active ? ACTIVE_DOT : DOT),
    opacity: withTiming(active ? 1 : 0.6),
  }))
  return <Animated.View style={[styles.dot, state]} />
}

export function PageDots({ index, count }: Pick<Paging, 'index' | 'count'>) {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.dots}>
      {Array.from({ length: count }, (_, page) => (
        <Dot key={page} active={page === index} />
      ))}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  dots: {
    position: 'absolute',
    bottom: spacing.lg,
    alignSelf: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.round,
    backgroundColor: colors.scrim,
    pointerEvents: 'none',
  },
  dot: { height: DOT, borderRadius: radius.round, backgroundColor: colors.onScrim },
}))
