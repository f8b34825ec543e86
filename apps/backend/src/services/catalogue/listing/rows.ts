import { TypedFastBitSet as Rows } from 'typedfastbitset'

/** A set of row numbers. Its `intersection`, `union` and `difference` change it in place. */
export { Rows }

/** One set alone is returned as it is, so the result is only for reading. */
export const unionOf = ([first = new Rows(), ...others]: Rows[]) =>
  others.length === 0 ? first : others.reduce((all, rows) => all.union(rows), first.clone())

/** The library's `array` finds each bit by counting, where one instruction will do. */
export function numbersOf(rows: Rows) {
  const { words } = rows
  const numbers = new Int32Array(rows.size())
  for (let at = 0, found = 0; at < words.length; at++) {
    for (let word = (words[at] ?? 0) | 0; word !== 0; word &= word - 1) {
      numbers[found++] = 32 * at + 31 - Math.clz32(word & -word)
    }
  }
  return numbers
}

export function keepWhere(rows: Rows, isWanted: (row: number) => boolean) {
  for (const row of numbersOf(rows)) if (!isWanted(row)) rows.remove(row)
  return rows
}
