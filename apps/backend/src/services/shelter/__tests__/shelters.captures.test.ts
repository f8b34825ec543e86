import { afterAll, beforeAll, expect, test } from 'vitest'
import { walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

let server
let shelters

beforeAll(async () => {
  server = await startTestServer({ standIn: { captures: process.env.CAPTURES_DIR } })
  shelters = (await walkAnimals(server, { stage: 'any' })).map(animal => animal.shelter)
})
afterAll(() => server.close())

const distinct = (items, ...fields) => new Set(items.map(item => fields.map(f => item[f]).join()))
const named = name => shelters.filter(shelter => shelter.name === name)
const getShelter = async id => (await server.call('GET', `/shelters/${id}`)).body

test.each(['대전동물보호센터', '울산유기동물보호센터', '한국동물구조관리협회'])(
  'the register numbers of %s are one place, with one pin and one timetable',
  async name => {
    const all = named(name)
    const page = await getShelter(all[0].placeId)
    expect(distinct(all, 'id').size).toBeGreaterThan(3)
    expect(page.lat).not.toBeNull()
    const { placeId, lat, lng, weekdayHours, weekdayAdoptionHours, closedOn } = page
    for (const shelter of all) {
      expect(shelter).toMatchObject({
        placeId,
        lat,
        lng,
        weekdayHours,
        weekdayAdoptionHours,
        closedOn,
      })
    }
  }
)

test('one address has one place and one pin, and nine animals in ten have a pin', () => {
  expect(distinct(shelters, 'address', 'placeId', 'lat', 'lng').size).toBe(
    distinct(shelters, 'address').size
  )
  expect(shelters.filter(({ lat }) => lat !== null).length).toBeGreaterThan(1780)
})

test('of the listed pins, only the two far from their district are dropped', async () => {
  const listed = server.standIn.shelters().filter(row => row.lat)
  const answers = await Promise.all(listed.map(row => getShelter(row.careRegNo)))
  const dropped = answers.filter(({ lat }) => lat === null).map(({ name }) => name)
  expect(dropped.sort()).toEqual(['신세계동물병원', '펫365동물병원'])

  const namesakes = answers.filter(({ name }) => name === '신세계동물병원')
  expect(distinct(namesakes, 'placeId').size).toBe(2)
  const ofOne = answers.filter(({ name }) => name === '한국동물구조관리협회')
  expect(distinct(ofOne, 'placeId').size).toBe(1)
})
