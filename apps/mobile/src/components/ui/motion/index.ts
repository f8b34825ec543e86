// What moves on the first screen. Reanimated runs it on the UI thread, and obeys Reduce Motion.
import { Pressable } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { BEAT, FOLD_MS, PRESS_MS, pressedLook } from './looks'

export { GestureHandlerRootView as GestureRoot } from 'react-native-gesture-handler'

export const MovingView = Animated.View
export const MovingPressable = Animated.createAnimatedComponent(Pressable)

export function usePress(shrink: number, disabled: boolean) {
  const pressure = useSharedValue(0)
  const style = useAnimatedStyle(() => pressedLook(pressure.get(), shrink, disabled))
  const press = (to: number) =>
    pressure.set(withSpring(to, { duration: PRESS_MS, dampingRatio: 0.7 }))
  return [style, press] as const
}

export function useFold(folded: boolean) {
  const distance = useSharedValue(0)
  const style = useAnimatedStyle(() => ({
    marginTop: withTiming(folded ? -distance.get() : 0, { duration: FOLD_MS }),
  }))
  return [style, (to: number) => distance.set(to)] as const
}

export function useBeat() {
  const scale = useSharedValue(1)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  const beat = () =>
    scale.set(
      withSequence(
        withTiming(BEAT.scale, { duration: BEAT.swellMs }),
        withSpring(1, { duration: BEAT.settleMs, dampingRatio: 0.5 })
      )
    )
  return [style, beat] as const
}
