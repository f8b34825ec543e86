import { endingSoonRank } from '../rules/notice'
import { rankingFacets } from './conditions'
import type { Listed, Scene, Trait } from './dimension'
import { facets, type Facet } from './facets'
import type { AnimalFilter, Sort } from './schema'
import { dayNumber, firstSeenOf, foundDayOf, kmFrom, noticeDaysOf, whereaboutsOf } from './traits'

/** An animal's rank is the sum of its scores, and the lowest rank comes first. */
export interface Score {
  trait: Trait
  of(trait: unknown): number
}

const score = <T>(trait: Trait<T>, of: (trait: T) => number): Score => ({ trait, of })

// One step of distance outweighs any date, and one point of likeness any distance.
const ANY_DATE = 2 ** 22
const ANY_DISTANCE = 2 ** 14
const STEPS_PER_KM = 10

const newestFirst = score(foundDayOf, day => -day)

const nearestFirst = ({ near }: AnimalFilter, { atlas }: Scene) =>
  score(whereaboutsOf, whereabouts => {
    const km = kmFrom(near, whereabouts, atlas) ?? Infinity
    return Math.min(Math.round(km * STEPS_PER_KM), ANY_DISTANCE - 1) * ANY_DATE
  })

/** A facet that fits outweighs all else. Not knowing is better than saying otherwise. */
const POINTS = { facet: 256, value: 2, unknown: 1 }

const likestFirst = (facet: Facet, chosen: readonly string[], scene: Scene) =>
  score(facet.trait, trait => {
    const values = facet.valuesOf(trait, scene)
    const shared = values.filter(value => chosen.includes(value)).length
    const doubt = values.every(value => value === facet.unknown) ? POINTS.unknown : 0
    const points = shared > 0 ? POINTS.facet + (shared - 1) * POINTS.value : doubt
    return -points * ANY_DISTANCE * ANY_DATE
  })

const SCORES: Record<Sort, (filter: AnimalFilter, scene: Scene) => Score[]> = {
  newest: () => [newestFirst],
  endingSoon(_, scene) {
    const today = dayNumber(scene.today)
    return [score(noticeDaysOf, ({ ends, inCare }) => endingSoonRank(ends - today, inCare))]
  },
  nearest: (filter, scene) => [nearestFirst(filter, scene), newestFirst],
  longestWaiting: () => [
    score(noticeDaysOf, ({ inCare, waitsFrom, found }) => {
      const waitRank = inCare ? waitsFrom : ANY_DATE + waitsFrom
      return waitRank * ANY_DATE + found
    }),
  ],
  bestMatch: (filter, scene) => [
    ...rankingFacets(filter).map(name => likestFirst(facets[name], filter[name], scene)),
    ...(filter.near ? [nearestFirst(filter, scene)] : []),
    newestFirst,
  ],
}

export const scoresOf = (filter: AnimalFilter, scene: Scene) => SCORES[filter.sort](filter, scene)

/** Where an animal stands in a list. No two have the same. */
export interface Position {
  rank: number
  firstSeen: number
  noticeNo: string
}

/** Of equal ranks, the animal that the server learned of last comes first. */
export const comparePositions = (a: Position, b: Position) =>
  a.rank - b.rank ||
  b.firstSeen - a.firstSeen ||
  (a.noticeNo < b.noticeNo ? -1 : Number(a.noticeNo !== b.noticeNo))

export function orderOf(filter: AnimalFilter, scene: Scene) {
  const scores = scoresOf(filter, scene)
  return (animal: Listed): Position => ({
    rank: scores.reduce((sum, { trait, of }) => sum + of(trait(animal)), 0),
    firstSeen: firstSeenOf(animal),
    noticeNo: animal.noticeNo,
  })
}

export function sortAnimals<A extends Listed>(animals: A[], filter: AnimalFilter, scene: Scene) {
  const positionOf = orderOf(filter, scene)
  return animals
    .map(animal => ({ animal, position: positionOf(animal) }))
    .sort((a, b) => comparePositions(a.position, b.position))
    .map(({ animal }) => animal)
}
