import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated'
import { tapHaptic } from '@/lib/platform/haptics'

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const SPRING = { duration: 180, dampingRatio: 0.7 }

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void
  readonly style?: StyleProp<ViewStyle>
  /** How far it shrinks under the finger. */
  readonly shrink?: number
}

/** Every control's press: a small spring and a haptic. Reanimated obeys Reduce Motion. */
export function Tappable({ onPress, style, shrink = 0.04, disabled, ...props }: TappableProps) {
  const pressure = useSharedValue(0)
  const pressed = useAnimatedStyle(() => ({
    transform: [{ scale: 1 - shrink * pressure.get() }],
    opacity: disabled ? 0.45 : 1 - 0.2 * pressure.get(),
  }))
  return (
    <AnimatedPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => pressure.set(withSpring(1, SPRING))}
      onPressOut={() => pressure.set(withSpring(0, SPRING))}
      onPress={() => {
        tapHaptic()
        onPress()
      }}
      style={[style, pressed]}
    />
  )
}
