import type { Animal } from '../api/animal'
import type { PhotoSet } from '../api/gallery'
import type { Atlas } from '../places/atlas'
import type { Day } from '../rules/day'
import type { Reading } from './search/reading'

type Unlisted =
  'adoptionSteps' | 'digest' | 'foundWithCount' | 'sharePath' | 'statusChanges' | 'updatedAt'

/** As much of an animal as filters and sorts may read. */
export type Listed = Omit<Animal, keyof PhotoSet | Unlisted>

/** All that a filter's result depends on, beside the animals. */
export interface Scene {
  /** The reader's date, by which notices end and animals age. */
  today: Day
  /** Decides which animals are listed at all, for every reader alike. `today` by default. */
  koreaToday?: Day
  atlas: Atlas
  /** What the filter's text means. Without it, each word is looked for as typed. */
  reading?: Reading | null
}

/**
 * A small, plain value that follows from the animal alone, and that many animals share. The server
 * keeps each distinct one once, and judges it once for all of them.
 */
export type Trait<T = unknown> = (animal: Listed) => T

/** A way to put animals under named values. One animal may have several, or none. */
export interface Dimension<T = unknown, Value extends string = string> {
  /** In the order shown. Without them, the values are whichever the animals have. */
  values?: readonly Value[]
  trait: Trait<T>
  valuesOf(trait: T, scene: Scene): readonly Value[]
  /** The part of the scene that `valuesOf` reads, if any. */
  follows?: (scene: Scene) => Day | Atlas
}

/** A dimension whose values can be read straight from the animal. */
export const readFrom = <Value extends string>(trait: Trait<readonly Value[]>) => ({
  trait,
  valuesOf: (values: readonly Value[]) => values,
})

export const valuesOf = (animal: Listed, dimension: Dimension, scene: Scene) =>
  dimension.valuesOf(dimension.trait(animal), scene)
