import { MAX_PAGE_SIZE, scoresOf, type Animal } from '@adoption/shared'
import { conditionsOf } from '@adoption/shared/filter'
import { similarTo } from '@adoption/shared/related'
import { firstOf } from './listing/order'
import { select } from './listing/select'
import type { Sources } from './sources'

/** The keys of those found with an animal, and of those in care nearby that look most like it. */
export function relatedTo({ mirror, sceneOf }: Sources, animal: Animal) {
  const scene = sceneOf({})
  const foundWith = mirror.foundWith(animal).sort()
  const similar = similarTo(animal, foundWith, scene, (filter, count) => {
    const rows = select(mirror.listing, scene, Object.values(conditionsOf(filter, scene)))
    return firstOf(mirror.listing, rows, scoresOf(filter, scene), count)
  })
  return { foundWith: foundWith.slice(0, MAX_PAGE_SIZE), similar }
}
