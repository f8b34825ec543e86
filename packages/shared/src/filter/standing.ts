import { isAtStage, listedUntil, stages, urgencyOf, type Stage } from '../rules/notice'
import type { Dimension, Listed, Scene } from './dimension'
import { dayNumber, foundDayOf, noticeDaysOf, type NoticeDays } from './traits'

/** Older records that still say "in care" are mostly ones that nobody closed. */
export const LISTED_DAYS = 180

export function stagesOn(day: number, { inCare, sameDay, ends, waitsFrom }: NoticeDays) {
  const urgency = inCare ? urgencyOf(ends - day) : null
  return stages.filter(stage => isAtStage(stage, urgency, sameDay || day > waitsFrom))
}

export const byStage: Dimension<NoticeDays, Stage> = {
  values: stages,
  trait: noticeDaysOf,
  follows: ({ today }) => today,
  valuesOf: (notice, { today }) => stagesOn(dayNumber(today), notice),
}

function lastListedDayOf(animal: Listed) {
  const ifMissing = listedUntil(animal)
  return Math.min(foundDayOf(animal) + LISTED_DAYS, ifMissing ? dayNumber(ifMissing) : Infinity)
}

const listingDay = ({ today, koreaToday = today }: Scene) => koreaToday

export const byListing: Dimension<number, 'listed'> = {
  trait: lastListedDayOf,
  follows: listingDay,
  valuesOf: (lastDay, scene) => (dayNumber(listingDay(scene)) <= lastDay ? ['listed'] : []),
}
