import KoreanLunarCalendar from 'korean-lunar-calendar'
import { addDays, type Day } from '../rules/day'

const SUNDAY = [0]
const WEEKEND = [6, 0]
/** Independence Movement, Labour, Children's, Constitution, Liberation, Foundation and Hangul Days, and Christmas. */
const FIXED = ['03-01', '05-01', '05-05', '07-17', '08-15', '10-03', '10-09', '12-25']
/** New Year's Day and Memorial Day. */
const NEVER_MADE_UP = ['01-01', '06-06']

/** From 0 for Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay()
export const isWeekend = (day: Day) => WEEKEND.includes(weekdayOf(day))

/** The days at these distances from a lunar date. The calendar ends with 2050. */
function aroundLunar(year: number, month: number, date: number, offsets: number[]) {
  const calendar = new KoreanLunarCalendar()
  if (!calendar.setLunarDate(year, month, date, false)) return []
  const solar = calendar.getSolarCalendar()
  const monthStart = `${solar.year}-${String(solar.month).padStart(2, '0')}-01`
  return offsets.map(offset => addDays(monthStart, solar.day - 1 + offset))
}

/** Korea's public holidays, without election days and others that are declared one by one. */
export function holidaysOf(year: number) {
  const inYear = (date: string) => `${year}-${date}`
  const seollal = aroundLunar(year, 1, 1, [-1, 0, 1])
  const chuseok = aroundLunar(year, 8, 15, [-1, 0, 1])
  const buddhasBirthday = aroundLunar(year, 4, 8, [0])
  const feasts = [
    ...[...FIXED.map(inYear), ...buddhasBirthday].map(day => ({ day, lostOn: WEEKEND })),
    ...[...seollal, ...chuseok].map(day => ({ day, lostOn: SUNDAY })),
  ]
  const days = feasts.map(({ day }) => day)
  const holidays = new Set([...days, ...NEVER_MADE_UP.map(inYear)])

  // One that falls on a weekend, or on another, is made up on the next working day.
  for (const [index, { day, lostOn }] of feasts.entries()) {
    if (!lostOn.includes(weekdayOf(day)) && days.indexOf(day) === index) continue
    let substitute = day
    while (holidays.has(substitute) || isWeekend(substitute)) substitute = addDays(substitute, 1)
    holidays.add(substitute)
  }
  return holidays
}

const byYear = new Map<number, Set<Day>>()

export function isHoliday(day: Day) {
  const year = Number(day.slice(0, 4))
  const holidays = byYear.get(year) ?? holidaysOf(year)
  byYear.set(year, holidays)
  return holidays.has(day)
}
