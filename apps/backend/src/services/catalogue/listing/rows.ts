import { TypedFastBitSet as Rows } from 'typedfastbitset'

/** A set of row numbers. Its `intersection`, `union` and `difference` change it in place. */
export { Rows }

/** One set alone is returned as it is, so the result is only for reading. */
export const unionOf = ([first = new Rows(), ...others]: Rows[]) =>
  others.length === 0 ? first : others.reduce((all, rows) => all.union(rows), first.clone())

export function keepWhere(rows: Rows, isWanted: (row: number) => boolean) {
  rows.forEach(row => {
    if (!isWanted(row)) rows.remove(row)
  })
  return rows
}
