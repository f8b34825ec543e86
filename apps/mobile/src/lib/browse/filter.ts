import { NO_FILTER, type AnimalFilter, type RegionList } from '@adoption/shared'
import { findRegion } from './regions'

export { NO_FILTER }

/** The fields that narrow the list, from the one that an adopter gives up first. */
const NARROWING = ['neutered', 'sex', 'size', 'age', 'stage', 'region', 'q', 'kind'] as const

export type NarrowingField = (typeof NARROWING)[number]

export const activeFields = (filter: AnimalFilter) =>
  NARROWING.filter(field => String(filter[field]) !== String(NO_FILTER[field]))

interface WiderSearch {
  field: NarrowingField
  filter: AnimalFilter
}

/**
 * The filter without each of its conditions, nearest first. A district gives way to its province,
 * and words are tried on closed animals before they are given up.
 */
export function widerSearches(filter: AnimalFilter, regions: RegionList | undefined) {
  const province = findRegion(regions, filter.region[0])?.parentCode
  return activeFields(filter).flatMap((field): WiderSearch[] => {
    const values = field === 'region' && province ? [[province], []] : [NO_FILTER[field]]
    const wider = values.map(value => ({ field, filter: { ...filter, [field]: value } }))
    if (field !== 'q' || filter.stage !== 'inCare') return wider
    return [{ field: 'stage', filter: { ...filter, stage: 'any' } }, ...wider]
  })
}
