import { fireEvent, screen } from '@testing-library/react-native'
import { setStringAsync } from 'expo-clipboard'
import Constants from 'expo-constants'
import { openURL } from 'expo-linking'
import { Platform, Share } from 'react-native'
import { Marker } from 'react-native-maps'
import { answerCalls } from '@/__tests__/support/account-server'
import { anAnimal } from '@/__tests__/support/animal'
import { renderInApp } from '@/__tests__/support/render'
import { queryClient } from '@/lib/cache/query-client'
import { keepAnimals } from '@/store/animal/copies'
import { useToast } from '@/store/ui/toast'
import { AnimalDetailScreen } from '../../animal/AnimalDetailScreen'
import { ShelterMapScreen } from '../ShelterMapScreen'

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }))
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }) => children,
  Marker: jest.fn(() => null),
}))

async function open(Screen, shelter) {
  const animal = anAnimal({ shelter })
  queryClient.setDefaultOptions({ queries: { enabled: false, gcTime: Infinity } })
  queryClient.setQueryData(['about'], { publicUrl: 'https://pets.example' })
  keepAnimals([animal])
  answerCalls({})
  await renderInApp(<Screen route={{ params: { noticeNo: animal.noticeNo } }} />)
  return animal
}

const press = name => fireEvent.press(screen.getByRole('button', { name }))
const buildWithMapKey = hasGoogleMapsKey => (Constants.expoConfig = { extra: { hasGoogleMapsKey } })

beforeEach(() => jest.clearAllMocks())

test('Call opens the dialler with the number filled in', async () => {
  await open(AnimalDetailScreen)
  await press('Call shelter')
  expect(openURL).toHaveBeenCalledWith('tel:020000101')
})

test('a device without a dialler is given the number', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity'))
  await open(AnimalDetailScreen)
  await press('Call shelter')
  expect(useToast.getState().toast.message).toContain('02-000-0101')
})

test('Call is hidden without a number', async () => {
  await open(AnimalDetailScreen, { phone: null })
  expect(screen.queryByRole('button', { name: 'Call shelter' })).toBeNull()
})

test("Share puts the animal's link in the message, which both platforms send", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  const { noticeNo } = await open(AnimalDetailScreen)
  await press('Share')
  expect(share.mock.calls[0][0].message).toBe(
    `Mixed breed · 햇살 동물보호센터\nhttps://pets.example/app/animals/${encodeURIComponent(noticeNo)}`
  )
})

test("the map pins the shelter, and Navigate opens the device's map app", async () => {
  buildWithMapKey(true)
  const { shelter } = await open(ShelterMapScreen, { name: '(사)햇살' })
  expect(Marker.mock.calls[0][0]).toMatchObject({
    coordinate: { latitude: 37.5, longitude: 127.05 },
    title: shelter.name,
    description: shelter.address,
  })
  await press('Navigate')
  expect(decodeURIComponent(openURL.mock.calls[0][0])).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=37.5,127.05',
      android: 'geo:0,0?q=37.5,127.05(사 햇살)',
    })
  )
})

test("only Android's map needs a key", async () => {
  buildWithMapKey(false)
  await open(ShelterMapScreen)
  expect(Marker.mock.calls.length > 0).toBe(Platform.OS === 'ios')
  expect(screen.queryByText('Copy address') !== null).toBe(Platform.OS === 'android')
})

test('without coordinates the address can be copied', async () => {
  buildWithMapKey(true)
  const { shelter } = await open(ShelterMapScreen, { lat: null, lng: null })
  await press('Copy address')
  expect(setStringAsync).toHaveBeenCalledWith(shelter.address)
  expect(Marker).not.toHaveBeenCalled()
})
