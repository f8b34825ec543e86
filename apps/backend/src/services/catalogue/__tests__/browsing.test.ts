import { addDays, countdown, isAtStage, koreaDay, stages } from '@adoption/shared'
import { get } from 'node:http'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'
import { getAnimal, keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const now = new Date('2027-03-10T03:00:00Z')
let server
let all

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: 600 }, now: () => now })
  all = await walkAnimals(server, { stage: 'any' })
})
afterAll(() => server.close())

async function insert(animal) {
  const row = server.standIn.insertAnimal(animal)
  await server.sync()
  return getAnimal(server, row.noticeNo)
}

test.each([
  [{ kind: 'cat' }, a => a.kind === 'cat'],
  [{ sex: 'F', neutered: 'Y' }, a => a.sex === 'F' && a.neutered === 'Y'],
  [{ age: 'young' }, a => a.birthYear >= 2026],
  [{ age: 'adult' }, a => a.birthYear >= 2020 && a.birthYear <= 2025],
  [{ age: 'senior' }, a => a.birthYear && a.birthYear <= 2019],
  [{ size: 'small' }, a => a.weightKg && a.weightKg < 10],
  [{ size: 'medium' }, a => a.weightKg >= 10 && a.weightKg < 25],
  [{ size: 'large' }, a => a.weightKg >= 25],
])('%j gives just those animals, newest first', async (filter, fits) => {
  const listed = await walkAnimals(server, { ...filter, stage: 'any' })
  const dates = listed.map(animal => animal.foundDate)
  expect(listed.length).toBeGreaterThan(0)
  expect(listed).toEqual(all.filter(fits))
  expect(dates).toEqual(dates.toSorted().reverse())
})

test.each([-1, 0, 1])(
  "stages agree with the badges on a device %i days from Korea's",
  async days => {
    const today = addDays(koreaDay(now), days)
    const isAt = (stage, notice) =>
      isAtStage(stage, notice?.urgency ?? null, notice?.adoption !== 'askAhead')
    const at = stage => all.filter(a => isAt(stage, countdown(a, today)))
    const urgent = {
      endsSoon: at('endsSoon').length,
      noticeEnded: at('noticeEnded').length,
      adoptable: at('adoptable').length,
    }
    for (const stage of stages) {
      expect(keysOf(await walkAnimals(server, { stage, today }))).toEqual(keysOf(at(stage)))
      const total = at(stage).length
      expect(await listAnimals(server, { stage, today })).toMatchObject({ total, urgent })
    }
  }
)

describe('search', () => {
  let beagle
  beforeAll(async () => {
    const fields = {
      colorCd: '기타(살구색)',
      specialMark: '파란 하네스, 100%',
      happenPlace: '도산공원',
    }
    beagle = await insert({ breed: '비글', noticeNo: '서울-강남-2027-77777', fields })
    const lookalikes = { happenPlace: '해운대구 우동', specialMark: '2개월' }
    await insert({ kind: 'cat', region: '부산광역시 해운대구', fields: lookalikes })
    for (const breed of ['시츄', '보더 콜리']) await insert({ breed })
    for (const breed of ['미니피그', '비둘기', '기니피그']) await insert({ kind: 'other', breed })
  })

  test.each([
    '비글',
    '  APRICOT   beagle ',
    'ｂｅａｇｌｅ',
    '비글'.normalize('NFD'),
    '파란하네스',
    '하네스, 도산',
    'gangnam beagle',
    '서울-강남-2027-77777',
    '%',
  ])('finds by %j', async q => {
    expect(keysOf(await walkAnimals(server, { q }))).toEqual([beagle.noticeNo])
  })

  test.each([
    ['black cat', a => a.kind === 'cat' && a.colours.includes('black')],
    ['dog', a => a.kind === 'dog'],
    ['강아지', a => a.kind === 'dog'],
    ['진돗개', a => a.breed === '진도견'],
    ['몰티즈', a => a.breed === '말티즈'],
    ['gray', a => /grey/i.test(a.colourEn)],
    ['개', a => a.kind === 'dog'],
    ['Puppies', a => a.kind === 'dog' && a.birthYear >= 2026],
    ['male kitten', a => a.kind === 'cat' && a.sex === 'M' && a.birthYear >= 2026],
    ['Poodles', a => /Poodle/.test(a.breedEn)],
    ['코숏', a => a.breedEn === 'Korean Shorthair'],
    ['korean short hair', a => a.breedEn === 'Korean Shorthair'],
    ['Mixed-breed dog', a => a.breed === '믹스견'],
    ['shih-tzu', a => a.breed === '시츄'],
    ['시추', a => a.breed === '시츄'],
    ['collies', a => /Collie/.test(a.breedEn)],
    ['잡종', a => /^Mixed.breed/.test(a.breedEn)],
    ['돼지', a => a.breedEn === 'Pig'],
    ['하얀색', a => a.colours.includes('white')],
    ['부산시', a => a.noticeNo.startsWith('부산')],
    ['전라북도', a => a.noticeNo.startsWith('전북')],
    ['대구', a => a.noticeNo.startsWith('대구')],
  ])('understands %s', async (q, fits) => {
    const expected = keysOf((await walkAnimals(server)).filter(fits))
    expect(expected.length).toBeGreaterThan(0)
    expect(keysOf(await walkAnimals(server, { q }))).toEqual(expected)
  })

  test.each([
    ['Gwangju', '광주'],
    ['Jeollanam-do', '전라남도'],
  ])('finds a merged province by its former English name, %s', async (english, korean) => {
    const expected = keysOf(await walkAnimals(server, { q: korean }))
    expect(expected.length).toBeGreaterThan(0)
    expect(keysOf(await walkAnimals(server, { q: english }))).toEqual(expected)
  })

  test('finds by shelter, needs every word, and takes no patterns', async () => {
    const q = beagle.shelter.name
    expect(keysOf(await walkAnimals(server, { q }))).toContain(beagle.noticeNo)
    for (const q of ['비글 부산', 'dog cat', '.*', '_'])
      expect((await listAnimals(server, { q })).total).toBe(0)
  })
})

