import type { Listed, Trait } from '@adoption/shared/filter'

/** One trait of every row. Each distinct value is kept once, and a row holds its number. */
export class Column {
  readonly distinct: unknown[] = []
  private readonly codeByKey = new Map<string, number>()
  private codes = new Uint32Array(0)

  constructor(private readonly trait: Trait) {}

  encode(animal: Listed) {
    const value = this.trait(animal)
    const key = JSON.stringify(value)
    const code = this.codeByKey.get(key) ?? this.distinct.push(value) - 1
    this.codeByKey.set(key, code)
    return code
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
  }

  /** Answers a question once for each distinct value, however many rows raise it. */
  tabulate<Answer>(answer: (value: unknown) => Answer) {
    const answers = new Array<Answer | undefined>(this.distinct.length)
    return (code: number) => (answers[code] ??= answer(this.distinct[code]))
  }
}
