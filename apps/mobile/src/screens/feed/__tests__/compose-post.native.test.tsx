import '@/__tests__/support/native-form-data'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import axios from 'axios'
import { randomUUID } from 'expo-crypto'
import { ImageManipulator } from 'expo-image-manipulator'
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker'
import { AppState } from 'react-native'
import { MINA } from '@/__tests__/support/account-server'
import { renderInApp } from '@/__tests__/support/render'
import { navigationRef } from '@/lib/navigation/ref'
import { useSession } from '@/store/account/session'
import { ComposePostScreen } from '../ComposePostScreen'

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn(() => 'chosen-id') }))
jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}))
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg', WEBP: 'webp' },
  ImageManipulator: {
    manipulate: jest.fn(uri => ({
      release() {},
      renderAsync: async () => ({
        release() {},
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
      }),
    })),
  },
}))

const Stack = createNativeStackNavigator()
const Tabs = () => null
const press = async name => fireEvent.press(await screen.findByRole('button', { name }))
const picked = (...names) => ({ assets: names.map(name => ({ uri: `file:///${name}.heic` })) })

const openCompose = () =>
  renderInApp(
    <Stack.Navigator initialRouteName="ComposePost" screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="ComposePost" component={ComposePostScreen} />
    </Stack.Navigator>
  )

const appTurns = state => act(() => AppState.addEventListener.mock.lastCall[1](state))

function acceptPosts() {
  const sent = []
  axios.defaults.adapter = async ({ url, data }) => {
    const isUpload = url.endsWith('/media')
    sent.push(isUpload ? data.getParts() : JSON.parse(data))
    return { status: 201, data: isUpload ? { urls: ['/media/1'] } : JSON.parse(data) }
  }
  return sent
}

beforeEach(async () => {
  jest.clearAllMocks()
  useSession.setState({ restored: true, member: MINA, token: 'secret' })
  await openCompose()
})

test('a draft comes back, with the new photo, after the system ends the app behind its camera', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce(picked('a'))
  await press('Gallery')
  await screen.findByText('1 / 5')
  await fireEvent.changeText(screen.getByLabelText('Your story'), 'Bori')
  await appTurns('background')
  await screen.unmount()

  getPendingResultAsync.mockResolvedValueOnce(picked('b'))
  await openCompose()
  await screen.findByText('2 / 5')
  expect(screen.getByLabelText('Your story')).toHaveDisplayValue('Bori')
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test('a draft that outlived the background is not kept', async () => {
  await fireEvent.changeText(screen.getByLabelText('Your story'), 'Bori')
  await appTurns('background')
  expect(await AsyncStorage.getAllKeys()).toEqual(['post-draft:mina:new'])
  await appTurns('active')
  expect(await AsyncStorage.getAllKeys()).toEqual([])
})

test('an untouched form is not stored, and still gets the photo of an interrupted camera', async () => {
  await appTurns('background')
  expect(await AsyncStorage.getAllKeys()).toEqual([])
  await screen.unmount()

  getPendingResultAsync.mockResolvedValueOnce(picked('a'))
  await openCompose()
  expect(await screen.findByText('1 / 5')).toBeVisible()
})

test('a restored draft replaces no earlier post, and is forgotten when it saves in the background', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce(picked('a'))
  await press('Gallery')
  await screen.findByText('1 / 5')
  await appTurns('background')
  await screen.unmount()
  randomUUID.mockReturnValueOnce('another-id')
  await openCompose()
  await screen.findByText('1 / 5')

  const sent = acceptPosts()
  await appTurns('background')
  expect(await AsyncStorage.getAllKeys()).toEqual(['post-draft:mina:new'])
  await press('Post')

  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]))
  expect(sent.at(-1).id).toBe('another-id')
})

test('the gallery is told how many photos still fit, and is not opened for a sixth', async () => {
  launchImageLibraryAsync.mockResolvedValueOnce(picked('a', 'b'))
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null })
  launchImageLibraryAsync.mockResolvedValueOnce(picked('c', 'd', 'e'))

  for (const count of [2, 2, 5]) {
    await press('Gallery')
    await screen.findByText(`${count} / 5`)
  }
  await press('Gallery')

  expect(await screen.findByText('A post can have up to 5 photos.')).toBeVisible()
  const limits = launchImageLibraryAsync.mock.calls.map(([options]) => options.selectionLimit)
  expect(limits).toEqual([5, 3, 3])
})

test('a refused camera says where to allow it', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false })

  await press('Camera')

  expect(await screen.findByText(/Allow the camera in your phone's settings/)).toBeVisible()
  expect(launchCameraAsync).not.toHaveBeenCalled()
})

test("a camera's photo is compressed to a format with transparency, sent as a file and posted", async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true })
  launchCameraAsync.mockResolvedValue(picked('bori'))
  const sent = acceptPosts()

  await press('Camera')
  await screen.findByText('1 / 5')
  await fireEvent.changeText(screen.getByLabelText('Your story'), ' Bori ')
  await press('Post')

  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({ params: { screen: 'Feed' } })
  )
  expect(ImageManipulator.manipulate.mock.calls).toEqual([
    ['file:///bori.heic', { maxWidth: 1600, maxHeight: 1600 }],
  ])
  expect(sent).toMatchObject([
    [{ fieldName: 'file', uri: 'file:///bori.heic.webp', type: 'image/webp' }],
    { id: 'chosen-id', text: 'Bori', imageUrls: ['/media/1'], linkedNoticeNo: null },
  ])
})
