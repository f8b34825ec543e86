import { animalFilterSchema, facetNames, facets, NO_FILTER, stages } from '@adoption/shared'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { choicesOf, cleared, withoutChoice } from '../choices'
import { toggleDistrict, toggleRegion } from '../regions'
import { widerSearches } from '../wider-searches'
import { atlas } from './atlas'

const codes = atlas.list.items.map(region => region.code)
const valuesOf = name => fc.subarray([...(facets[name].values ?? codes)])
const filters = fc.record({
  ...Object.fromEntries(facetNames.map(name => [name, valuesOf(name)])),
  kind: fc.constantFrom('all', 'dog'),
  stage: fc.constantFrom(...stages),
  q: fc.constantFrom(undefined, 'beagle'),
  near: fc.constant('Hill'),
  withinKm: fc.constantFrom(undefined, 15, 150),
  foundFrom: fc.constantFrom(undefined, '2027-01-04'),
  sort: fc.constant('newest'),
})
const holds = (...property) => fc.assert(fc.property(...property), { seed: 15 })

test('every condition has a chip, and removing them all clears the filter', () => {
  holds(filters, filter => {
    expect(choicesOf(filter).reduce(withoutChoice, filter)).toEqual(cleared(filter))
  })
})

test('every wider search is valid, and every condition is eased by one', () => {
  holds(filters, filter => {
    const searches = widerSearches(filter, atlas)
    for (const search of searches) animalFilterSchema.parse(search.filter)
    for (const { field } of choicesOf(filter)) {
      expect(searches.map(search => search.filter[field])).toContainEqual(NO_FILTER[field])
    }
  })
})

test('a longer way and the neighbours are offered before a wish is given up', () => {
  const filter = { ...NO_FILTER, region: ['Lake'], near: 'Lake', withinKm: 80, colour: ['white'] }
  expect(widerSearches(filter, atlas).slice(0, 4)).toMatchObject([
    { filter: { withinKm: 150 } },
    { filter: { region: ['Lake', 'Hill', 'Plain'] } },
    { filter: { colour: [] } },
    { filter: { region: ['North'] } },
  ])
})

test('no taps choose a district together with its province', () => {
  holds(fc.array(fc.constantFrom(...codes)), taps => {
    const chosen = taps.reduce((sofar, code) => toggleRegion(sofar, code, atlas), [])
    for (const code of chosen) expect(chosen).not.toContain(atlas.find(code).parentCode)
  })
})

test('a province whose last district is unticked is chosen whole, and stays first', () => {
  expect(toggleDistrict(['Hill', 'Port'], 'North', 'Hill', atlas)).toEqual(['North', 'Port'])
  expect(toggleDistrict(['North', 'Port'], 'North', 'Lake', atlas)).toEqual(['Lake', 'Port'])
})
