import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
} from 'expo-haptics'
import { Platform } from 'react-native'

const tick = Platform.select({
  // An impact would run the motor for 50 ms, whatever the user has set for touch feedback.
  android: () => performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
  default: () => impactAsync(ImpactFeedbackStyle.Light),
})

export function tapHaptic() {
  // A device without a vibration motor rejects, and the press works all the same.
  tick().catch(() => {})
}
