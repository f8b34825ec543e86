import {
  addDays,
  countFacets,
  createAtlas,
  koreaDay,
  matcherOf,
  rankingFacets,
  sortAnimals,
} from '@adoption/shared'
import fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { arbitraryFilter } from '../../../../../../packages/shared/src/filter/__tests__/arbitrary-filter'
import { ask, keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const SEARCHES = [
  ...[
    '흰색 강아지',
    'black cat',
    '서울 경기',
    '입질 없는',
    '말ㅌ',
    '공원',
    '보호센터',
    '버스 정류ㅈ',
  ],
  ...['2027', '-0', '1', '앞', '(', '학교앞 순함', '없는말'],
  ...['3개월', 'under 7 kg', '2020년생', 'healthy tuxedo', 'cute'],
]

let clock = new Date('2027-06-29T03:00:00Z')
let server

beforeAll(async () => {
  const standIn = { animals: 300, days: 180, inCareShare: 0.7 }
  server = await startTestServer({ standIn, now: () => clock, env: { RESPONSE_CACHE_MB: '0' } })
})
afterAll(() => server.close())

const inDays = days => addDays(koreaDay(clock), days)
const everSeen = new Set()

/** Every animal that was ever listed, as it is now, and filters that suit them. */
async function survey(seed) {
  for (const key of keysOf(await walkAnimals(server, { stage: 'any' }))) everSeen.add(key)
  const animals = [...(await server.services.catalogue.findMany([...everSeen])).values()]
  const regions = await ask(server, '/regions')
  const provinces = regions.items.filter(({ level }) => level === 'province')
  const filters = arbitraryFilter({
    region: [...provinces, ...regions.former.slice(0, 4)]
      .map(({ code }) => code)
      .concat(animals.slice(0, 10).map(({ regionCode }) => regionCode)),
    breed: animals.map(({ breedKey }) => breedKey ?? 'maltese'),
    shelter: animals.map(({ shelter }) => shelter.placeId),
    q: SEARCHES,
    days: [-120, -30, -3].map(inDays),
  })
  const queries = fc.tuple(filters, fc.constantFrom(-1, 0, 1).map(inDays))
  return {
    animals,
    atlas: createAtlas(regions),
    queries: fc.sample(queries, { seed, numRuns: 50 }),
  }
}

const withoutNames = body =>
  JSON.parse(JSON.stringify(body, (key, it) => (/^name/.test(key) ? undefined : it)))

async function expectAgreement(seed) {
  const { animals, atlas, queries } = await survey(seed)
  const alerted = server.services.catalogue.matching(animals)
  let fruitful = 0
  for (const [filter, today] of queries) {
    const query = { ...filter, today }
    const { reading, total } = await listAnimals(server, { ...query, limit: 1 })
    const scene = { today, koreaToday: inDays(0), atlas, reading }
    const expected = keysOf(sortAnimals(animals.filter(matcherOf(filter, scene)), filter, scene))
    const hint = JSON.stringify(query)
    expect([total, keysOf(await walkAnimals(server, query))], hint).toEqual([
      expected.length,
      expected,
    ])
    expect(withoutNames(await ask(server, '/facets', query)), hint).toEqual(
      countFacets(animals, filter, scene)
    )
    if (today === inDays(0)) expect(keysOf(alerted(filter)).sort(), hint).toEqual(expected.sort())
    if (total > 0) fruitful++
  }
  expect(fruitful).toBeGreaterThan(queries.length / 3)
}

test('the index lists, orders and counts as the plain matcher does', () => expectAgreement(1))

test('it still does once animals have come, changed, gone missing and grown old', async () => {
  const { standIn } = server
  const keys = [...everSeen]
  for (const key of keys.slice(0, 10)) standIn.setStatus(key, 'adopted')
  for (const key of keys.slice(10, 13)) standIn.removeAnimal(key)
  for (const key of keys.slice(13, 30)) {
    standIn.updateAnimal(key, { colorCd: '흰색', sexCd: 'Q', specialMark: '입질 있음, 3개월' })
  }
  await server.sync()
  clock = new Date('2027-07-04T03:00:00Z')
  await server.sync()
  for (let n = 0; n < 10; n++) standIn.insertAnimal()
  await server.sync()
  await expectAgreement(2)
  expect((await listAnimals(server, { stage: 'any' })).total).toBeLessThan(everSeen.size - 3)
})

test("a value's count is the total of the list with that value alone in its facet", async () => {
  const { queries } = await survey(3)
  for (const [filter] of queries.filter(([it]) => rankingFacets(it).length === 0).slice(0, 10)) {
    const { facets } = await ask(server, '/facets', filter)
    for (const [name, [first, second = first]] of Object.entries(facets)) {
      if (!second) continue
      const { total } = await listAnimals(server, { ...filter, [name]: second.value, limit: 1 })
      expect(second.count, `${name} of ${JSON.stringify(filter)}`).toBe(total)
    }
  }
})
