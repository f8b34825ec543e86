import * as fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { addDays, daysBetween, koreaDay, koreaHour, localDay } from '../day'
import { countdown } from '../notice'

const run = { seed: 20270106, numRuns: 300 }
const HOUR_MS = 3_600_000

/** Turns a calendar's pages one at a time, and shares no arithmetic with the code under test. */
function nextDay(day) {
  const [year, month, date] = day.split('-').map(Number)
  const leap = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0)
  const length = [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1]
  const next =
    date < length ? [year, month, date + 1] : month < 12 ? [year, month + 1, 1] : [year + 1, 1, 1]
  return next.map(part => String(part).padStart(2, '0')).join('-')
}

const later = (day, days) => Array.from({ length: days }).reduce(nextDay, day)
const dayIn = (timeZone, at) => at.toLocaleDateString('sv', { timeZone })

// Daylight saving's start and end in Los Angeles, a leap day, a century without one, a year's end.
const edges = ['2027-03-14', '2027-11-07', '2028-02-29', '2100-02-28', '2027-12-31']
const instant = fc.oneof(
  fc.date({ min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true }),
  fc
    .tuple(fc.constantFrom(...edges), fc.integer({ min: -72, max: 72 }), fc.constantFrom(0, -1))
    .map(([day, hours, ms]) => new Date(Date.parse(day) + hours * HOUR_MS + ms))
)

afterEach(() => vi.unstubAllEnvs())

describe.each(['Asia/Seoul', 'UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('in %s', zone => {
  test('days are counted as on a wall calendar', () => {
    vi.stubEnv('TZ', zone)
    fc.assert(
      fc.property(instant, fc.nat(400), (at, days) => {
        const today = dayIn(zone, at)
        expect(localDay(at)).toBe(today)
        expect(koreaDay(at)).toBe(dayIn('Asia/Seoul', at))
        expect(addDays(today, days)).toBe(later(today, days))
        expect(daysBetween(today, later(today, days))).toBe(days)
      }),
      run
    )
  })

  test("the countdown runs from the device's date", () => {
    vi.stubEnv('TZ', zone)
    fc.assert(
      fc.property(instant, fc.nat(30), (at, days) => {
        const today = dayIn(zone, at)
        const animal = {
          status: 'protecting',
          foundDate: today,
          noticeStart: today,
          noticeEnd: later(today, days),
          noticeChanges: [],
        }
        expect(countdown(animal, localDay(at)).daysLeft).toBe(days)
      }),
      run
    )
  })
})

test('a changed time zone is followed, even where `Date` has kept the old one', () => {
  vi.stubEnv('TZ', 'America/Los_Angeles')
  const at = new Date('2027-01-06T01:00:00Z')
  vi.spyOn(at, 'getTimezoneOffset').mockReturnValue(-540)
  vi.spyOn(at, 'getDate').mockReturnValue(6)
  expect(localDay(at)).toBe('2027-01-05')
})

test("Korea's hour is nine ahead of UTC", () => {
  expect(koreaHour(new Date('2027-07-01T15:00:00Z'))).toBe(0)
  expect(koreaHour(new Date('2027-01-01T14:59:59Z'))).toBe(23)
})
