import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics'

export function tapHaptic() {
  // A device without a vibration motor rejects, and the press works all the same.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => {})
}
