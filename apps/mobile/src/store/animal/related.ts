import { matcherOf, sortAnimals, type Animal, type Scene } from '@adoption/shared'
import { companyOf, similarTo } from '@adoption/shared/related'
import { keysOf, type Copies } from './copies'

/** The keys of an animal's relations among the device's copies, by the server's rules. */
export function relatedAmong(copies: Copies, animal: Animal, scene: Scene) {
  const others = [...copies].flatMap(([key, copy]) => (key === animal.noticeNo ? [] : copy.animal))
  const company = animal.foundWithCount > 0 && companyOf(animal)
  const foundWith = company ? keysOf(others.filter(other => companyOf(other) === company)) : []
  const similar = similarTo(animal, foundWith, scene, filter => {
    // The likest of so few may be nothing like it, so breed and colour must fit.
    const isAlike = matcherOf({ ...filter, age: [], size: [], sort: 'newest' }, scene)
    return sortAnimals(others.filter(isAlike), filter, scene)
  })
  return { foundWith, similar }
}
