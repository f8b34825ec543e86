import {
  daysBetween,
  isInCare,
  koreaDay,
  noticePeriod,
  type Animal,
  type Day,
  type NoticePeriod,
  type Standing,
} from '@adoption/shared'

export type Milestone = { day: Day } & (
  | { type: 'found' | 'today' | 'adoption' | 'missing' }
  | {
      type: 'start' | 'end'
      estimated: boolean
      /** The record's own date, where an estimate has replaced it. */
      impossible: Day | null
    }
  | { type: 'extended' | 'shortened'; from: Day; to: Day }
  | {
      type: 'status'
      standing: Standing
      /** No sync saw it happen, so it was on that day or before. */
      atLatest?: boolean
    }
)

const dayOf = (instant: string) => koreaDay(new Date(instant))

const statusSteps = ({ statusChanges }: Animal) =>
  statusChanges.map(({ seenAt, ...standing }): Milestone => ({
    type: 'status',
    day: dayOf(seenAt),
    standing,
  }))

const changeSteps = ({ noticeChanges }: Animal) =>
  noticeChanges.map(({ seenAt, from, to }): Milestone => ({
    type: to > from ? 'extended' : 'shortened',
    day: dayOf(seenAt),
    from,
    to,
  }))

const bound = (type: 'start' | 'end', day: Day, estimated: boolean, stated: Day | null) =>
  ({ type, day, estimated, impossible: estimated ? stated : null }) satisfies Milestone

/** What has happened to an animal and what is to come, on Korea's calendar. */
export function timeline(animal: Animal, shelterDay: Day): Milestone[] {
  const { start, end, startEstimated, endEstimated, sameDay, adoptionOpensAfter } =
    noticePeriod(animal)
  const inCare = isInCare(animal)
  const statuses = statusSteps(animal)

  // The sort is stable, so this is also the order within one day.
  const milestones: (Milestone | false)[] = [
    { type: 'found', day: animal.foundDate },
    bound('start', start, startEstimated, animal.noticeStart),
    ...changeSteps(animal),
    ...statuses,
    inCare && animal.missingSince !== null && { type: 'missing', day: dayOf(animal.missingSince) },
    inCare && { type: 'today', day: shelterDay },
    bound('end', end, endEstimated, animal.noticeEnd),
    inCare && !sameDay && adoptionOpensAfter > end && { type: 'adoption', day: adoptionOpensAfter },
  ]
  const steps = milestones.filter(step => step !== false).sort((a, b) => daysBetween(b.day, a.day))
  if (inCare) return steps

  const outcome: Milestone = statuses.at(-1) ?? {
    type: 'status',
    day: dayOf(animal.firstSeenAt ?? animal.updatedAt),
    standing: animal,
    atLatest: true,
  }
  const cameFirst = (step: Milestone) => step.type === 'found' || step.day <= outcome.day
  return [...steps.filter(step => step !== outcome && cameFirst(step)), outcome]
}

/** The share of the notice that has passed, from 0 to 1. */
export function noticeProgress({ start, end }: NoticePeriod, today: Day) {
  if (today >= end) return 1
  return today <= start ? 0 : daysBetween(start, today) / daysBetween(start, end)
}
