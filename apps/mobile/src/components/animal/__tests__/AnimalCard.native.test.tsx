import { act, screen } from '@testing-library/react-native'
import { anAnimal } from '@/__tests__/support/animal'
import { renderInApp } from '@/__tests__/support/render'
import { queryClient } from '@/lib/cache/query-client'
import { useToday } from '@/store/device/today'
import { AnimalGrid } from '../AnimalGrid'

beforeEach(() => {
  queryClient.setQueryData(['regions'], { items: [{ code: '6110000' }], former: [] })
  useToday.setState('2027-01-11')
})

test('a card counts down with the clock, for the eye and the ear', async () => {
  await renderInApp(<AnimalGrid data={[anAnimal()]} />)
  expect(screen.getByText('D-3')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /Notice ends in 3 days/ })).toBeOnTheScreen()

  await act(() => useToday.setState('2027-01-14'))
  expect(screen.getByText('D-day')).toBeOnTheScreen()

  await act(() => useToday.setState('2027-01-15'))
  expect(screen.getByText('Notice ended')).toHaveStyle({ color: '#C62828' })
})

test('an estimated end says so', async () => {
  await renderInApp(<AnimalGrid data={[anAnimal({ noticeEnd: null })]} />)
  expect(screen.getByText('D-3 (estimated)')).toBeOnTheScreen()
})

test('a closed animal shows its outcome and no countdown', async () => {
  await renderInApp(<AnimalGrid data={[anAnimal({ status: 'other', otherOutcome: 'released' })]} />)
  expect(screen.getByText('Released')).toBeOnTheScreen()
  expect(screen.queryByText(/^D-/)).toBeNull()
})
