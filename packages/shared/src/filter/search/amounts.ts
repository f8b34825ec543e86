import type { Range, Term } from './reading'

interface Unit {
  names: string
  of: 'grams' | 'months'
  /** So many of the unit, as whole grams or months: two years old is 24 to 35 months. */
  spanOf: (amount: number) => Required<Range>
}

const whole = (amount: number, more = 0) => ({ min: amount, max: amount + more })

const UNITS: Unit[] = [
  {
    names: 'kgs?|kilo(?:gram)?s?|[키킬]로(?:그램)?',
    of: 'grams',
    spanOf: kg => whole(Math.round(kg * 1000)),
  },
  { names: 'g|grams?|그램', of: 'grams', spanOf: grams => whole(grams) },
  { names: 'weeks?|주일?', of: 'months', spanOf: weeks => whole(Math.floor(weeks / 4)) },
  { names: 'months?|mos?|개월|달', of: 'months', spanOf: months => whole(Math.floor(months)) },
  { names: 'years?|yrs?|yo|살|세', of: 'months', spanOf: years => whole(12 * years, 11) },
]

/** A weight on its own means about so much. */
const ROUGHLY = 0.15

const NUMBER = String.raw`\d{1,3}(?:\.\d{1,2})?`
const UNDER = 'under|below|(?:less|younger|lighter|smaller)than|미만인?|안되는|안된'
const UP_TO = 'upto|max|atmost|(?:or|and)(?:less|under|younger)|이[하내]인?|까지'
const FROM =
  'over|above|atleast|(?:more|older|heavier)than|(?:or|and)(?:more|over|older)|이상인?|넘[는은]'
const BOUND = `(${UNDER}|${UP_TO}|${FROM}|about|around|약|생후|정도|쯤|추정)?`
const AMOUNT = new RegExp(
  `^${BOUND}(?:(${NUMBER})(?:[-~]|to))?(${NUMBER})(${UNITS.map(({ names }) => names).join('|')})` +
    `(?:old|령|짜리|된)?${BOUND}$`
)
const BIRTH_YEAR = /^born(?:in)?(20\d\d)$|^((?:20)?\d\d)년생$/

const isOneOf = (words: string, ...typed: (string | undefined)[]) =>
  typed.some(word => new RegExp(`^(?:${words})$`).test(word ?? ''))

/** An age or a weight in figures, less its spaces: `3개월`, `2-3yearsold`, `7kg이하`, `2024년생`. */
export function readAmount(typed: string): Term | undefined {
  const [, english, korean = english] = BIRTH_YEAR.exec(typed) ?? []
  if (korean) return { birthYear: [whole(2000 + (Number(korean) % 100))] }

  const [, before, from, to, name, after] = AMOUNT.exec(typed) ?? []
  const unit = name && UNITS.find(({ names }) => isOneOf(names, name))
  if (!unit) return undefined
  const { min } = unit.spanOf(Number(from ?? to))
  const { max } = unit.spanOf(Number(to))
  if (isOneOf(UNDER, before, after)) return { [unit.of]: [{ min: 0, max: Math.max(min - 1, 0) }] }
  if (isOneOf(UP_TO, before, after)) return { [unit.of]: [{ min: 0, max }] }
  if (isOneOf(FROM, before, after)) return { [unit.of]: [{ min }] }
  const slack = unit.of === 'grams' && !from ? Math.round(min * ROUGHLY) : 0
  return { [unit.of]: [{ min: min - slack, max: max + slack }] }
}
