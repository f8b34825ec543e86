import type { ViewProps } from 'react-native'
import { turnPage, type Paging } from './paging'

/** VoiceOver and TalkBack page an adjustable element with a swipe up or down, and read its value. */
export const counterAccess = (paging: Paging, name: string, position: string): ViewProps => ({
  accessible: true,
  accessibilityRole: 'adjustable',
  accessibilityLabel: name,
  accessibilityValue: { text: position },
  accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
  onAccessibilityAction: ({ nativeEvent }) =>
    turnPage(paging, nativeEvent.actionName === 'increment' ? 1 : -1),
})
