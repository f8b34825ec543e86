import type { Listed, Trait } from '@adoption/shared/filter'
import { numbersOf, Rows } from './rows'

/** One trait of every row. Each distinct value is kept once, and a row holds its number. */
export class Column {
  readonly distinct: unknown[] = []
  private readonly codeByKey = new Map<unknown, number>()
  private codes = new Uint32Array(0)
  private length = 0

  constructor(private readonly trait: Trait) {}

  encode(animal: Listed) {
    const value = this.trait(animal)
    const key = typeof value === 'object' ? JSON.stringify(value) : value
    const known = this.codeByKey.get(key)
    if (known !== undefined) return known
    this.codeByKey.set(key, this.distinct.length)
    return this.distinct.push(value) - 1
  }

  codeAt(row: number) {
    return this.codes[row] ?? 0
  }

  set(row: number, code: number) {
    if (row >= this.codes.length) {
      const grown = new Uint32Array(2 * (row + 1))
      grown.set(this.codes)
      this.codes = grown
    }
    this.codes[row] = code
    this.length = Math.max(this.length, row + 1)
  }

  /** Judges each distinct value once. The result may hold rows that are no longer in use. */
  rowsWhere(accepts: (value: unknown) => boolean) {
    const { codes, length } = this
    const verdicts = this.distinct.map(value => Number(accepts(value)))
    if (!verdicts.includes(1)) return new Rows()
    const words = new Uint32Array(Math.ceil(length / 32))
    for (let row = 0; row < length; row++) {
      words[row >>> 5] = (words[row >>> 5] ?? 0) | ((verdicts[codes[row] ?? 0] ?? 0) << row)
    }
    return Rows.fromWords(words)
  }

  /** How many of the rows have each distinct value. */
  countAmong(rows: Rows) {
    const counts = new Uint32Array(this.distinct.length)
    for (const row of numbersOf(rows)) {
      const code = this.codeAt(row)
      counts[code] = (counts[code] ?? 0) + 1
    }
    return counts
  }
}
