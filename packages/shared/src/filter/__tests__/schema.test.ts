import fc from 'fast-check'
import { expect, test } from 'vitest'
import { facetNames } from '../facets'
import { fromQueryString, searchKey, toQueryString } from '../query-string'
import { animalFilterSchema, NO_FILTER } from '../schema'
import { arbitraryFilter } from './arbitrary-filter'

const filters = arbitraryFilter({
  region: ['6110000', '3220000'],
  breed: ['maltese', 'poodle'],
  shelter: ['a1', 'b2'],
  q: ['흰 말티즈', 'a&b=c+d%20#', '🐶'],
  days: ['2027-01-01'],
})
const parse = given => animalFilterSchema.parse(given)

test('a filter with single values, as 0.1.0 saved them, parses', () => {
  const saved = { region: '6110000', kind: 'cat', sort: 'newest', stage: 'inCare', size: 'small' }
  expect(parse(saved)).toEqual({ ...NO_FILTER, region: ['6110000'], kind: 'cat', size: ['small'] })
})

test('a filter survives its query string', () => {
  expect(toQueryString(NO_FILTER)).toBe('')
  const survives = filter => void expect(fromQueryString(toQueryString(filter))).toEqual(filter)
  fc.assert(fc.property(filters, survives), { seed: 1 })
})

test('the same choices in another order, or made twice, are the same filter', () => {
  const isAlike = filter => {
    const doubled = facetNames.map(name => [name, [...filter[name].toReversed(), ...filter[name]]])
    const other = Object.fromEntries([...Object.entries(filter).reverse(), ...doubled])
    expect(parse(other)).toEqual(filter)
    expect(toQueryString(other)).toBe(toQueryString(filter))
  }
  fc.assert(fc.property(filters, isAlike), { seed: 1 })
})

test("a link may carry blanks and other sites' parameters, but no wrong value", () => {
  expect(fromQueryString('?kind=cat&sex=&fbclid=1')).toEqual({ ...NO_FILTER, kind: 'cat' })
  for (const text of ['colour=pink', 'kind=cat&kind=dog', 'withinKm=40', 'sort=nearest']) {
    expect(fromQueryString(text)).toBeUndefined()
  }
})

test('searches have one key when they take the same animals', () => {
  const keyOf = given => searchKey(parse(given))
  expect(keyOf({ q: 'White  Poodle', near: '1', sort: 'nearest' })).toBe(
    keyOf({ q: 'poodle white' })
  )
  expect(keyOf({ sex: 'F', sort: 'bestMatch' })).toBe(keyOf({}))
  expect(keyOf({ sex: 'F' })).not.toBe(keyOf({}))
  expect(keyOf({ near: '1', withinKm: 40 })).not.toBe(keyOf({ near: '2', withinKm: 40 }))
})
