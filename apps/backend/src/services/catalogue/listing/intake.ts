import type { Day } from '@adoption/shared'
import { dayNumber, foundDayOf } from '@adoption/shared/filter'
import type { Listing } from '.'

export function foundBefore({ rows, columnOf, labelAt }: Listing, day: Day) {
  const limit = dayNumber(day)
  const earlier = columnOf(foundDayOf).rowsWhere(found => Number(found) < limit)
  return earlier
    .intersection(rows)
    .array()
    .map(row => labelAt(row).noticeNo)
}

/** The number of the earliest day of intake that has ever been listed. */
export const firstFoundDay = ({ columnOf }: Listing) =>
  Math.min(...columnOf(foundDayOf).distinct.map(Number))
