import { memoise, type AnimalFilter, type Listed } from '@adoption/shared'
import { conditionsOf, type Condition } from '@adoption/shared/filter'
import { createListing, type Listing } from './listing'
import type { Rows } from './listing/rows'
import { select } from './listing/select'
import type { SceneOf } from './scenes'

/** Indexes a batch of animals once, so that thousands of searches can be tried on it. */
export function matchingAmong<A extends Listed>(
  animals: A[],
  scenesWith: (batch: Listing) => SceneOf
) {
  const batch = createListing()
  for (const animal of animals) batch.put(batch.entryOf(animal))
  const byKey = new Map(animals.map(animal => [animal.noticeNo, animal]))
  const sceneOf = scenesWith(batch)
  const sceneFor = memoise((q: string | undefined) => sceneOf({ q }))

  const judged = new Map<string, Rows>()

  return (filter: AnimalFilter) => {
    const scene = sceneFor(filter.q)
    const { q, withinKm, ...quick } = conditionsOf(filter, scene)
    const rows = select(batch, scene, Object.values(quick))

    /** Words and distances are slow to judge, and many searches share them. */
    function keep(key: string, condition: Condition) {
      const kept = judged.get(key) ?? select(batch, scene, [condition])
      judged.set(key, kept)
      rows.intersection(kept)
    }
    if (q) keep(`q ${filter.q}`, q)
    if (withinKm) keep(`near ${filter.near} ${filter.withinKm}`, withinKm)
    return rows.array().map(row => byKey.get(batch.labelAt(row).noticeNo) as A)
  }
}
