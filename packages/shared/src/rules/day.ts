/** A calendar date with no time or zone, as `YYYY-MM-DD`. Days sort and compare as strings. */
export type Day = string

const DAY_MS = 86_400_000
const KOREA_OFFSET_MS = 9 * 3_600_000

const digits = (number: number, count: number) => String(number).padStart(count, '0')

/** All arithmetic is in UTC, where every day has 24 hours. `toISOString` takes several times as long. */
function utcDay(ms: number): Day {
  const at = new Date(ms)
  return `${digits(at.getUTCFullYear(), 4)}-${digits(at.getUTCMonth() + 1, 2)}-${digits(at.getUTCDate(), 2)}`
}

export const addDays = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS)

/** Negative when `to` comes first. */
export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS

/**
 * The date on this device's calendar. It asks `Intl`, because on Hermes the getters of `Date` keep
 * the time zone that the app was launched in.
 */
export const localDay = (at: Date): Day =>
  at
    .toLocaleDateString('en-US', { year: 'numeric', month: '2-digit', day: '2-digit' })
    .replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$1-$2')

/** The date in Korea, which keeps no daylight-saving time. */
export const koreaDay = (at: Date): Day => utcDay(at.getTime() + KOREA_OFFSET_MS)

export const koreaHour = (at: Date) => new Date(at.getTime() + KOREA_OFFSET_MS).getUTCHours()
