import { isDeepStrictEqual } from 'node:util'
import { NO_FILTER, type AnimalFilter } from '@adoption/shared'

/** Without its defaults, which are most of its text, since a sync reads every stored search. */
export const toStored = (filter: AnimalFilter): Partial<AnimalFilter> =>
  Object.fromEntries(
    Object.entries(filter).filter(
      ([field, value]) => !isDeepStrictEqual(value, NO_FILTER[field as keyof AnimalFilter])
    )
  )

export const fromStored = (stored: Partial<AnimalFilter>): AnimalFilter => ({
  ...NO_FILTER,
  ...stored,
})
