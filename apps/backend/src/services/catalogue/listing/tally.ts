import { countedFields, type AnimalFilter, type Tally } from '@adoption/shared'
import { conditionsOf, type Dimension, type Scene } from '@adoption/shared/filter'
import type { Listing } from '.'
import type { Rows } from './rows'
import { select } from './select'

const isCounted = ([field]: [string, unknown]) => countedFields.some(name => name === field)

/** A filter's total, and the counts of any facet with that facet's own choice left out. */
export function tallyOf(listing: Listing, scene: Scene, filter: AnimalFilter) {
  const conditions = Object.entries(conditionsOf(filter, scene))
  const alwaysHeld = conditions.filter(it => !isCounted(it)).map(([, condition]) => condition)
  const common = select(listing, scene, alwaysHeld)
  const choices = conditions
    .filter(isCounted)
    .map(([field, condition]) => ({ field, rows: select(listing, scene, [condition], common) }))

  const rowsWithout = (field?: string) =>
    choices
      .filter(choice => choice.field !== field)
      .reduce((left, { rows }) => left.intersection(rows), common.clone())

  function countFew(rows: Rows, dimension: Dimension, values: readonly string[]) {
    const { under } = listing.postingsOf(dimension, scene)
    return new Map(values.map(value => [value, rows.intersection_size(under(value))]))
  }

  /** With hundreds of values, one pass over the rows beats an intersection for each. */
  function countMany(rows: Rows, dimension: Dimension) {
    const column = listing.columnOf(dimension.trait)
    const counts = new Map<string, number>()
    column.countAmong(rows).forEach((count, code) => {
      const values = count > 0 ? dimension.valuesOf(column.distinct[code], scene) : []
      for (const value of values) counts.set(value, (counts.get(value) ?? 0) + count)
    })
    return counts
  }

  const tally: Tally = (field, dimension) =>
    dimension.values
      ? countFew(rowsWithout(field), dimension, dimension.values)
      : countMany(rowsWithout(field), dimension)

  return { total: rowsWithout().size(), tally }
}
