import type { Condition, Scene } from '@adoption/shared/filter'
import type { Listing } from '.'
import { keepInAny, keepWhere, type Rows } from './rows'

/** The rows for which every condition holds, as the shared matcher would judge them. */
export function select(
  listing: Listing,
  scene: Scene,
  conditions: Condition[],
  among = listing.rows
) {
  const { texts } = listing

  /** Each condition reads only the rows that those before it left undecided. */
  const keepNone = (rows: Rows, parts: Condition[]) =>
    parts.reduce((left, part) => left.difference(narrow(left.clone(), part)), rows)

  function narrow(rows: Rows, condition: Condition): Rows {
    if (rows.isEmpty()) return rows
    switch (condition.type) {
      case 'has': {
        const { under } = listing.postingsOf(condition.dimension, scene)
        return keepInAny(rows, condition.values.map(under))
      }
      case 'where':
        return rows.intersection(listing.columnOf(condition.trait).rowsWhere(condition.accepts))
      case 'ownText':
        keepInAny(
          rows,
          condition.patterns.map(pattern => texts.sift(rows, pattern))
        )
        return keepWhere(rows, row => condition.expression.test(texts.at(row)))
      case 'all':
        return condition.of.reduce(narrow, rows)
      case 'any':
        return rows.difference(keepNone(rows.clone(), condition.of))
      case 'none':
        return keepNone(rows, condition.of)
    }
  }

  return conditions.reduce(narrow, among.clone())
}
