import { expect, test } from 'vitest'
import { anAnimal } from '@/__tests__/support/animal'
import { changeOf, seenAnew } from '../core/copies'

const hearts = new Map([['dog', '2027-01-01T00:00:00.000Z']])
const day = date => `2027-01-${String(date).padStart(2, '0')}`

/** The copy once its notice has ended on each of these days of January in turn. */
function ending(copy, dates, status = 'protecting') {
  const noticeChanges = dates.slice(1).map((to, at) => ({ from: day(dates[at]), to: day(to) }))
  return { ...copy, animal: anAnimal({ noticeNo: 'dog', status, noticeChanges }) }
}

const noted = (copy, again = false) => seenAnew(new Map([['dog', copy]]), hearts, again)[0] ?? copy

test.each([
  [[9], [9, 20], 'extended'],
  [[9], [9, 7], 'shortened'],
  [[9], [9, 20, 15], 'extended'],
  [[9], [9, 20, 9], undefined],
  [[9, 20], [9, 20], undefined],
  [[9, 20], [9, 20, 15], 'shortened'],
])(
  'hearted at ends %j, a notice with ends %j is marked as %s until seen',
  (before, after, mark) => {
    const copy = noted(ending(noted(ending({}, before)), after))
    expect(changeOf(copy)).toBe(mark)
    expect(changeOf(noted(copy, true))).toBeUndefined()
  }
)

test('a moved notice marks neither a closed animal nor one without a heart', () => {
  expect(changeOf(ending(noted(ending({}, [9], 'adopted')), [9, 7], 'adopted'))).toBeUndefined()
  expect(changeOf(ending({}, [9, 20]))).toBeUndefined()
})
