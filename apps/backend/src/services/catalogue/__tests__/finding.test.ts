import { addDays, koreaDay, MAX_FACET_VALUES } from '@adoption/shared'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { ask, getAnimal, keysOf, listAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const [SEOUL, GANGNAM, BUSAN] = ['6110000', '3220000', '6260000']
let clock = new Date('2027-09-10T03:00:00Z')
let server
const keys = {}

const inDays = days => addDays(koreaDay(clock), days)
const nameOf = key => Object.keys(keys).find(name => keys[name] === key)
const listed = async query => keysOf((await listAnimals(server, query)).items).map(nameOf)
const matched = async query => (await listed(query)).sort()

function admit(name, region, daysAgo, { fields, ...more } = {}) {
  const usual = {
    colorCd: '갈색',
    sexCd: 'M',
    weight: '12(Kg)',
    age: '2022(년생)',
    specialMark: '.',
  }
  keys[name] = server.standIn.insertAnimal({
    kind: 'dog',
    breed: '믹스견',
    region,
    foundDate: inDays(-daysAgo),
    noticeStart: inDays(-daysAgo),
    noticeEnd: inDays(10 - daysAgo),
    fields: { ...usual, sfeSoci: undefined, sfeHealth: undefined, ...fields },
    ...more,
  }).noticeNo
}

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: 0 }, now: () => clock })
  const looks = { colorCd: '흰색', sexCd: 'F', weight: '3(Kg)', specialMark: '온순함' }
  const inYangju = { careRegNo: '1', careNm: '양주 쉼터', careAddr: '경기도 양주시 남면 1' }
  const sameDay = { noticeStart: inDays(-6), noticeEnd: inDays(-6) }
  admit('maltese', '서울특별시 강남구', 3, { breed: '말티즈', fields: looks })
  admit('boarder', '서울특별시 강남구', 1, { fields: inYangju })
  admit('suwon', '경기도 수원시', 13, { fields: { colorCd: '흰색', sexCd: 'Q' } })
  admit('busan', '부산광역시 중구', 2, { fields: { colorCd: '흰색' } })
  admit('infant', '대구광역시 중구', 5, { kind: 'cat', breed: '한국 고양이', ...sameDay })
  await server.sync()
})
afterAll(() => server.close())

test('an animal must have one value of every facet given', async () => {
  expect(await matched({ region: [SEOUL, BUSAN] })).toEqual(['boarder', 'busan', 'maltese'])
  expect(await matched({ sex: ['F', 'U'], colour: 'white' })).toEqual(['maltese', 'suwon'])
  const wish = { kind: 'dog', tag: 'gentle', colour: 'white', size: 'tiny', breed: 'maltese' }
  expect(await listed({ ...wish, near: SEOUL, withinKm: 40, sort: 'nearest' })).toEqual(['maltese'])
})

test('`foundFrom` takes that day and those after it', async () => {
  expect(await listed({ foundFrom: inDays(-2) })).toEqual(['boarder', 'busan'])
})

test("distance runs to the shelter, which without a pin is at its district's centre", async () => {
  const near = { near: GANGNAM, sort: 'nearest' }
  expect(await listed(near)).toEqual(['maltese', 'suwon', 'boarder', 'infant', 'busan'])
  expect(await listed({ ...near, withinKm: 33 })).toEqual(['maltese', 'suwon'])
  const { facets } = await ask(server, '/facets', { ...near, withinKm: 10 })
  expect(facets.withinKm).toContainEqual({ value: '40', count: 3 })
})

test('a same-day notice waits from the day found, and any other from its tenth day', async () => {
  const order = ['infant', 'suwon', 'maltese', 'busan', 'boarder']
  expect(await listed({ sort: 'longestWaiting' })).toEqual(order)
})

test("`bestMatch` hides no animal for a shelter's guess, and puts doubt before denial", async () => {
  const lost = { sort: 'bestMatch', kind: 'dog', breed: 'maltese', colour: 'white', sex: 'F' }
  expect(await listed(lost)).toEqual(['maltese', 'suwon', 'busan', 'boarder'])
  expect(await listed({ ...lost, region: SEOUL })).toEqual(['maltese', 'boarder'])
})

test('a page says how its text was read', async () => {
  const { reading, total } = await listAnimals(server, { q: 'maltise' })
  expect([total, reading.corrections.length]).toEqual([1, 1])
  expect((await listAnimals(server)).reading).toBeNull()
})

