import { createAtlas, distanceTo } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { ask, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const SEOUL = '6110000'
let server, animals

beforeAll(async () => {
  server = await startTestServer({ standIn: { captures: process.env.CAPTURES_DIR } })
  animals = await walkAnimals(server, { near: SEOUL, sort: 'nearest' })
})
afterAll(() => server.close())

test('every animal has a distance, pin or not, and the nearest come first', async () => {
  const atlas = createAtlas(await ask(server, '/regions'))
  const tenths = animals.map(animal => Math.round(10 * distanceTo(animal, SEOUL, atlas)))
  expect(animals.some(({ shelter }) => shelter.lat === null)).toBe(true)
  expect(tenths.filter(Number.isFinite)).toHaveLength(1769)
  expect(tenths).toEqual(tenths.toSorted((a, b) => a - b))
})

test('a distance finds many times the small dogs that the city itself has', async () => {
  const wish = { kind: 'dog', size: 'small' }
  const inSeoul = await listAnimals(server, { ...wish, region: SEOUL })
  const around = await listAnimals(server, { ...wish, near: SEOUL, withinKm: 40 })
  expect(around.total).toBeGreaterThan(3 * inSeoul.total)
})

test('about half of the animals came in with others', () => {
  const share = animals.filter(animal => animal.foundWithCount > 0).length / animals.length
  expect(share).toBeGreaterThan(0.4)
  expect(share).toBeLessThan(0.6)
})
