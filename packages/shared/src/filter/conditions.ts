import type { Day } from '../rules/day'
import { birthYearOf, exactly, gramsOf, monthsOn, overlaps, recordedAgeOf } from './amounts'
import type { Dimension, Scene, Trait } from './dimension'
import { byKind, facetNames, facets, type FacetName } from './facets'
import type { AnimalFilter } from './schema'
import type { Range, Reading, Term } from './search/reading'
import { byListing, byStage } from './standing'
import { readLiterally, sharedTexts } from './texts'
import { dayNumber, foundDayOf, kmFrom, whereaboutsOf } from './traits'

/** What a filter asks, as data: the matcher tries it on an animal, and the server on its index. */
export type Condition =
  | { type: 'has'; dimension: Dimension; values: readonly string[] }
  | { type: 'where'; trait: Trait; accepts(trait: unknown): boolean }
  | { type: 'ownText'; patterns: string[]; expression: RegExp }
  | { type: 'all' | 'any' | 'none'; of: Condition[] }

export type Conditions = Partial<Record<keyof AnimalFilter | 'listed', Condition>>

const has = (dimension: Dimension, values: readonly string[]): Condition => ({
  type: 'has',
  dimension,
  values,
})

export const where = <T>(trait: Trait<T>, accepts: (trait: T) => boolean): Condition => ({
  type: 'where',
  trait,
  accepts,
})

const within = <T>(trait: Trait<T>, rangeOf: (trait: T) => Range | null, ranges: Range[] = []) =>
  ranges.map(range => where(trait, value => overlaps(range, rangeOf(value))))

function meaningsOf(term: Term, today: Day): Condition[] {
  const { text: patterns = [], kind, grams, months, birthYear, ...chosen } = term
  const meanings = Object.entries(chosen).map(([name, values]) =>
    has(facets[name as keyof typeof chosen], values)
  )
  if (kind) meanings.push(has(byKind, kind))
  meanings.push(
    ...within(gramsOf, exactly, grams),
    ...within(birthYearOf, exactly, birthYear),
    ...within(recordedAgeOf, age => monthsOn(today, age), months)
  )
  if (patterns.length === 0) return meanings
  const expression = new RegExp(patterns.join('|'))
  const inSharedText = sharedTexts.map(trait => where(trait, text => expression.test(text)))
  return [...meanings, ...inSharedText, { type: 'ownText', patterns, expression }]
}

const conditionOfText = ({ terms, without }: Reading, today: Day): Condition => ({
  type: 'all',
  of: [
    ...terms.map((term): Condition => ({ type: 'any', of: meaningsOf(term, today) })),
    { type: 'none', of: meaningsOf(without, today) },
  ],
})

/** The chosen facets that order the list and exclude nothing from it. */
export const rankingFacets = (filter: AnimalFilter): FacetName[] =>
  filter.sort === 'bestMatch'
    ? facetNames.filter(name => facets[name].guessed && filter[name].length > 0)
    : []

/** All must hold. Each goes by its parameter's name, so that a count can leave its own out. */
export function conditionsOf(filter: AnimalFilter, { atlas, reading, today }: Scene) {
  const { kind, stage, q, near, withinKm, foundFrom } = filter
  const ranking = rankingFacets(filter)
  const conditions: Conditions = {}
  if (kind !== 'all') conditions.kind = has(byKind, [kind])
  for (const name of facetNames) {
    if (filter[name].length === 0 || ranking.includes(name)) continue
    conditions[name] = has(facets[name], filter[name])
  }
  conditions.listed = has(byListing, ['listed'])
  conditions.stage = has(byStage, [stage])
  if (foundFrom) {
    const firstDay = dayNumber(foundFrom)
    conditions.foundFrom = where(foundDayOf, day => day >= firstDay)
  }
  if (withinKm) {
    conditions.withinKm = where(
      whereaboutsOf,
      at => (kmFrom(near, at, atlas) ?? Infinity) <= withinKm
    )
  }
  if (q) conditions.q = conditionOfText(reading ?? readLiterally(q), today)
  return conditions
}
