import fc from 'fast-check'
import { kindChoices } from '../../api/animal'
import { stages } from '../../rules/notice'
import { facetNames, facets } from '../facets'
import { animalFilterSchema, sorts } from '../schema'

const sometimes = arbitrary =>
  fc.oneof({ arbitrary: fc.constant(undefined), weight: 4 }, { arbitrary, weight: 1 })

/** Valid filters over every facet of the table. `known` has the values that the table cannot list. */
export function arbitraryFilter(known) {
  const any = values => fc.constantFrom(...values)
  const choices = facetNames.map(name => [
    name,
    sometimes(fc.array(any(facets[name].values ?? known[name]), { minLength: 1, maxLength: 4 })),
  ])
  return fc
    .record({
      ...Object.fromEntries(choices),
      kind: sometimes(any(kindChoices)),
      stage: fc.oneof(any(['inCare', 'any']), any(stages)),
      sort: any(sorts),
      q: sometimes(any(known.q)),
      near: fc.option(any(known.region), { nil: undefined }),
      withinKm: sometimes(fc.integer({ min: 1, max: 200 })),
      foundFrom: sometimes(any(known.days)),
    })
    .map(given => animalFilterSchema.safeParse(given).data)
    .filter(filter => filter !== undefined)
}
