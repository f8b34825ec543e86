import type { Listing } from '../../db/schema/directory'

const timetableOf = (listing?: Listing) => ({
  weekdayHours: listing?.weekdayHours ?? null,
  weekendHours: listing?.weekendHours ?? null,
  weekdayAdoptionHours: listing?.weekdayAdoptionHours ?? null,
  weekendAdoptionHours: listing?.weekendAdoptionHours ?? null,
  closedOn: listing?.closedOn ?? [],
})

/** Each district types a shelter's hours anew. These are the ones that most of them give. */
export function hoursOf(listings: Listing[]) {
  const timed = listings.filter(each => each.weekdayHours ?? each.weekdayAdoptionHours)
  const spelled = timed.map(listing => JSON.stringify(timetableOf(listing)))
  const votes = spelled.map(one => spelled.filter(other => other === one).length)
  return timetableOf(timed[votes.indexOf(Math.max(...votes))] ?? listings[0])
}
