import type { AnimalFilter, RegionList } from '@adoption/shared'
import { findRegion } from './regions'

/** Every field is named, so that spreading this over a filter clears it. */
export const NO_FILTER = {
  region: undefined,
  kind: 'all',
  sort: 'newest',
  stage: 'inCare',
  q: undefined,
  sex: undefined,
  neutered: undefined,
  age: undefined,
  size: undefined,
} satisfies Record<keyof AnimalFilter, unknown> & AnimalFilter

/** The fields that narrow the list, from the one that an adopter gives up first. */
const NARROWING = ['neutered', 'sex', 'size', 'age', 'stage', 'region', 'q', 'kind'] as const

export type NarrowingField = (typeof NARROWING)[number]

export const activeFields = (filter: AnimalFilter) =>
  NARROWING.filter(field => filter[field] !== NO_FILTER[field])

/** The filter with one field a step wider: a district gives way to its province. */
export function widen(
  filter: AnimalFilter,
  field: NarrowingField,
  regions?: RegionList
): AnimalFilter {
  if (field !== 'region') return { ...filter, [field]: NO_FILTER[field] }
  return { ...filter, region: findRegion(regions, filter.region)?.parentCode ?? undefined }
}
