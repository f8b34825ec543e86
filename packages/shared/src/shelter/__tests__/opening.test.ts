import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { closedDays } from '../../api/shelters'
import { holidaysOf } from '../holidays'
import { openingAt } from '..'

const hours = (opens, closes) => ({ opens, closes })
const OFFICE = {
  weekdayHours: hours('09:00', '18:00'),
  weekendHours: null,
  weekdayAdoptionHours: null,
  weekendAdoptionHours: null,
  closedOn: ['sat', 'sun', 'holidays'],
}
const inKorea = (day, time) => new Date(`${day}T${time}:00+09:00`)

function said(opening) {
  if (!opening) return 'nothing'
  if (opening.isOpen) return `open until ${opening.hours.closes}`
  return opening.next ? `opens ${opening.next.day} ${opening.next.opens}` : 'closed'
}

// 8 January 2027 is a Friday, and Seollal runs from Saturday 6 to Tuesday 9 February.
test.each([
  ['2027-01-08', '08:59', {}, 'opens 2027-01-08 09:00'],
  ['2027-01-08', '09:00', {}, 'open until 18:00'],
  ['2027-01-08', '18:00', {}, 'opens 2027-01-11 09:00'],
  [
    '2027-01-08',
    '10:00',
    { weekdayAdoptionHours: hours('14:00', '16:00') },
    'opens 2027-01-08 14:00',
  ],
  ['2027-01-08', '23:59', { weekdayHours: hours('00:00', '24:00') }, 'open until 24:00'],
  [
    '2027-01-09',
    '11:00',
    { closedOn: ['sun'], weekendHours: hours('10:00', '14:00') },
    'open until 14:00',
  ],
  ['2027-01-09', '11:00', { closedOn: ['sun'] }, 'nothing'],
  ['2027-01-08', '19:00', { closedOn: ['sun'] }, 'closed'],
  ['2027-01-10', '11:00', { weekdayHours: null }, 'nothing'],
  ['2027-02-05', '19:00', {}, 'opens 2027-02-10 09:00'],
  ['2027-02-08', '11:00', { closedOn: ['sat', 'sun'] }, 'nothing'],
  ['2026-12-31', '19:00', {}, 'opens 2027-01-04 09:00'],
])('on %s at %s, an office with %j: %s', (day, time, differences, expected) => {
  expect(said(openingAt({ ...OFFICE, ...differences }, inKorea(day, time)))).toBe(expected)
})

test('a shelter is open when it was said to open next, and not before', () => {
  const some = fc.option(fc.constantFrom(hours('00:00', '24:00'), hours('09:30', '12:00')))
  const timetable = fc.record({
    weekdayHours: some,
    weekendHours: some,
    weekdayAdoptionHours: some,
    weekendAdoptionHours: some,
    closedOn: fc.subarray([...closedDays]),
  })
  const moment = fc.date({ min: new Date('2027'), max: new Date('2031'), noInvalidDate: true })
  fc.assert(
    fc.property(timetable, moment, fc.nat(), (shelter, at, ms) => {
      const next = openingAt(shelter, at)?.next
      fc.pre(Boolean(next))
      const opensAt = inKorea(next.day, next.opens)
      expect(opensAt > at).toBe(true)
      expect(openingAt(shelter, opensAt)).toEqual({ isOpen: true, hours: next })
      const between = new Date(+at + (ms % (opensAt - at)))
      expect(openingAt(shelter, between)).toEqual({ isOpen: false, next })
    }),
    { seed: 20270109, numRuns: 300 }
  )
})

test('the holidays of 2027, with the days that make up for weekends', () => {
  expect([...holidaysOf(2027)].sort().map(day => day.slice(5))).toEqual(
    `01-01 02-06 02-07 02-08 02-09 03-01 05-01 05-03 05-05 05-13 06-06 07-17 07-19
    08-15 08-16 09-14 09-15 09-16 10-03 10-04 10-09 10-11 12-25 12-27`.split(/\s+/)
  )
})

test('Chuseok on Foundation Day is made up once', () => {
  const october = [...holidaysOf(2028)].filter(day => day.startsWith('2028-10')).sort()
  expect(october.map(day => day.slice(8))).toEqual(['02', '03', '04', '05', '09'])
})
