import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import * as Location from 'expo-location'
import { renderInApp } from '@/__tests__/support/render'
import { atlas } from '@/lib/browse/__tests__/atlas'
import { queryClient } from '@/lib/cache/query-client'
import { DistrictField } from '../sheet/place/DistrictField'

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}))
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}))

const ask = Location.requestForegroundPermissionsAsync
const lastKnown = Location.getLastKnownPositionAsync
const current = Location.getCurrentPositionAsync
const onChange = jest.fn()
const at = (latitude, longitude = 127) => ({ coords: { latitude, longitude } })
const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }))

beforeEach(async () => {
  jest.clearAllMocks()
  ask.mockResolvedValue({ granted: true })
  lastKnown.mockResolvedValue(null)
  queryClient.setQueryData(['regions'], atlas.list)
  await renderInApp(<DistrictField title="Home" onChange={onChange} />)
})

test('only the tap asks, for a coarse position, and only a district comes of it', async () => {
  current.mockResolvedValue(at(37.41))
  expect(ask).not.toHaveBeenCalled()
  await press('Use my location')
  await waitFor(() => expect(onChange.mock.calls).toEqual([['Lake']]))
  expect(current).toHaveBeenCalledWith({ accuracy: Location.Accuracy.Low })
})

test('a recent position saves waiting for a new one', async () => {
  lastKnown.mockResolvedValue(at(37))
  await press('Use my location')
  await waitFor(() => expect(onChange).toHaveBeenCalledWith('Port'))
  expect(current).not.toHaveBeenCalled()
})

test.each([
  ['a refusal', /is off for this app/, () => ask.mockResolvedValue({ granted: false })],
  ['a failure', /could not be found/, () => current.mockRejectedValue(new Error('No fix'))],
  ['a place abroad', /outside Korea/, () => current.mockResolvedValue(at(34, -118))],
])('%s leads to the picker, which says why', async (_cause, reason, arrange) => {
  arrange()
  await press('Use my location')
  expect(await screen.findByText(reason)).toBeOnTheScreen()
  await press('South', 'radio')
  await press('Plain', 'radio')
  expect(onChange.mock.calls).toEqual([['Plain']])
})

test('a position that arrives late does not replace a choice by hand', async () => {
  let arrive
  current.mockReturnValue(new Promise(resolve => (arrive = resolve)))
  await press('Use my location')
  await press('Choose a district')
  await fireEvent.changeText(screen.getByLabelText('Search regions'), ' HIL')
  await press('Hill, North')
  await act(async () => arrive(at(37)))
  await waitFor(() => expect(queryClient.isMutating()).toBe(0))
  expect(onChange.mock.calls).toEqual([['Hill']])
})
