import type { Day } from '@adoption/shared'
import { dayNumber, foundDayOf } from '@adoption/shared/filter'
import type { Listing } from '.'
import { keepWhere } from './rows'

function foundDayAt({ columnOf }: Listing) {
  const column = columnOf(foundDayOf)
  return (row: number) => Number(column.distinct[column.codeAt(row)])
}

export function foundBefore(listing: Listing, day: Day) {
  const [foundDay, limit] = [foundDayAt(listing), dayNumber(day)]
  const rows = keepWhere(listing.rows.clone(), row => foundDay(row) < limit)
  return rows.array().map(row => listing.labelAt(row).noticeNo)
}

/** The number of the earliest day of intake. */
export function firstFoundDay(listing: Listing) {
  const foundDay = foundDayAt(listing)
  let first = Infinity
  listing.rows.forEach(row => (first = Math.min(first, foundDay(row))))
  return first
}
