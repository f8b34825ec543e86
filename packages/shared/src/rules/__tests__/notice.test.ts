import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays } from '../day'
import { countdown, endingSoonRank, isAtStage, noticePeriod } from '../notice'

const animal = (dates = {}) => ({
  status: 'protecting',
  foundDate: '2027-01-04',
  noticeStart: '2027-01-04',
  noticeEnd: '2027-01-14',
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
  const short = animal({ noticeEnd: '2027-01-04' })
  expect(countdown(short, '2027-01-14')).toMatchObject({
    urgency: 'ended',
    adoptionOpensAfter: '2027-01-14',
    daysWaiting: 0,
  })
  expect(countdown(short, '2027-01-16').daysWaiting).toBe(2)
})

test.each([
  [
    'a long notice',
    { noticeEnd: '2027-01-22' },
    { end: '2027-01-22', adoptionOpensAfter: '2027-01-22' },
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
      expect(notice.start <= notice.end && notice.end <= notice.adoptionOpensAfter).toBe(true)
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
