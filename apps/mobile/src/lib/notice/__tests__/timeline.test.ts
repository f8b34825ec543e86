import { noticePeriod } from '@adoption/shared'
import { expect, test } from 'vitest'
import { anAnimal } from '@/__tests__/support/animal'
import { noticeProgress, timeline } from '../timeline'

const order = (fields, today) => timeline(anAnimal(fields), today).map(step => step.type)

test('today falls where it belongs, and the last day is still inside the notice', () => {
  expect(order({}, '2027-01-14')).toEqual(['found', 'start', 'today', 'end'])
  expect(order({}, '2027-01-15')).toEqual(['found', 'start', 'end', 'today'])
  expect(order({ noticeStart: '2027-01-08', noticeEnd: '2027-01-18' }, '2027-01-06')).toEqual([
    'found',
    'today',
    'start',
    'end',
  ])
})

test('a short notice shows when adoption opens', () => {
  const steps = order({ noticeEnd: '2027-01-11' }, '2027-01-12')
  expect(steps).toEqual(['found', 'start', 'end', 'today', 'adoption'])
})

test('a same-day notice, dated before intake, shows no wait', () => {
  const dates = { noticeStart: '2027-01-03', noticeEnd: '2027-01-03' }
  expect(order(dates, '2027-01-06')).toEqual(['start', 'end', 'found', 'today'])
})

test("a status change is dated by Korea's calendar", () => {
  const change = { status: 'returned', otherOutcome: null, seenAt: '2027-01-06T16:00:00.000Z' }
  const steps = timeline(anAnimal({ status: 'returned', statusChanges: [change] }), '2027-01-09')
  expect(steps.map(({ type, day }) => [type, day]).slice(2)).toEqual([
    ['status', '2027-01-07'],
    ['end', '2027-01-14'],
  ])
})

test('an impossible date is kept beside its estimate', () => {
  expect(timeline(anAnimal({ noticeEnd: '2072-01-14' }), '2027-01-06').at(-1)).toEqual({
    type: 'end',
    day: '2027-01-14',
    estimated: true,
    impossible: '2072-01-14',
  })
})

test.each([
  ['2027-01-14', '2027-01-01', 0],
  ['2027-01-14', '2027-01-09', 0.5],
  ['2027-01-14', '2028-01-01', 1],
  ['2027-01-04', '2027-01-03', 0],
  ['2027-01-04', '2027-01-04', 1],
])('the bar of a notice to %s on %s', (noticeEnd, today, share) => {
  expect(noticeProgress(noticePeriod(anAnimal({ noticeEnd })), today)).toBe(share)
})
