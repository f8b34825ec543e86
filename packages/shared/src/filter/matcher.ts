import { conditionsOf, type Condition } from './conditions'
import { valuesOf, type Listed, type Scene } from './dimension'
import type { AnimalFilter } from './schema'
import { ownTextOf } from './texts'

export function holds(condition: Condition, animal: Listed, scene: Scene): boolean {
  const holdsHere = (part: Condition) => holds(part, animal, scene)
  switch (condition.type) {
    case 'has':
      return valuesOf(animal, condition.dimension, scene).some(it => condition.values.includes(it))
    case 'where':
      return condition.accepts(condition.trait(animal))
    case 'ownText':
      return condition.expression.test(ownTextOf(animal))
    case 'all':
      return condition.of.every(holdsHere)
    case 'any':
      return condition.of.some(holdsHere)
    case 'none':
      return !condition.of.some(holdsHere)
  }
}

/** Whether the list of this filter shows an animal. */
export function matcherOf(filter: AnimalFilter, scene: Scene) {
  const all: Condition = { type: 'all', of: Object.values(conditionsOf(filter, scene)) }
  return (animal: Listed) => holds(all, animal, scene)
}
