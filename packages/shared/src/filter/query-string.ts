import { foldText } from '../rules/text'
import { rankingFacets } from './conditions'
import { animalFilterSchema, NO_FILTER, type AnimalFilter } from './schema'

const FIELDS = (Object.keys(NO_FILTER) as (keyof AnimalFilter)[]).sort()

/** One spelling for one list, whatever the order of its choices. Defaults are left out. */
export function toQueryString(filter: AnimalFilter) {
  const query = new URLSearchParams()
  for (const field of FIELDS) {
    if (filter[field] === NO_FILTER[field]) continue
    const values = [filter[field] ?? []].flat().map(value => String(value).trim())
    for (const value of new Set(values.sort())) if (value) query.append(field, value)
  }
  return query.toString()
}

/** Undefined unless it is a valid filter. Parameters that other sites add to a link are ignored. */
export function fromQueryString(text: string): AnimalFilter | undefined {
  const query = new URLSearchParams(text)
  const given = FIELDS.map(field => {
    const values = query.getAll(field).filter(value => value !== '')
    return [field, values.length > 1 ? values : values[0]]
  })
  return animalFilterSchema.safeParse(Object.fromEntries(given)).data
}

/** The same animals in the default order. Wishes that only rank them go with the sort. */
export const withoutOrder = (filter: AnimalFilter): AnimalFilter => ({
  ...filter,
  ...Object.fromEntries(rankingFacets(filter).map(name => [name, []])),
  sort: NO_FILTER.sort,
})

/** The same for two filters that differ only in how they are sorted, ordered or typed. */
export function searchKey(filter: AnimalFilter) {
  const words = new Set(foldText(filter.q ?? '').split(' '))
  return toQueryString({
    ...withoutOrder(filter),
    q: [...words].sort().join(' '),
    near: filter.withinKm === undefined ? undefined : filter.near,
  })
}
