import { conditionsOf } from './conditions'
import { valuesOf, type Dimension, type Listed, type Scene } from './dimension'
import { byKind, facetNames, facets } from './facets'
import { holds } from './matcher'
import type { AnimalFilter } from './schema'
import { byStage } from './standing'
import { kmFrom, whereaboutsOf, type Whereabouts } from './traits'

/** The distances that are offered and counted. `withinKm` takes any other too. */
export const distances = [10, 20, 40, 80, 150] as const

export const countedFields = [...facetNames, 'kind', 'stage', 'withinKm'] as const
export type CountedField = (typeof countedFields)[number]

/** How many animals have each value, among those that the rest of the filter takes. */
export type Tally = (field: CountedField, dimension: Dimension) => Map<string, number>

const byDistanceFrom = (near: string | undefined): Dimension<Whereabouts> => ({
  trait: whereaboutsOf,
  valuesOf(whereabouts, { atlas }) {
    const km = kmFrom(near, whereabouts, atlas) ?? Infinity
    return distances.filter(distance => km <= distance).map(String)
  },
})

/** Fixed values come in their own order. Others come commonest first, if they occur or are chosen. */
export function listCounts(filter: AnimalFilter, tally: Tally) {
  const withinKm = byDistanceFrom(filter.near)
  const dimensions = { ...facets, kind: byKind, stage: byStage, withinKm }

  function countsOf(field: CountedField) {
    if (field === 'withinKm' && !filter.near) return []
    const dimension: Dimension = dimensions[field]
    const counts = tally(field, dimension)
    const counted = (value: string) => ({ value, count: counts.get(value) ?? 0 })
    if (field === 'withinKm') return distances.map(String).map(counted)
    if (dimension.values) return dimension.values.map(counted)
    const values = [...new Set([...counts.keys(), ...[filter[field]].flat()])].sort()
    return values.map(counted).sort((a, b) => b.count - a.count)
  }

  const entries = countedFields.map(field => [field, countsOf(field)])
  return Object.fromEntries(entries) as Record<CountedField, ReturnType<typeof countsOf>>
}

/** What `GET /facets` would answer for these animals, but for the names. */
export function countFacets(animals: Listed[], filter: AnimalFilter, scene: Scene) {
  const conditions = Object.entries(conditionsOf(filter, scene))
  const judged = animals.map(animal => ({
    animal,
    fails: conditions.filter(([, it]) => !holds(it, animal, scene)).map(([field]) => field),
  }))
  const tally: Tally = (field, dimension) => {
    const counts = new Map<string, number>()
    for (const { animal, fails } of judged) {
      const values = fails.every(it => it === field) ? valuesOf(animal, dimension, scene) : []
      for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1)
    }
    return counts
  }
  const total = judged.filter(({ fails }) => fails.length === 0).length
  return { total, facets: listCounts(filter, tally) }
}
