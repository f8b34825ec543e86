import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** Has a phone's screen reader say the text. A browser's goes by `role="alert"` and `aria-live`. */
export function useAnnouncement(text: string | false | undefined) {
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text)
  }, [text])
}
