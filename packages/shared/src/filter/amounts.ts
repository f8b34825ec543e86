import type { Day } from '../rules/day'
import { monthsSince } from './age'
import type { Listed } from './dimension'
import type { Range } from './search/reading'

export const gramsOf = ({ weightKg }: Listed) => weightKg && Math.round(weightKg * 1000)

export const birthYearOf = ({ birthYear }: Listed) => birthYear

export const exactly = (amount: number | null) =>
  amount === null ? null : { min: amount, max: amount }

/** The whole months that it had at intake, if its note or record tells, or else its birth year. */
export function recordedAgeOf({ ageMonths, under60Days, birthYear, foundDate }: Listed) {
  const months = exactly(ageMonths) ?? (under60Days && { min: 0, max: 1 })
  return months ? { ...months, foundDate } : birthYear
}

/** How many whole months old it may be. As in the age groups, all have their birthday at New Year. */
export function monthsOn(today: Day, age: ReturnType<typeof recordedAgeOf>): Range | null {
  if (age === null) return null
  if (typeof age === 'object') {
    const since = monthsSince(age.foundDate, today)
    return { min: age.min + since, max: age.max + since }
  }
  const years = Number(today.slice(0, 4)) - age
  if (years > 0) return { min: 12 * years, max: 12 * years + 11 }
  // Were it any younger, its record would say "under 60 days".
  return { min: 2, max: Math.max(2, Number(today.slice(5, 7)) - 1) }
}

export const overlaps = (one: Range, other: Range | null) =>
  other !== null && one.min <= (other.max ?? Infinity) && other.min <= (one.max ?? Infinity)
