import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays } from '../day'
import {
  adoptionStepsOn,
  countdown,
  endingSoonRank,
  isAtStage,
  listedUntil,
  noticeChangesAfter,
  noticePeriod,
} from '../notice'

const animal = (dates = {}) => ({
  status: 'protecting',
  foundDate: '2027-01-04',
  noticeStart: '2027-01-04',
  noticeEnd: '2027-01-14',
  noticeChanges: [],
  ...dates,
})

test.each([
  ['2027-01-04', 'running', 10, 0],
  ['2027-01-10', 'running', 4, 0],
  ['2027-01-11', 'endsSoon', 3, 0],
  ['2027-01-13', 'endsSoon', 1, 0],
  ['2027-01-14', 'lastDay', 0, 0],
  ['2027-01-15', 'ended', 0, 1],
  ['2027-02-14', 'ended', 0, 31],
])('on %s a notice to 14 January is %s', (today, urgency, daysLeft, daysWaiting) => {
  expect(countdown(animal(), today)).toMatchObject({ urgency, daysLeft, daysWaiting })
})

test('a closed animal has no countdown', () => {
  expect(countdown(animal({ status: 'adopted' }), '2027-01-05')).toBeNull()
})

test("a short notice ends on its date, but waiting counts from the owner's ten days", () => {
  const short = animal({ noticeEnd: '2027-01-11' })
  expect(countdown(short, '2027-01-14')).toMatchObject({
    urgency: 'ended',
    adoption: 'askAhead',
    adoptionOpensAfter: '2027-01-14',
    daysWaiting: 0,
  })
  expect(countdown(short, '2027-01-16')).toMatchObject({ adoption: 'open', daysWaiting: 2 })
})

test.each([
  ['2027-01-04', 'askNow', 0],
  ['2027-01-06', 'askNow', 2],
  ['2027-01-14', 'open', 10],
])(
  'on %s a same-day notice has ended, with no wait since the day found',
  (today, adoption, daysWaiting) => {
    const infant = animal({ noticeStart: '2027-01-03', noticeEnd: '2027-01-03' })
    expect(countdown(infant, today)).toMatchObject({
      urgency: 'ended',
      sameDay: true,
      adoption,
      daysWaiting,
    })
  }
)

const moved = (old, noticeEnd, day) => ({
  ...old,
  noticeEnd,
  noticeChanges: noticeChangesAfter(old, { ...old, noticeEnd }, `${day}T03:00:00.000Z`),
})

test('a notice keeps running however often and however far it is extended', () => {
  const extensions = fc.array(fc.integer({ min: 1, max: 364 }), { minLength: 1 })
  fc.assert(
    fc.property(extensions, steps => {
      let record = animal()
      for (const days of steps) {
        const from = record.noticeEnd
        record = moved(record, addDays(from, days), from)
        expect(countdown(record, from)).toMatchObject({ daysLeft: days, endEstimated: false })
        expect(record.noticeChanges.at(-1)).toMatchObject({ from, to: record.noticeEnd })
      }
    }),
    { seed: 20270109 }
  )
})

test.each(['2072-01-20', '2026-01-20'])('the slip %s is no change, and undoes none', slip => {
  const extended = moved(animal(), '2027-01-20', '2027-01-10')
  const mistyped = moved(extended, slip, '2027-01-11')
  expect(noticePeriod(mistyped)).toMatchObject({ end: '2027-01-20', endEstimated: true })
  expect(moved(mistyped, '2027-01-20', '2027-01-12')).toEqual(extended)
})

test('an end that confirms its estimate is no change', () => {
  expect(moved(animal({ noticeEnd: null }), '2027-01-14', '2027-01-05').noticeChanges).toEqual([])
})

test("a missing record is listed for three more of Korea's days", () => {
  expect(listedUntil({ missingSince: '2027-01-04T15:10:00.000Z' })).toBe('2027-01-08')
  expect(listedUntil({ missingSince: null })).toBeNull()
})

