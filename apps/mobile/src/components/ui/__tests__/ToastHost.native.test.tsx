import { act } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'
import { renderInApp } from '@/__tests__/support/render'
import { ViewerWindow } from '@/components/gallery/viewer/ViewerWindow'
import { showToast } from '@/store/ui/toast'
import { ToastHost } from '../ToastHost'

test('a screen reader says every toast once, also a repeated one, and with the viewer open', async () => {
  await renderInApp(
    <>
      <ToastHost />
      <ViewerWindow />
    </>
  )
  await act(() => showToast('Removed'))
  await act(() => showToast('Removed'))
  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Removed'], ['Removed']])
})
