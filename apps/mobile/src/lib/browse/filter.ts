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

interface WiderSearch {
  field: NarrowingField
  filter: AnimalFilter
}

/**
 * The filter without each of its conditions, nearest first. A district gives way to its province,
 * and words are tried on closed animals before they are given up.
 */
export function widerSearches(filter: AnimalFilter, regions: RegionList | undefined) {
  const province = findRegion(regions, filter.region)?.parentCode
  return activeFields(filter).flatMap((field): WiderSearch[] => {
    const values = field === 'region' && province ? [province, undefined] : [NO_FILTER[field]]
    const wider = values.map(value => ({ field, filter: { ...filter, [field]: value } }))
    if (field !== 'q' || filter.stage !== 'inCare') return wider
    return [{ field: 'stage', filter: { ...filter, stage: 'any' } }, ...wider]
  })
}
