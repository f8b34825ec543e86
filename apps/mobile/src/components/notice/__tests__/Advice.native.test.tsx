import { addDays, createAtlas, matcherOf, NO_FILTER } from '@adoption/shared'
import { screen } from '@testing-library/react-native'
import { anAnimal } from '@/__tests__/support/animal'
import { renderInApp } from '@/__tests__/support/render'
import { useToday } from '@/store/device/today'
import { Advice } from '../Advice'

const today = '2027-01-20'

test('exactly the animals that are "open for adoption" are not told to wait', async () => {
  const animals = [0, 1, 7, 10, 11, 12, 15].flatMap(daysAgo =>
    [-12, -1, 0, 2].flatMap(delay =>
      [null, 0, 7, 10, 14].map(length => {
        const foundDate = addDays(today, -daysAgo)
        const noticeStart = addDays(foundDate, delay)
        const noticeEnd = length === null ? null : addDays(noticeStart, length)
        return anAnimal({ foundDate, noticeStart, noticeEnd })
      })
    )
  )
  const isListed = matcherOf({ ...NO_FILTER, stage: 'adoptable' }, { today, atlas: createAtlas() })
  useToday.setState(today)
  await renderInApp(animals.map((animal, at) => <Advice key={at} animal={animal} />))

  expect(new Set(animals.map(isListed)).size).toBe(2)
  for (const [at, advice] of screen.getAllByTestId('advice').entries()) {
    expect(advice).toHaveTextContent(isListed(animals[at]) ? /about adopting/ : /ask ahead/)
  }
})