describe('breeds and shelters have names', () => {
  const maltese = { value: 'maltese', name: '말티즈', nameEn: 'Maltese' }

  test('in the counts, which keep a chosen value that no animal has', async () => {
    const { facets } = await ask(server, '/facets', { kind: 'cat', breed: 'maltese' })
    expect(facets.breed).toContainEqual({ ...maltese, count: 0 })
  })

  test('and by themselves, for the chips of a saved search', async () => {
    const { placeId } = (await getAnimal(server, keys.boarder)).shelter
    const names = await ask(server, '/facets/names', { breed: ['maltese', 'x'], shelter: placeId })
    expect(names).toMatchObject({ breed: [maltese], shelter: [{ name: '양주 쉼터' }] })
    expect(await listed({ shelter: placeId })).toEqual(['boarder'])
  })
})

test.each([
  ['흰색 말티', 'breed'],
  ['whi', 'colour'],
  ['gent', 'tag'],
  ['수원', 'region'],
  ['양주 쉼', 'shelter'],
])('%s suggests a %s, with the count that its chip gives', async (q, expected) => {
  const { items } = await ask(server, '/suggestions', { q, kind: 'dog' })
  expect(items.map(({ facet }) => facet)).toContain(expected)
  for (const { facet, value, rest, count } of items) {
    expect(await listed({ kind: 'dog', q: rest, [facet]: value })).toHaveLength(count)
    expect(count).toBeGreaterThan(0)
  }
})

test('a value that is already chosen is not suggested', async () => {
  const offered = async more =>
    (await ask(server, '/suggestions', { q: 'whi', ...more })).items.map(({ value }) => value)
  expect(await offered()).toContain('white')
  expect(await offered({ colour: 'white' })).not.toContain('white')
})

test.each([
  ['colour=white&colour=pink', 'invalid_request', /colour.*pink/],
  ['breed=dragon', 'invalid_request', /breed.*dragon/],
  ['shelter=nowhere', 'invalid_request', /shelter.*nowhere/],
  [`region=${SEOUL}&region=999`, 'unknown_region', /region.*999/],
  ['near=999', 'unknown_region', /near.*999/],
  ['withinKm=40', 'invalid_request', /withinKm.*near/],
  [`withinKm=0&near=${SEOUL}`, 'invalid_request', /withinKm/],
  ['sort=nearest', 'invalid_request', /nearest.*near/],
  ['foundFrom=yesterday', 'invalid_request', /foundFrom/],
  ['sex=M&'.repeat(MAX_FACET_VALUES + 1), 'invalid_request', /sex: Too many/],
])('%s is refused by name', async (query, code, cause) => {
  for (const path of ['/animals', '/facets', '/suggestions', '/counts']) {
    const { status, body } = await server.call('GET', `${path}?${query}`)
    expect([status, body.error?.code]).toEqual([400, code])
    expect(body.error.message).toMatch(cause)
  }
})

test('a pin that moves takes its animals along, though their records stay the same', async () => {
  const { shelterId } = await getAnimal(server, keys.maltese)
  const row = server.standIn.shelters().find(({ careRegNo }) => careRegNo === shelterId)
  for (const [lat, names] of [
    [37.497, ['maltese']],
    [37.47, []],
  ]) {
    Object.assign(row, { lat, lng: 127.054 })
    await server.sync()
    expect(await listed({ near: GANGNAM, withinKm: 1 })).toEqual(names)
  }
})

test('a search counts its new animals, and its weekly ones with those closed since', async () => {
  const since = clock.toISOString()
  clock = new Date('2027-09-10T04:00:00Z')
  admit('newcomer', '서울특별시 강남구', 0, { fields: { colorCd: '흰색' } })
  admit('other', '서울특별시 강남구', 0)
  server.standIn.setStatus(keys.busan, 'adopted')
  await server.sync()
  // Four white animals in the two weeks that this server knows of.
  const counts = await ask(server, '/counts', { colour: 'white', since })
  expect(counts).toEqual({ total: 3, newSince: 1, perWeek: 2 })
})

test('a missing record leaves the lists after three days, and still opens', async () => {
  server.standIn.removeAnimal(keys.other)
  await server.sync()
  clock = new Date('2027-09-13T03:00:00Z')
  expect(await listed()).toContain('other')
  clock = new Date('2027-09-14T03:00:00Z')
  expect(await listed({ stage: 'any' })).not.toContain('other')
  expect((await getAnimal(server, keys.other)).status).toBe('protecting')
})
