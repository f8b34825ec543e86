import { NO_FILTER } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { restoreBrowsing } from '..'
import { keepSearch, useNamedSearches } from '../named-searches'
import { followShortcut, replaceSearch, saveSearch, useSavedSearch } from '../saved-search'

const seenUntil = '2027-01-04T03:00:00.000Z'
const filter = () => useSavedSearch.getState().filter
const named = (name, q = name) => ({ name, filter: { ...NO_FILTER, q }, seenUntil })

async function launchWith(stored) {
  await AsyncStorage.clear()
  for (const [key, state] of Object.entries(stored)) {
    await AsyncStorage.setItem(key, JSON.stringify({ state, version: 1 }))
  }
  await restoreBrowsing()
}

beforeEach(() => launchWith({}))

test("a shortcut gives back the adopter's sort, unless another was chosen since", () => {
  saveSearch({ sort: 'longestWaiting' })
  followShortcut({ stage: 'endsSoon', sort: 'endingSoon' })
  saveSearch({ kind: 'cat' })
  saveSearch({ ...filter(), stage: 'inCare' })
  expect(filter().sort).toBe('longestWaiting')

  followShortcut({ stage: 'endsSoon', sort: 'endingSoon' })
  saveSearch({ sort: 'newest' })
  saveSearch({ stage: 'inCare' })
  expect(filter().sort).toBe('newest')
})

test('Nearest does not come back without a home', () => {
  saveSearch({ near: '3000000', sort: 'nearest' })
  followShortcut({ stage: 'endsSoon', sort: 'endingSoon' })
  saveSearch({ near: undefined, stage: 'inCare' })
  expect(filter()).toEqual(NO_FILTER)
})

test('a named search replaces all but the home', () => {
  saveSearch({ near: '3000000', withinKm: 40, q: 'beagle' })
  replaceSearch(JSON.parse(JSON.stringify({ ...NO_FILTER, kind: 'cat' })))
  expect(filter()).toEqual({ ...NO_FILTER, kind: 'cat', near: '3000000' })
})

test('ten searches are kept, each once and under a name of its own', () => {
  for (let n = 0; n < 10; n++) expect(keepSearch(named(`search${n}`))).toBeUndefined()
  expect(keepSearch(named('another'))).toBe('full')
  expect(keepSearch(named('SEARCH1', 'search2'))).toBe('taken')
  expect(keepSearch(named('renamed', 'search2'))).toBeUndefined()
  expect(useNamedSearches.getState().searches).toHaveLength(10)
})

test("another release's values cost no named search", async () => {
  const later = { ...named('later'), filter: { kind: 'cat', colour: ['white', 'merle'] } }
  await launchWith({ 'named-searches': { searches: [later, named('plain')] } })
  expect(useNamedSearches.getState().searches.map(search => search.filter)).toEqual([
    { ...NO_FILTER, kind: 'cat', colour: ['white'] },
    { ...NO_FILTER, q: 'plain' },
  ])
})
