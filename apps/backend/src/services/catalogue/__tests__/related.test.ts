import { afterAll, beforeAll, expect, test } from 'vitest'
import { ask, getAnimal, keysOf } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const SHELTER = { careRegNo: '1', careNm: '강남 햇살동물보호센터', careAddr: '서울특별시 강남구 1' }
let server

beforeAll(async () => {
  const now = () => new Date('2027-03-10T03:00:00Z')
  server = await startTestServer({ standIn: { animals: 0 }, now })
})
afterAll(() => server.close())

const admit = (happenPlace, { fields, ...more } = {}) =>
  server.standIn.insertAnimal({
    kind: 'cat',
    region: '서울특별시 강남구',
    foundDate: '2027-03-09',
    fields: { ...SHELTER, happenPlace, ...fields },
    ...more,
  }).noticeNo

const relatedTo = key => ask(server, `/animals/${encodeURIComponent(key)}/related`)
const countOf = async key => (await getAnimal(server, key)).foundWithCount

test('animals of one shelter, day, place and type were found together', async () => {
  const [first, second] = [admit('도산공원 입구'), admit('도산공원입구.', { status: 'adopted' })]
  admit('도산공원 입구', { kind: 'other' })
  admit('도산공원 입구', { foundDate: '2027-03-08' })
  admit('도산공원 입구', {
    fields: { careRegNo: '2', careNm: '쉼터', careAddr: '경기도 양주시 2' },
  })
  await server.sync()
  const { foundWith, similar } = await relatedTo(first)
  expect([keysOf(foundWith), await countOf(first)]).toEqual([[second], 1])
  expect(similar).toHaveLength(2)
})

test('the count follows as others join and leave', async () => {
  const first = admit('학동로')
  await server.sync()
  expect(await countOf(first)).toBe(0)
  const second = admit('학동로')
  await server.sync()
  expect(await countOf(first)).toBe(1)
  expect(keysOf((await relatedTo(first)).similar)).not.toContain(second)
  server.standIn.updateAnimal(second, { happenPlace: '언주로' })
  await server.sync()
  expect(await countOf(first)).toBe(0)
})

test("a place that is blank, or only the shelter's own name, joins nobody", async () => {
  const places = ['.', '강남햇살 동물보호센터', '햇살동물보호센터 내', '보호소', SHELTER.careAddr]
  const pairs = places.map(place => [admit(place), admit(place)])
  await server.sync()
  for (const [key] of pairs) expect((await relatedTo(key)).foundWith).toEqual([])
})

test('a closed animal leads to those in care: nearby first, and of them the likest', async () => {
  const dog = (breed, colorCd, { fields, ...more } = {}) =>
    admit(breed + colorCd + Object.keys({ ...fields, ...more }), {
      kind: 'dog',
      breed,
      fields: { colorCd, weight: '3(Kg)', age: '2022(년생)', ...fields },
      ...more,
    })
  const adopted = dog('말티즈', '흰색', { status: 'adopted' })
  const inBusan = { careRegNo: '3', careNm: '부산 쉼터', careAddr: '부산광역시 중구 3' }
  const expected = [
    dog('말티즈', '흰색'),
    dog('푸들', '흰색'),
    dog('푸들', '갈색'),
    dog('말티즈', '흰색', { fields: inBusan }),
  ]
  await server.sync()
  expect(keysOf((await relatedTo(adopted)).similar)).toEqual(expected)
})

test('an unknown animal has no relations', async () => {
  expect((await server.call('GET', '/animals/nobody/related')).status).toBe(404)
})
