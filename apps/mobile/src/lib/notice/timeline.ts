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
  | { type: 'found' | 'today' | 'adoption' }
  | {
      type: 'start' | 'end'
      estimated: boolean
      /** The record's own date, where an estimate has replaced it. */
      impossible: Day | null
    }
  | { type: 'status'; standing: Standing }
)

/** What has happened to an animal and what is to come, by date. */
export function timeline(animal: Animal, today: Day): Milestone[] {
  const { start, end, startEstimated, endEstimated, sameDay, adoptionOpensAfter } =
    noticePeriod(animal)
  const bound = (type: 'start' | 'end', day: Day, estimated: boolean, stated: Day | null) =>
    ({ type, day, estimated, impossible: estimated ? stated : null }) satisfies Milestone

  // The sort is stable, so this is also the order within one day.
  const milestones: (Milestone | false)[] = [
    { type: 'found', day: animal.foundDate },
    bound('start', start, startEstimated, animal.noticeStart),
    ...animal.statusChanges.map(({ seenAt, ...standing }): Milestone => ({
      type: 'status',
      day: koreaDay(new Date(seenAt)),
      standing,
    })),
    isInCare(animal) && { type: 'today', day: today },
    bound('end', end, endEstimated, animal.noticeEnd),
    isInCare(animal) &&
      !sameDay &&
      adoptionOpensAfter > end && { type: 'adoption', day: adoptionOpensAfter },
  ]
  return milestones.filter(step => step !== false).sort((a, b) => daysBetween(b.day, a.day))
}

/** The share of the notice that has passed, from 0 to 1. */
export function noticeProgress({ start, end }: NoticePeriod, today: Day) {
  if (today >= end) return 1
  return today <= start ? 0 : daysBetween(start, today) / daysBetween(start, end)
}
