import {
  facetNames,
  facets,
  MAX_FACET_VALUES,
  NO_FILTER,
  type AnimalFilter,
  type Atlas,
  type FacetName,
} from '@adoption/shared'
import { addRegions } from './regions'

/** The fields that narrow a list. A home and a sort only describe and order it. */
export type NarrowingField = Exclude<keyof AnimalFilter, 'near' | 'sort'>

/** One value of one field, which is what a chip shows. */
export interface Choice<Field extends NarrowingField = NarrowingField> {
  field: Field
  value: string
}

export type FilterChange = (change: Partial<AnimalFilter>) => void

/** In the order of the chips. */
const FIELDS = new Set<NarrowingField>([
  'region',
  'withinKm',
  'kind',
  ...facetNames,
  'stage',
  'foundFrom',
  'q',
])

export const isFacet = (field: string): field is FacetName => field in facets

export const choicesOf = (filter: AnimalFilter) =>
  [...FIELDS].flatMap((field): Choice[] => {
    const values = filter[field] === NO_FILTER[field] ? [] : [filter[field] || []].flat()
    return values.map(value => ({ field, value: String(value) }))
  })

export const toggled = (values: readonly string[], value: string) =>
  values.includes(value) ? values.filter(each => each !== value) : [...values, value]

export const choosing = (name: FacetName, values: readonly string[]): Partial<AnimalFilter> => ({
  [name]: [...new Set(values)].slice(0, MAX_FACET_VALUES),
})

export function withChoice(
  filter: AnimalFilter,
  { field, value }: Choice<FacetName | 'q'>,
  atlas: Atlas
): AnimalFilter {
  if (field === 'q') return { ...filter, q: value }
  const values =
    field === 'region' ? addRegions(filter.region, [value], atlas) : [...filter[field], value]
  return { ...filter, ...choosing(field, values) }
}

export const withoutChoice = (filter: AnimalFilter, { field, value }: Choice): AnimalFilter => ({
  ...filter,
  [field]: isFacet(field) ? filter[field].filter(each => each !== value) : NO_FILTER[field],
})

/** Home is no condition, so it outlives a reset. */
export const cleared = ({ near }: AnimalFilter): AnimalFilter => ({ ...NO_FILTER, near })

/** With all that is measured from it. */
export const leavingHome = ({ sort }: AnimalFilter): Partial<AnimalFilter> => ({
  near: undefined,
  withinKm: undefined,
  sort: sort === 'nearest' ? NO_FILTER.sort : sort,
})
