import {
  addDays,
  countdown,
  daysBetween,
  type Animal,
  type AnimalFilter,
  type Atlas,
  type Day,
  type Tag,
} from '@adoption/shared'
import { neighboursOf } from './regions'

/** An owner may be this far out about the day. */
const SLACK_DAYS = 2

export interface LostPet {
  /** Its type and looks. */
  looks: AnimalFilter
  district: string
  lostOn: Day
}

/** Its looks only rank the animals, since a shelter's guess at breed or sex may be wrong. */
export const lostPetFilter = (
  { looks, district, lostOn }: LostPet,
  atlas: Atlas
): AnimalFilter => ({
  ...looks,
  region: [district, ...neighboursOf([district], atlas)],
  near: district,
  foundFrom: addDays(lostOn, -SLACK_DAYS),
  stage: 'any',
  sort: 'bestMatch',
})

/** The days for which the animal is still kept for its owner, 0 on the last. Null if it is not. */
export function daysToClaim(animal: Animal, today: Day) {
  const notice = countdown(animal, today)
  return notice?.adoption === 'askAhead' ? daysBetween(today, notice.adoptionOpensAfter) : null
}

export const isSignOfOwner = (tag: Tag) => tag === 'collar' || tag === 'microchip'
