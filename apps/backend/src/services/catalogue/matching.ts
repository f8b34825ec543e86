import type { AnimalFilter, Listed } from '@adoption/shared'
import { conditionsOf } from '@adoption/shared/filter'
import { createListing, type Listing } from './listing'
import { select } from './listing/select'
import { memoise } from './memoise'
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

  return (filter: AnimalFilter) => {
    const scene = sceneFor(filter.q)
    const rows = select(batch, scene, Object.values(conditionsOf(filter, scene)))
    return rows.array().map(row => byKey.get(batch.labelAt(row).noticeNo) as A)
  }
}
