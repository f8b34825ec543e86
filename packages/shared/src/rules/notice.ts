import type { Animal } from '../api/animal'
import { addDays, daysBetween, koreaDay, type Day } from './day'

/** The owner has this long to claim an animal, whatever the length of its notice. */
export const CLAIM_DAYS = 10
export const ENDS_SOON_DAYS = 3
const LATEST_START_DAYS = 180
/** An end that lay this far ahead when it was set has a mistyped year. */
const YEAR_DAYS = 365
const MISSING_LISTED_DAYS = 3

export type NoticeDates = Pick<Animal, 'foundDate' | 'noticeStart' | 'noticeEnd' | 'noticeChanges'>

export interface NoticePeriod {
  start: Day
  end: Day
  /** The record has no usable start, so the day of intake stands in. */
  startEstimated: boolean
  /** The record has no usable end, so the start plus ten days stands in. */
  endEstimated: boolean
  /** It ends on the day it starts. That is mostly an infant's, and often has no waiting period. */
  sameDay: boolean
  adoptionOpensAfter: Day
}

export type Urgency = 'running' | 'endsSoon' | 'lastDay' | 'ended'

/**
 * What an adopter can do today: ask ahead while the owner may still claim the animal, ask now since
 * a same-day notice often has no wait, or adopt.
 */
export type Adoption = 'askAhead' | 'askNow' | 'open'

export interface Countdown extends NoticePeriod {
  urgency: Urgency
  adoption: Adoption
  /** 0 on the last day and after it. */
  daysLeft: number
  /** Days since adoption opened; 0 until then. */
  daysWaiting: number
}

function credibleEnd(start: Day, { noticeEnd: end, noticeChanges }: NoticeDates) {
  if (end === null || end < start) return null
  const movedAt = noticeChanges.at(-1)?.seenAt
  const setOn = movedAt ? koreaDay(new Date(movedAt)) : start
  return daysBetween(setOn, end) < YEAR_DAYS ? end : null
}

function startOf(dates: NoticeDates): Day {
  const { foundDate, noticeStart } = dates
  if (noticeStart === null) return foundDate
  const fitsIntake = Math.abs(daysBetween(foundDate, noticeStart)) <= LATEST_START_DAYS
  return fitsIntake || credibleEnd(noticeStart, dates) ? noticeStart : foundDate
}

/** The record's own dates, with an estimate in place of one that is missing or impossible. */
export function noticePeriod(dates: NoticeDates): NoticePeriod {
  const start = startOf(dates)
  const claimEnd = addDays(start, CLAIM_DAYS)
  const statedEnd = credibleEnd(start, dates)
  // A slip in a second extension does not undo the first.
  const end = statedEnd ?? (dates.noticeEnd && dates.noticeChanges.at(-1)?.to) ?? claimEnd
  const sameDay = end === start
  const ownerHasUntil = end > claimEnd ? end : claimEnd
  return {
    start,
    end,
    startEstimated: start !== dates.noticeStart,
    endEstimated: statedEnd === null,
    sameDay,
    adoptionOpensAfter: sameDay ? dates.foundDate : ownerHasUntil,
  }
}

/** The changes of a notice, once its record has been seen with these dates. */
export function noticeChangesAfter(old: NoticeDates, dates: NoticeDates, seenAt: string) {
  const earlier = old.noticeChanges
  if (dates.noticeEnd === null || dates.noticeEnd === old.noticeEnd) return earlier
  const change = { seenAt, from: noticePeriod(old).end, to: dates.noticeEnd }
  const noticeChanges = [...earlier, change]
  const isSlip = noticePeriod({ ...dates, noticeChanges }).endEstimated
  return isSlip || change.from === change.to ? earlier : noticeChanges
}

/** How urgent a notice is, given the days from today to its end. */
export function urgencyOf(daysToEnd: number): Urgency {
  if (daysToEnd < 0) return 'ended'
  if (daysToEnd === 0) return 'lastDay'
  return daysToEnd <= ENDS_SOON_DAYS ? 'endsSoon' : 'running'
}

export const isInCare = ({ status }: Pick<Animal, 'status'>) => status === 'protecting'

function adoptionOn(today: Day, { start, sameDay, adoptionOpensAfter }: NoticePeriod): Adoption {
  if (sameDay) return daysBetween(start, today) > CLAIM_DAYS ? 'open' : 'askNow'
  return today > adoptionOpensAfter ? 'open' : 'askAhead'
}

/** Null for a closed animal, which shows its outcome instead. */
export function countdown(animal: NoticeDates & Pick<Animal, 'status'>, today: Day) {
  if (!isInCare(animal)) return null
  const period = noticePeriod(animal)
  const daysToEnd = daysBetween(today, period.end)
  return {
    ...period,
    urgency: urgencyOf(daysToEnd),
    adoption: adoptionOn(today, period),
    daysLeft: Math.max(0, daysToEnd),
    daysWaiting: daysToEnd > 0 ? 0 : Math.max(0, daysBetween(period.adoptionOpensAfter, today)),
  } satisfies Countdown
}

/** The last day on which a record that the national list lacks is still in ours. */
export const listedUntil = ({ missingSince }: { missingSince: Date | string | null }) =>
  missingSince ? addDays(koreaDay(new Date(missingSince)), MISSING_LISTED_DAYS) : null

/** The shelter's own steps, while the animal is in care and their dates run. */
export function adoptionStepsOn(animal: Pick<Animal, 'adoptionSteps' | 'status'>, today: Day) {
  const steps = isInCare(animal) ? animal.adoptionSteps : null
  return steps && (steps.from ?? today) <= today && today <= (steps.to ?? today) ? steps : null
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

export const stages = [
  'inCare',
  'onNotice',
  'endsSoon',
  'noticeEnded',
  'adoptable',
  'closed',
  'any',
] as const
export type Stage = (typeof stages)[number]

/** Whether the `stage` filter takes an animal of this urgency, which is null for a closed one. */
export function isAtStage(stage: Stage, urgency: Urgency | null, waitIsOver = false) {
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
    case 'adoptable':
      return urgency !== null && waitIsOver
  }
}