test.each([
  ['region=999', 'unknown_region', '999'],
  ['kind=dragon', 'invalid_request', 'kind'],
  ['cursor=abc', 'invalid_cursor', 'cursor'],
  ['today=2027-02-30', 'invalid_request', 'today'],
  ['limit=101', 'invalid_request', 'limit'],
])('%s is refused by name', async (query, code, name) => {
  const { status, body } = await server.call('GET', `/animals?${query}`)
  expect([status, body.error.code]).toEqual([400, code])
  expect(body.error.message).toContain(name)
})

test('every route is revalidated by ETag, and a sync changes it', async () => {
  const { noticeNo, shelterId } = all[0]
  const paths = ['/animals', '/regions', `/animals/${noticeNo}`, `/shelters/${shelterId}`]
  const request = (path, headers) =>
    new Promise(resolve =>
      get(new URL(path, server.url), { headers }, res => resolve(res.resume()))
    )
  const etags = []
  for (const path of paths) {
    const { etag } = (await request(path)).headers
    expect((await request(path, { 'if-none-match': etag })).statusCode).toBe(304)
    etags.push(etag)
  }
  expect((await request('/animals')).headers['content-encoding']).toBeUndefined()
  expect((await server.call('GET', '/animals')).headers.get('content-encoding')).toBe('gzip')
  await insert()
  expect((await request('/animals', { 'if-none-match': etags[0] })).statusCode).toBe(200)
})

describe('a shelter', () => {
  const shelterOf = async ({ shelterId }) =>
    (await server.call('GET', `/shelters/${shelterId}`)).body

  test("has the record's number where the list masks it, and no pin far from its address", async () => {
    const { shelter, shelterId, noticeNo } = await insert()
    expect(shelter).toMatchObject({ lat: expect.any(Number), phone: expect.any(String) })
    const listed = server.standIn.shelters().find(row => row.careRegNo === shelterId)
    Object.assign(listed, { careTel: '***********', lat: 35.1, lng: 129 })
    await server.sync()
    const expected = { ...shelter, lat: null, lng: null }
    expect((await getAnimal(server, noticeNo)).shelter).toEqual(expected)
    expect(await shelterOf({ shelterId })).toEqual(expected)
  })

  test('is known from its animals when the list lacks it', async () => {
    const animal = await insert({ fields: { careRegNo: '123', careNm: '새 보호소' } })
    expect(await shelterOf(animal)).toMatchObject({ name: '새 보호소', lat: null })
    expect((await shelterOf({ shelterId: '124' })).error.code).toBe('not_found')
  })
})

test('a blank parameter counts as one left out', async () => {
  const { body } = await server.call('GET', '/animals')
  for (const query of ['region=&kind=&sort=&cursor=', 'q=&sex=&stage=&today=&limit=']) {
    expect((await server.call('GET', `/animals?${query}`)).body).toEqual(body)
  }
})
