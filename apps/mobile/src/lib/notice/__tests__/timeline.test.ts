import { addDays, noticePeriod } from '@adoption/shared'
import fc from 'fast-check'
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
  expect(steps.map(({ type, day }) => [type, day]).slice(2)).toEqual([['status', '2027-01-07']])
})

test('each move of the end is a row, on the day that it was seen', () => {
  const noticeChanges = [
    { seenAt: '2027-01-08T03:00:00.000Z', from: '2027-01-09', to: '2027-01-20' },
    { seenAt: '2027-01-10T03:00:00.000Z', from: '2027-01-20', to: '2027-01-15' },
  ]
  const steps = order({ noticeEnd: '2027-01-15', noticeChanges }, '2027-01-10')
  expect(steps).toEqual(['found', 'start', 'extended', 'shortened', 'today', 'end'])
})

test('a closed timeline runs in order and ends with its outcome, seen or not', () => {
  const day = fc.integer({ min: 0, max: 30 }).map(days => addDays('2027-01-04', days))
  const record = fc.record({ noticeStart: fc.option(day), noticeEnd: fc.option(day) })
  const witness = fc.constantFrom('statusChanges', 'firstSeenAt', 'updatedAt')
  fc.assert(
    fc.property(record, day, witness, (dates, closedOn, field) => {
      const seenAt = `${closedOn}T03:00:00.000Z`
      const standing = { status: 'deceased', otherOutcome: null }
      const seen = { [field]: field === 'statusChanges' ? [{ ...standing, seenAt }] : seenAt }
      const animal = anAnimal({ ...dates, ...standing, firstSeenAt: null, ...seen })
      const steps = timeline(animal, '2027-02-10')
      const days = steps.map(step => step.day)
      expect(days).toEqual([...days].sort())
      expect(steps.at(-1)).toMatchObject({ type: 'status', day: closedOn, standing })
      expect('atLatest' in steps.at(-1)).toBe(field !== 'statusChanges')
    }),
    { seed: 20270109 }
  )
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
