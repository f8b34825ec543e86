import {
  distances,
  MAX_FACET_VALUES,
  NO_FILTER,
  type AnimalFilter,
  type Atlas,
} from '@adoption/shared'
import { choicesOf, type NarrowingField } from './choices'
import { isDistrict, neighboursOf, provincesOf } from './regions'

export interface WiderSearch {
  how: 'further' | 'neighbours' | 'across' | 'closed' | 'without'
  field: NarrowingField
  filter: AnimalFilter
}

const GIVEN_UP_LAST: NarrowingField[] = ['region', 'withinKm', 'q', 'kind']

/** The filter with one condition eased, from the one that an adopter minds least. */
export function widerSearches(filter: AnimalFilter, atlas: Atlas) {
  const { region, withinKm, q, stage } = filter
  const fields = [...new Set(choicesOf(filter).map(choice => choice.field))]
  const searches: WiderSearch[] = []
  function offer<Field extends NarrowingField>(
    how: WiderSearch['how'],
    field: Field,
    value: AnimalFilter[Field] = NO_FILTER[field]
  ) {
    searches.push({ how, field, filter: { ...filter, [field]: value } })
  }

  for (const km of distances) if (withinKm && km > withinKm) offer('further', 'withinKm', km)

  const around = region.every(code => isDistrict(code, atlas)) ? neighboursOf(region, atlas) : []
  if (around.length > 0 && region.length + around.length <= MAX_FACET_VALUES) {
    offer('neighbours', 'region', [...region, ...around])
  }

  for (const field of [...fields].reverse()) {
    if (!GIVEN_UP_LAST.includes(field)) offer('without', field)
  }

  const provinces = provincesOf(region, atlas)
  if (provinces.some(code => !region.includes(code))) offer('across', 'region', provinces)
  if (region.length > 0) offer(withinKm ? 'without' : 'across', 'region')
  if (withinKm) offer('without', 'withinKm')
  if (q && stage === 'inCare') offer('closed', 'stage', 'any')
  if (q) offer('without', 'q')
  if (fields.includes('kind')) offer('without', 'kind')
  return searches
}
