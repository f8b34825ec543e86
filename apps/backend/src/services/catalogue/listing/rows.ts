import { TypedFastBitSet as Rows } from 'typedfastbitset'

/** A set of row numbers. Its `intersection`, `union` and `difference` change it in place. */
export { Rows }

/** One set alone is returned as it is, so the result is only for reading. */
export const unionOf = ([first = new Rows(), ...others]: Rows[]) =>
  others.length === 0 ? first : others.reduce((all, rows) => all.union(rows), first.clone())

/** The library's `forEach` finds each bit by counting, where one instruction will do. */
export function forEachRow({ words }: Rows, visit: (row: number) => void) {
  for (let at = 0; at < words.length; at++) {
    for (let word = (words[at] ?? 0) | 0; word !== 0; word &= word - 1) {
      visit(32 * at + 31 - Math.clz32(word & -word))
    }
  }
}

export function keepWhere(rows: Rows, isWanted: (row: number) => boolean) {
  forEachRow(rows, row => {
    if (!isWanted(row)) rows.remove(row)
  })
  return rows
}
