import {
  facets,
  MAX_PAGE_SIZE,
  NO_FILTER,
  scoresOf,
  valuesOf,
  type Animal,
  type AnimalFilter,
} from '@adoption/shared'
import { conditionsOf } from '@adoption/shared/filter'
import { firstOf } from './listing/order'
import { select } from './listing/select'
import type { Sources } from './sources'

const MAX_SIMILAR = 10
const LOOKS = ['breed', 'colour', 'age', 'size'] as const
/** The circle widens, at last to the whole country, until it holds enough. */
const CIRCLES_KM = [40, 100, undefined]

/** The keys of those found with an animal, and of those in care nearby that look most like it. */
export function relatedTo({ mirror, sceneOf }: Sources, animal: Animal) {
  const scene = sceneOf({})
  const foundWith = mirror.foundWith(animal).sort()
  const shown = new Set([animal.noticeNo, ...foundWith])
  const likeIt: AnimalFilter = {
    ...NO_FILTER,
    ...Object.fromEntries(LOOKS.map(name => [name, valuesOf(animal, facets[name], scene)])),
    kind: animal.kind,
    near: animal.shelter.regionCode ?? animal.regionCode ?? undefined,
    sort: 'bestMatch',
  }

  const similar = new Set<string>()
  for (const withinKm of CIRCLES_KM) {
    const conditions = Object.values(conditionsOf({ ...likeIt, withinKm }, scene))
    const rows = select(mirror.listing, scene, conditions)
    const best = firstOf(mirror.listing, rows, scoresOf(likeIt, scene), MAX_SIMILAR + shown.size)
    for (const { noticeNo } of best) if (!shown.has(noticeNo)) similar.add(noticeNo)
    if (similar.size >= MAX_SIMILAR) break
  }
  return {
    foundWith: foundWith.slice(0, MAX_PAGE_SIZE),
    similar: [...similar].slice(0, MAX_SIMILAR),
  }
}
