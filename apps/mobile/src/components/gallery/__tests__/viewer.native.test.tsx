import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'
import { BackHandler, Platform } from 'react-native'
import { State } from 'react-native-gesture-handler'
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils'
import { create } from 'zustand'
import { renderInApp } from '@/__tests__/support/render'
import { TapGuard } from '@/components/ui/TapGuard'
import { PhotoViewerScreen } from '@/screens/gallery/PhotoViewerScreen'
import { PhotoCarousel } from '../PhotoCarousel'
import { image, photoSet, requested, setPage, spokenPosition } from './support'

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }))

const Stack = createNativeStackNavigator()
const usePhotos = create(() => null)
const Detail = () => <PhotoCarousel photos={usePhotos()} />
const leave = (...numbers) =>
  act(() => usePhotos.setState({ imageUrls: numbers.map(number => `/photos/bori/${number}`) }))

const backHandlers = jest.spyOn(BackHandler, 'addEventListener')
const press = name => fireEvent.press(screen.getByRole('button', { name }))
const expectClosed = () =>
  waitFor(() =>
    expect(screen.queryByTestId('viewer-backdrop', { includeHiddenElements: true })).toBeNull()
  )

function pressBack() {
  const [, goBack] = backHandlers.mock.calls.findLast(([name]) => name === 'hardwareBackPress')
  return act(() => goBack())
}

const drag = (x, y) =>
  act(() =>
    fireGestureHandler(getByGestureTestId('viewer-drag'), [
      { state: State.BEGAN, x: 0, y: 0 },
      { state: State.ACTIVE, x, y },
      { x, y, translationX: x, translationY: y, velocityX: 0, velocityY: 0 },
    ])
  )

beforeEach(async () => {
  jest.clearAllMocks()
  usePhotos.setState(photoSet('bori', 3))
  await renderInApp(
    <TapGuard>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Detail" component={Detail} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Navigator>
    </TapGuard>
  )
  await press('Photo 2 of 3')
})
afterEach(() => jest.useRealTimers())

test('it opens at the tapped photo, and asks for the full size once the smaller one shows', async () => {
  expect(spokenPosition()).toBe('Photo 2 of 3')
  expect(requested().join()).not.toContain('w=1600')
  const [shown] = screen.getByTestId('viewer-page-2').queryAll(({ props }) => props.source)
  await fireEvent(shown, 'load', { nativeEvent: { source: { width: 720, height: 540 } } })
  expect(image('bori/2?w=1600')).toHaveProp('allowDownscaling', false)
})

test("a swipe pages, and Android's Back leaves the carousel there", async () => {
  await drag(-200, 10)
  await waitFor(() => expect(spokenPosition()).toBe('Photo 3 of 3'))
  await pressBack()
  await expectClosed()
  expect(spokenPosition()).toBe('Photo 3 of 3')
  expect(setPage.mock.lastCall[1]).toBe(2)
})

test('Close is at once, and for a moment the spot under the finger takes no second tap', async () => {
  jest.useFakeTimers()
  const close = screen.getByRole('button', { name: 'Close' })
  const nativeEvent = { pageX: 30, pageY: 70 }
  await fireEvent(close, 'startShouldSetResponderCapture', { nativeEvent })
  await fireEvent.press(close)
  expect(screen.queryByTestId('viewer-backdrop', { includeHiddenElements: true })).toBeNull()
  expect(screen.getByTestId('tap-guard')).toHaveStyle({ left: 30, top: 70 })
  await act(() => jest.advanceTimersByTime(300))
  expect(screen.queryByTestId('tap-guard')).toBeNull()
  expect(spokenPosition()).toBe('Photo 2 of 3')
})

test('it stays on its photo while others come and go, and closes with the last', async () => {
  await leave(2, 3, 4, 5)
  expect(spokenPosition()).toBe('Photo 1 of 4')
  await drag(-200, 10)
  await waitFor(() => expect(spokenPosition()).toBe('Photo 2 of 4'))
  await leave(2)
  expect(spokenPosition()).toBe('Photo 1 of 1')
  await leave()
  await expectClosed()
  expect(screen.getByText('No photo yet')).toBeOnTheScreen()
})

test('on iOS alone, the screen behind it sets the status bar, until it closes', async () => {
  function expectStatusBar(...onIos) {
    const [{ props }] = screen.container.queryAll(({ type }) => type === 'RNSScreen')
    const expected = Platform.OS === 'ios' ? onIos : [undefined, undefined]
    expect([props.statusBarStyle, props.statusBarHidden]).toEqual(expected)
  }
  expectStatusBar('light', false)
  await act(() => fireGestureHandler(getByGestureTestId('viewer-tap')))
  await waitFor(() => expectStatusBar('light', true))
  await pressBack()
  await expectClosed()
  expectStatusBar('auto', false)
})

test('a swipe down closes it', async () => {
  await drag(10, 300)
  await expectClosed()
})

test('a thumbnail and a screen reader page too', async () => {
  await press('Photo 1 of 3')
  await waitFor(() => expect(spokenPosition()).toBe('Photo 1 of 3'))
  expect(screen.getByRole('button', { selected: true })).toHaveAccessibleName('Photo 1 of 3')
  const nativeEvent = { actionName: 'increment' }
  await fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', { nativeEvent })
  await waitFor(() => expect(spokenPosition()).toBe('Photo 2 of 3'))
})

test('a missing thumbnail leaves its photo showing', async () => {
  await fireEvent(image('bori/2?w=180'), 'error', { nativeEvent: { error: 'Offline' } })
  expect(requested()).not.toContain('bori/2?w=180')
  expect(screen.queryByText('Retry')).toBeNull()
})

test('Share hands the sheet a local copy, and says so when there is none', async () => {
  const download = jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error('Offline'))
  await press('Share photo')
  expect(await screen.findByText('Could not share this photo')).toBeOnTheScreen()
  expect(shareAsync).not.toHaveBeenCalled()

  download.mockResolvedValueOnce()
  await press('Share photo')
  const [address, copy] = download.mock.lastCall
  expect(address).toBe('http://localhost:3000/photos/bori/2?w=1600')
  expect(shareAsync).toHaveBeenCalledWith(
    copy.uri,
    expect.objectContaining({ mimeType: 'image/webp' })
  )
})

test('Share takes the photo that shows in place of a dead replacement', async () => {
  await act(() => usePhotos.setState({ formerImageUrls: [null, '/photos/bori/old', null] }))
  const download = jest.spyOn(File, 'downloadFileAsync')
  download.mockRejectedValueOnce(new Error('502')).mockResolvedValueOnce()
  await press('Share photo')
  await waitFor(() => expect(shareAsync).toHaveBeenCalled())
  expect(download.mock.lastCall[0]).toContain('/photos/bori/old')
})
