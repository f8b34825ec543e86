import type { Animal } from '../api/animal'
import type { AnimalFilter } from '../api/browse'
import { addDays, daysBetween, type Day } from './day'

/** The owner has this long to claim an animal, whatever the length of its notice. */
export const CLAIM_DAYS = 10
export const ENDS_SOON_DAYS = 3
/** Real notices run for 0 to 18 days. One longer than this has a mistyped date. */
const LONGEST_NOTICE_DAYS = 180

export type NoticeDates = Pick<Animal, 'foundDate' | 'noticeStart' | 'noticeEnd'>

export interface NoticePeriod {
  start: Day
  end: Day
  /** The record has no usable start, so the day of intake stands in. */
  startEstimated: boolean
  /** The record has no usable end, so the start plus ten days stands in. */
  endEstimated: boolean
  adoptionOpensAfter: Day
}

export type Urgency = 'running' | 'endsSoon' | 'lastDay' | 'ended'

export interface Countdown extends NoticePeriod {
  urgency: Urgency
  /** 0 on the last day and after it. */
  daysLeft: number
  /** Days since adoption opened; 0 until then. */
  daysWaiting: number
}

function isCredible(start: Day, end: Day) {
  const length = daysBetween(start, end)
  return length >= 0 && length <= LONGEST_NOTICE_DAYS
}

function startOf({ foundDate, noticeStart, noticeEnd }: NoticeDates): Day {
  if (noticeStart) {
    const fitsEnd = noticeEnd !== null && isCredible(noticeStart, noticeEnd)
    const fitsIntake = Math.abs(daysBetween(foundDate, noticeStart)) <= LONGEST_NOTICE_DAYS
    if (fitsEnd || fitsIntake) return noticeStart
  }
  return foundDate
}

/** The record's own dates, with an estimate in place of one that is missing or impossible. */
export function noticePeriod(dates: NoticeDates): NoticePeriod {
  const start = startOf(dates)
  const claimEnd = addDays(start, CLAIM_DAYS)
  const statedEnd = dates.noticeEnd && isCredible(start, dates.noticeEnd) ? dates.noticeEnd : null
  const end = statedEnd ?? claimEnd
  return {
    start,
    end,
    startEstimated: start !== dates.noticeStart,
    endEstimated: statedEnd === null,
    adoptionOpensAfter: end > claimEnd ? end : claimEnd,
  }
}

/** How urgent a notice is, given the days from today to its end. */
export function urgencyOf(daysToEnd: number): Urgency {
  if (daysToEnd < 0) return 'ended'
  if (daysToEnd === 0) return 'lastDay'
  return daysToEnd <= ENDS_SOON_DAYS ? 'endsSoon' : 'running'
}

export const isInCare = ({ status }: Pick<Animal, 'status'>) => status === 'protecting'

/** Null for a closed animal, which shows its outcome instead. */
export function countdown(animal: NoticeDates & Pick<Animal, 'status'>, today: Day) {
  if (!isInCare(animal)) return null
  const period = noticePeriod(animal)
  const daysToEnd = daysBetween(today, period.end)
  return {
    ...period,
    urgency: urgencyOf(daysToEnd),
    daysLeft: Math.max(0, daysToEnd),
    daysWaiting: Math.max(0, daysBetween(period.adoptionOpensAfter, today)),
  } satisfies Countdown
}

const ENDED_RANK = 10_000_000

/**
 * Ascending order for "ending soonest": running notices by soonest end, then ended ones by latest
 * end, then closed animals the same way.
 */
export function endingSoonRank(daysToEnd: number, inCare: boolean) {
  if (!inCare) return 3 * ENDED_RANK - daysToEnd
  return daysToEnd >= 0 ? daysToEnd : ENDED_RANK - daysToEnd
}

/** Whether the `stage` filter takes an animal of this urgency, which is null for a closed one. */
export function isAtStage(stage: AnimalFilter['stage'], urgency: Urgency | null) {
  switch (stage) {
    case 'any':
      return true
    case 'closed':
      return urgency === null
    case 'inCare':
      return urgency !== null
    case 'onNotice':
      return urgency !== null && urgency !== 'ended'
    case 'endsSoon':
      return urgency === 'endsSoon' || urgency === 'lastDay'
    case 'noticeEnded':
      return urgency === 'ended'
  }
}
