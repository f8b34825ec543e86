import HeartOff from 'lucide-react-native/icons/heart-off'
import { useLayoutEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { Icon } from '@/components/ui/Icon'
import { makeStyles, radius, spacing } from '@/theme'

/** The share of its width that a card must travel, counting where its speed would carry it. */
const FAR_ENOUGH = 0.4
const CARRY_SECONDS = 0.1
const SLOP = 12

interface Props {
  /** The list recycles its rows, and a new item must not inherit the last one's swipe. */
  readonly itemKey: string
  readonly onRemove: () => void
  readonly children: ReactNode
}

export function SwipeToRemove({ itemKey, onRemove, children }: Props) {
  const styles = useStyles()
  const width = useSharedValue(0)
  const offset = useSharedValue(0)
  const dragging = useSharedValue(false)

  useLayoutEffect(() => {
    dragging.set(false)
    offset.set(0)
  }, [itemKey, dragging, offset])

  const pan = usePanGesture({
    activeOffsetX: [-SLOP, SLOP],
    failOffsetY: [-SLOP, SLOP],
    onActivate: () => dragging.set(true),
    onUpdate({ translationX }) {
      if (dragging.get()) offset.set(translationX)
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      const reach = translationX + velocityX * CARRY_SECONDS
      if (canceled || !dragging.get() || Math.abs(reach) < width.get() * FAR_ENOUGH) {
        return offset.set(withSpring(0, { duration: 250, dampingRatio: 0.9 }))
      }
      offset.set(
        withTiming(Math.sign(reach) * width.get(), { duration: 140 }, finished => {
          if (finished) scheduleOnRN(onRemove)
        })
      )
    },
  })
  const sliding = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }))
  const revealed = useAnimatedStyle(() => ({
    opacity: offset.get() === 0 ? 0 : 1,
    alignItems: offset.get() < 0 ? 'flex-end' : 'flex-start',
  }))

  return (
    <View style={styles.fill} onLayout={event => width.set(event.nativeEvent.layout.width)}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.behind, revealed]}>
        <Icon icon={HeartOff} size={28} color="brandText" />
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.fill, sliding]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  fill: { flexGrow: 1 },
  behind: {
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
}))
