import { comparePositions, type Animal, type orderOf } from '@adoption/shared'
import { savedAnimals } from '../copies'

/** How far a reader has scrolled down a list. */
export interface Place {
  /** The cards that have been on screen, in the order shown. */
  passed: ReadonlySet<string>
  /** Whether an animal belongs among those. */
  isAbove: (animal: Animal) => boolean
}

export const TOP: Place = { passed: new Set(), isAbove: () => false }

/** By the card as it is now, so that the line stays put whatever becomes of that animal. */
export function above(card: Animal, positionOf: ReturnType<typeof orderOf>) {
  const line = positionOf(card)
  return (animal: Animal) => comparePositions(positionOf(animal), line) < 0
}

/**
 * Passed cards keep their order for as long as they `stay`, and the rest follow them, so none is
 * shown twice. Those that would have to be slipped in above wait for the reader's return to the top.
 */
export function arrange(animals: Animal[], place: Place, stays: (animal: Animal) => boolean) {
  const listed = new Set(animals)
  const passed = savedAnimals(place.passed).filter(animal => listed.has(animal) || stays(animal))
  const unseen = animals.filter(({ noticeNo }) => !place.passed.has(noticeNo))
  const below = unseen.filter(animal => !place.isAbove(animal))
  return { animals: [...passed, ...below], waiting: unseen.length - below.length }
}
