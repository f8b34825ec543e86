import { TypedFastBitSet as Rows } from 'typedfastbitset'
import { reusable } from './reusable'

/** A set of row numbers. Its `intersection`, `union` and `difference` change it in place. */
export { Rows }

const union = new Rows()

export function keepInAny(rows: Rows, sets: Rows[]) {
  const [first] = sets
  if (first && sets.length === 1) return rows.intersection(first)
  union.words.fill(0)
  for (const set of sets) union.union(set)
  return rows.intersection(union)
}

const roomForNumbers = reusable(length => new Int32Array(length))

/** Good until the next call. The library's `array` counts its way to each bit, where one instruction will do. */
export function numbersOf(rows: Rows) {
  const { words } = rows
  const numbers = roomForNumbers(32 * words.length)
  let found = 0
  for (let at = 0; at < words.length; at++) {
    for (let word = (words[at] ?? 0) | 0; word !== 0; word &= word - 1) {
      numbers[found++] = 32 * at + 31 - Math.clz32(word & -word)
    }
  }
  return numbers.subarray(0, found)
}

export function keepWhere(rows: Rows, isWanted: (row: number) => boolean) {
  for (const row of numbersOf(rows)) if (!isWanted(row)) rows.remove(row)
  return rows
}
