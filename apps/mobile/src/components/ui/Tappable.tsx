import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import { tapHaptic } from '@/lib/platform/haptics'
import { MovingPressable, usePress } from './motion'

export interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly onPress: () => void
  readonly style?: StyleProp<ViewStyle>
  /** How far it shrinks under the finger. */
  readonly shrink?: number
}

/** Every control's press: a small spring and a haptic. */
export function Tappable({ onPress, style, shrink = 0.04, disabled, ...props }: TappableProps) {
  const [pressed, press] = usePress(shrink, Boolean(disabled))
  return (
    <MovingPressable
      role="button"
      {...props}
      disabled={disabled}
      onPressIn={() => press(1)}
      onPressOut={() => press(0)}
      onPress={() => {
        tapHaptic()
        onPress()
      }}
      style={[style, pressed]}
    />
  )
}
