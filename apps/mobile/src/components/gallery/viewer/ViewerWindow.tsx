import { StyleSheet, View } from 'react-native'
import { PushBanner } from '@/components/alerts/PushBanner'
import { ToastHost } from '@/components/ui/ToastHost'
import type { ViewerWindowProps } from './window-props'

export function ViewerWindow({ onClose, children }: ViewerWindowProps) {
  return (
    <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
      {children}
      {/* iOS presents the viewer above the app's own toast and banner. */}
      <ToastHost />
      <PushBanner />
    </View>
  )
}