test.each([
  [{ from: '2027-01-05', to: '2027-01-05' }, 'protecting', true],
  [{ from: null, to: null }, 'protecting', true],
  [{ from: '2027-01-06', to: null }, 'protecting', false],
  [{ from: null, to: '2027-01-04' }, 'protecting', false],
  [{ from: null, to: null }, 'adopted', false],
])(
  'on 5 January, adoption steps for %j of an animal %s hold: %s',
  (adoptionSteps, status, hold) => {
    expect(adoptionStepsOn({ adoptionSteps, status }, '2027-01-05')).toBe(
      hold ? adoptionSteps : null
    )
  }
)

test.each([
  [
    'a long notice',
    { noticeEnd: '2027-01-22' },
    { end: '2027-01-22', adoptionOpensAfter: '2027-01-22' },
  ],
  ['an end 200 days on', { noticeEnd: '2027-07-23' }, { end: '2027-07-23' }],
  [
    'an end in the wrong year',
    { noticeEnd: '2028-01-14' },
    { end: '2027-01-14', endEstimated: true },
  ],
  ['no end', { noticeEnd: null }, { end: '2027-01-14', endEstimated: true }],
  [
    'no start',
    { noticeStart: null, noticeEnd: '2027-01-15' },
    { start: '2027-01-04', startEstimated: true, end: '2027-01-15' },
  ],
  [
    'no dates',
    { noticeStart: null, noticeEnd: null },
    { startEstimated: true, end: '2027-01-14', endEstimated: true },
  ],
  [
    'a notice before intake',
    { noticeStart: '2027-01-03', noticeEnd: '2027-01-03' },
    { start: '2027-01-03', end: '2027-01-03' },
  ],
  [
    'no start and an end before intake',
    { noticeStart: null, noticeEnd: '2027-01-03' },
    { startEstimated: true, end: '2027-01-14', endEstimated: true },
  ],
  [
    'a late start',
    { noticeStart: '2027-01-10', noticeEnd: '2027-01-20' },
    { start: '2027-01-10', end: '2027-01-20' },
  ],
  [
    'an end before the start',
    { noticeEnd: '2026-01-14' },
    { end: '2027-01-14', endEstimated: true },
  ],
  ['an end years away', { noticeEnd: '2072-01-14' }, { end: '2027-01-14', endEstimated: true }],
  [
    'a start years away',
    { noticeStart: '2072-01-04' },
    { start: '2027-01-04', startEstimated: true, end: '2027-01-14' },
  ],
])('%s', (_, dates, period) => {
  expect(noticePeriod(animal(dates))).toMatchObject({
    startEstimated: false,
    endEstimated: false,
    ...period,
  })
})

test('any dates give whole, non-negative counts, and a period that runs forwards', () => {
  const day = fc
    .oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -20_000, max: 20_000 }))
    .map(days => addDays('2027-01-06', days))
  const dates = fc.record({
    foundDate: day,
    noticeStart: fc.option(day),
    noticeEnd: fc.option(day),
  })
  fc.assert(
    fc.property(dates, day, (record, today) => {
      const notice = countdown(animal(record), today)
      expect(`${notice.daysLeft} ${notice.daysWaiting}`).toMatch(/^(0 \d+|\d+ 0)$/)
      expect(notice.start <= notice.end).toBe(true)
      expect(notice.sameDay || notice.end <= notice.adoptionOpensAfter).toBe(true)
      expect(notice.endEstimated || notice.end === record.noticeEnd).toBe(true)
      expect(notice.urgency === 'ended').toBe(today > notice.end)
    }),
    { seed: 20270106, numRuns: 1000 }
  )
})

test('ending soonest puts running notices first, then the latest ended, then closed animals', () => {
  const order = [
    [0, true],
    [1, true],
    [900, true],
    [-1, true],
    [-900, true],
    [5, false],
    [-5, false],
  ]
  const ranks = order.map(([days, inCare]) => endingSoonRank(days, inCare))
  expect(ranks).toEqual([...new Set(ranks)].sort((a, b) => a - b))
})

test.each([
  ['inCare', ['running', 'endsSoon', 'lastDay', 'ended']],
  ['onNotice', ['running', 'endsSoon', 'lastDay']],
  ['endsSoon', ['endsSoon', 'lastDay']],
  ['noticeEnded', ['ended']],
  ['closed', [null]],
])('the stage %s', (stage, taken) => {
  const all = ['running', 'endsSoon', 'lastDay', 'ended', null]
  expect(all.filter(urgency => isAtStage(stage, urgency))).toEqual(taken)
})
