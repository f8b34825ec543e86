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

test("a puppy's card counts its months on, and says that it is growing", async () => {
  const puppy = anAnimal({ birthYear: 2026, ageMonths: 2, weightKg: 3, tags: ['collar', 'shy'] })
  await renderInApp(<AnimalGrid data={[puppy]} />)
  expect(screen.getByText('White puppy, 3 kg')).toBeOnTheScreen()
  expect(screen.getByText('Shy · Still growing')).toBeOnTheScreen()
  expect(screen.getByText('Female · 2 months')).toBeOnTheScreen()

  await act(() => useToday.setState('2027-02-10'))
  expect(screen.getByText(/3 months/)).toBeOnTheScreen()
})

test('a card marks a litter, and a record that has left the national list', async () => {
  const animal = anAnimal({ foundWithCount: 3, missingSince: '2027-01-10T03:00:00.000Z' })
  await renderInApp(<AnimalGrid data={[animal]} />)
  expect(screen.getByText('Found 4 Jan with 3 others')).toBeOnTheScreen()
  expect(screen.getByText('No longer in the national list. Call first.')).toBeOnTheScreen()
})
