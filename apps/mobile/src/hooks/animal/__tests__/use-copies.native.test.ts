import { act, renderHook, waitFor } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { answerCalls } from '@/__tests__/support/account-server'
import { anAnimal } from '@/__tests__/support/animal'
import { keepChecking } from '@/store/animal/keep-checking'
import { useCurrent } from '../use-copies'

const linked = anAnimal({ updatedAt: '2027-01-01T00:00:00.000Z' })
const adopted = { ...linked, status: 'adopted', updatedAt: '2027-01-02T00:00:00.000Z' }

test("a post's animal follows the server while the app is in front, and never goes back", async () => {
  jest.useFakeTimers()
  const server = { edition: '1', items: [] }
  const calls = answerCalls({ 'get /freshness': server, 'post /animals/lookup': server })
  const aMinute = () => act(() => jest.advanceTimersByTimeAsync(60_000))
  AppState.currentState = 'active'
  const stop = keepChecking()
  const { result, rerender } = await renderHook(() => useCurrent([linked]))
  await aMinute()

  calls.length = 0
  await aMinute()
  AppState.currentState = 'background'
  await aMinute()
  expect(calls.map(call => call.name)).toEqual(['get /freshness'])

  Object.assign(server, { edition: '2', items: [adopted] })
  AppState.currentState = 'active'
  await aMinute()
  await waitFor(() => expect(result.current[0].status).toBe('adopted'))
  await rerender()
  expect(result.current[0].status).toBe('adopted')
  stop()
})
