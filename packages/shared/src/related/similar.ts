import { valuesOf, type Listed, type Scene } from '../filter/dimension'
import { facets } from '../filter/facets'
import { NO_FILTER, type AnimalFilter } from '../filter/schema'

const MAX_SIMILAR = 10
const LOOKS = ['breed', 'colour', 'age', 'size'] as const
/** The circle widens, at last to the whole country, until it holds enough. */
const CIRCLES_KM = [40, 100, undefined]

/**
 * The keys of those in care nearby that look most like an animal, other than those found with it.
 * `list` gives a filter's animals in order, at least the first `count`.
 */
export function similarTo(
  animal: Listed,
  foundWith: string[],
  scene: Scene,
  list: (filter: AnimalFilter, count: number) => Pick<Listed, 'noticeNo'>[]
) {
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
    const best = list({ ...likeIt, withinKm }, MAX_SIMILAR + shown.size)
    for (const { noticeNo } of best) if (!shown.has(noticeNo)) similar.add(noticeNo)
    if (similar.size >= MAX_SIMILAR) break
  }
  return [...similar].slice(0, MAX_SIMILAR)
}
