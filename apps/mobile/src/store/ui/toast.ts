import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'
import { describeFailure } from '@/i18n'

interface Toast {
  message: string
  action?: { label: string; onPress: () => void }
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }))

/** That of the screen in front, which a toast keeps clear of. */
export const useFooterHeight = create(() => 0)

/** A short message at the foot of the screen. It replaces the one before. */
export function showToast(message: string, action?: Toast['action']) {
  useToast.setState({ toast: { message, action } })
  // Not in the host, of which the photo viewer mounts a second.
  AccessibilityInfo.announceForAccessibility(message)
}

export const showFailure = (error: unknown) => showToast(describeFailure(error))

export const hideToast = () => useToast.setState({ toast: null })
