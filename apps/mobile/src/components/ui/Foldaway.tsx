import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { spacing } from '@/theme'

/** What it leaves above what follows. */
const MARGIN = spacing.sm

interface Props {
  readonly folded: boolean
  readonly children: ReactNode
}

/** Slides up out of sight, and gives its room to what follows. */
export function Foldaway({ folded, children }: Props) {
  const height = useSharedValue(0)
  const sliding = useAnimatedStyle(() => ({
    marginTop: withTiming(folded ? MARGIN - height.get() : 0, { duration: 160 }),
  }))
  return (
    <View style={styles.window}>
      <Animated.View
        onLayout={event => height.set(event.nativeEvent.layout.height)}
        style={sliding}
      >
        {children}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({ window: { overflow: 'hidden' } })
