import { act } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { renderInApp } from '@/__tests__/support/render'
import { showToast } from '@/store/toast'
import { ToastHost } from '../ToastHost'

test('a screen reader says every toast, also one that repeats the last', async () => {
  await renderInApp(<ToastHost />)
  await act(() => showToast('Removed'))
  await act(() => showToast('Removed'))
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Removed'], ['Removed']])
})
