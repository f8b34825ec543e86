import type { Shelter } from '../api/shelters'
import { addDays, koreaDay, koreaHour, type Day } from '../rules/day'
import { isHoliday, isWeekend, weekdayOf } from './holidays'

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat']
/** Longer than Chuseok with a weekend at each end. */
const DAYS_AHEAD = 14

type Timetable = Pick<
  Shelter,
  'weekdayHours' | 'weekendHours' | 'weekdayAdoptionHours' | 'weekendAdoptionHours' | 'closedOn'
>

/** One day's hours, on Korea's calendar and clock. */
export interface OpenHours {
  day: Day
  opens: string
  closes: string
  /** They are the shelter's hours for adoption. It may answer the phone for longer. */
  forAdoption: boolean
}

export type Opening =
  | { isOpen: true; hours: OpenHours }
  /** `next` is null when a day of unknown hours comes first. */
  | { isOpen: false; next: OpenHours | null }

function hoursOn(shelter: Timetable, day: Day): OpenHours | 'closed' | 'unknown' {
  const { closedOn } = shelter
  if (closedOn.some(closed => closed === WEEKDAYS[weekdayOf(day)])) return 'closed'
  // Most shelters do not say what they do on holidays.
  if (isHoliday(day)) return closedOn.includes('holidays') ? 'closed' : 'unknown'
  const part = isWeekend(day) ? 'weekend' : 'weekday'
  const forAdoption = shelter[`${part}AdoptionHours`]
  const hours = forAdoption ?? shelter[`${part}Hours`]
  return hours ? { day, ...hours, forAdoption: forAdoption !== null } : 'unknown'
}

const hasHours = (shelter: Timetable) =>
  [
    shelter.weekdayHours,
    shelter.weekendHours,
    shelter.weekdayAdoptionHours,
    shelter.weekendAdoptionHours,
  ].some(Boolean)

/** Whether a shelter is open at this moment, and if not, when next. Null where that is unknown. */
export function openingAt(shelter: Timetable, at: Date): Opening | null {
  const today = koreaDay(at)
  if (!hasHours(shelter) || hoursOn(shelter, today) === 'unknown') return null
  const time = [koreaHour(at), at.getUTCMinutes()].map(part => `${part}`.padStart(2, '0')).join(':')

  for (let ahead = 0; ahead <= DAYS_AHEAD; ahead++) {
    const hours = hoursOn(shelter, addDays(today, ahead))
    if (hours === 'unknown') break
    if (hours === 'closed' || (ahead === 0 && time >= hours.closes)) continue
    const hasOpened = ahead === 0 && time >= hours.opens
    return hasOpened ? { isOpen: true, hours } : { isOpen: false, next: hours }
  }
  return { isOpen: false, next: null }
}
