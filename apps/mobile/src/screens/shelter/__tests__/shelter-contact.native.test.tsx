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
import { useNow } from '@/store/device/today'
import { useToast } from '@/store/ui/toast'
import { AnimalDetailScreen } from '../../animal/AnimalDetailScreen'
import { ShelterMapScreen } from '../ShelterMapScreen'
import { ShelterScreen } from '../ShelterScreen'

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }))
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }))
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }))
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: ({ children }) => children,
  Marker: jest.fn(() => null),
}))

async function open(Screen, shelter, { syncedAt, ...fields } = {}) {
  const animal = anAnimal({ shelter, ...fields })
  queryClient.setDefaultOptions({ queries: { enabled: false, gcTime: Infinity } })
  queryClient.setQueryData(['about'], { publicUrl: 'https://pets.example' })
  keepAnimals([animal], syncedAt)
  answerCalls({})
  const params = { noticeNo: animal.noticeNo, shelterId: animal.shelter.id }
  await renderInApp(<Screen route={{ params }} />)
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

const adoptionHours = { weekdayAdoptionHours: { opens: '14:00', closes: '16:00' } }

test.each([
  ['08T10:00', {}, /^Open now, until 18:00/],
  ['08T14:00', adoptionHours, /^Open now, adoption hours until 16:00/],
  ['08T18:00', { closedOn: ['sat', 'sun'] }, /^Closed now · opens Monday 09:00/],
  ['10T10:00', adoptionHours, /^Adoption desk closed until Monday 14:00/],
  ['08T18:00', {}, /^Closed for today/],
  ['07T03:00', { weekdayHours: { opens: '00:00', closes: '24:00' } }, /^Listed as open 24 hours/],
])('on January %s in Korea, a shelter with %j says %s', async (time, shelter, words) => {
  useNow.setState(Date.parse(`2027-01-${time}+09:00`))
  await open(AnimalDetailScreen, shelter)
  expect(screen.getByTestId('opening')).toHaveTextContent(words)
})

test.each([
  ['protecting', 1],
  ['deceased', 0],
])('an old copy of a %s animal asks %i times for a call to be sure', async (status, times) => {
  useNow.setState(Date.parse('2027-01-08T00:00Z'))
  await open(AnimalDetailScreen, {}, { noticeNo: status, status, syncedAt: '2027-01-04T00:00Z' })
  expect(screen.queryAllByText(/Call the shelter to be sure/)).toHaveLength(times)
})

test('nothing is said of hours that are unknown', async () => {
  await open(AnimalDetailScreen, { weekdayHours: null })
  expect(screen.queryByTestId('opening')).toBeNull()
})

test("Android's Back closes what to say, and leaves Detail open", async () => {
  await open(AnimalDetailScreen)
  await press('What to say')
  await fireEvent(screen.getByText('Questions to ask'), 'requestClose')
  expect(screen.queryByText('Questions to ask')).toBeNull()
  expect(screen.getByText('Notice 서울-강남-2027-00001')).toBeOnTheScreen()
})

test("a copy saved by 0.1.0 opens its shelter's page without a server", async () => {
  buildWithMapKey(true)
  const { shelter } = await open(ShelterScreen, { placeId: '' })
  expect(screen.getByText(shelter.address)).toBeOnTheScreen()
  expect(Marker).toHaveBeenCalled()
})

test('Call is hidden without a number', async () => {
  await open(AnimalDetailScreen, { phone: null })
  expect(screen.queryByRole('button', { name: 'Call shelter' })).toBeNull()
})

test("Share puts the animal's link in the message, which both platforms send", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await open(AnimalDetailScreen)
  await press('Share')
  expect(share.mock.calls[0][0].message).toMatch(
    /^.+ kg · 햇살 동물보호센터\nhttps:\/\/pets\.example\/a\/411322202700001$/
  )
})

test("the map pins the shelter, and Navigate hands the device's map app its address", async () => {
  buildWithMapKey(true)
  const { shelter } = await open(ShelterMapScreen, {
    address: '서울특별시 강남구 햇살로 1 (역삼동) 2층',
  })
  expect(Marker.mock.calls[0][0]).toMatchObject({
    coordinate: { latitude: 37.5, longitude: 127.05 },
    title: shelter.name,
    description: shelter.address,
  })
  await press('Navigate')
  expect(decodeURIComponent(openURL.mock.calls[0][0])).toBe(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=서울특별시 강남구 햇살로 1',
      android: 'geo:0,0?q=서울특별시 강남구 햇살로 1',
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
