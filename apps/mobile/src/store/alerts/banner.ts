import { AccessibilityInfo } from 'react-native'
import { create } from 'zustand'
import type { Push } from '@/lib/alerts/types'

/** The push that the open app is showing. */
export const useBanner = create<Push | null>(() => null)

export function showBanner(push: Push) {
  useBanner.setState(push, true)
  AccessibilityInfo.announceForAccessibility(`${push.title}. ${push.body}`)
}

export const hideBanner = () => useBanner.setState(null, true)
