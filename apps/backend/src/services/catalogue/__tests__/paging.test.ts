import { addDays, koreaDay, noticePeriod, sorts } from '@adoption/shared'
import * as fc from 'fast-check'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const ANIMALS = 120
let clock = new Date('2027-03-10T14:59:00Z')
let server

beforeAll(async () => {
  const standIn = { animals: ANIMALS, days: 20 }
  server = await startTestServer({ standIn, now: () => clock, env: { RESPONSE_CACHE_MB: '0' } })
})
afterAll(() => server.close())

const inDays = days => addDays(koreaDay(clock), days)
const providerDay = days => inDays(days).replaceAll('-', '')

test('`endingSoon` puts running notices first, then ended ones, through a large tie', async () => {
  for (let n = 0; n < 45; n++) server.standIn.insertAnimal({ noticeEnd: inDays(2) })
  server.standIn.insertAnimal({ noticeStart: inDays(-9), noticeEnd: null })
  await server.sync()

  const walked = await walkAnimals(server, { sort: 'endingSoon', limit: 7 })
  expect(keysOf(walked).sort()).toEqual(keysOf(await walkAnimals(server)).sort())
  const ends = walked.map(animal => noticePeriod(animal).end)
  const running = ends.filter(end => end >= inDays(0)).sort()
  const ended = ends.filter(end => end < inDays(0)).sort()
  expect(ends).toEqual([...running, ...ended.reverse()])
})

test('a walk that crosses midnight keeps the order it began with', async () => {
  const query = { sort: 'endingSoon', limit: 9 }
  const before = keysOf(await walkAnimals(server, query))
  const walked = await walkAnimals(server, query, () => (clock = new Date('2027-03-10T15:01:00Z')))
  expect(keysOf(walked)).toEqual(before)
  expect(keysOf(await walkAnimals(server, query))).not.toEqual(before)
})

test('a cursor is refused for another sort', async () => {
  const { nextCursor } = await listAnimals(server)
  const { body } = await server.call('GET', `/animals?sort=endingSoon&cursor=${nextCursor}`)
  expect(body.error.code).toBe('invalid_cursor')
})

test.each(sorts)('%s repeats and skips no animal while syncs move them about', async sort => {
  const edit = fc.record({
    index: fc.nat(ANIMALS - 1),
    found: fc.integer({ min: -25, max: 0 }),
    length: fc.nat(18),
    status: fc.constantFrom('protecting', 'adopted'),
    fields: fc.record({
      sexCd: fc.constantFrom('M', 'F', 'Q'),
      colorCd: fc.constantFrom('흰색', '갈색'),
      careAddr: fc.constantFrom('서울특별시 중구 1', '부산광역시 중구 1'),
    }),
  })
  const rounds = fc.sample(fc.array(edit, { minLength: 20, maxLength: 20 }), {
    seed: 1,
    numRuns: 9,
  })
  const looks = sort === 'bestMatch' && { sex: 'F', colour: 'white' }
  const query = { sort, stage: 'any', near: '6110000', limit: 40, ...looks }
  const before = keysOf(await walkAnimals(server, query))

  const walked = await walkAnimals(server, query, async () => {
    for (const { index, found, length, status, fields } of rounds.pop()) {
      const [happenDt, noticeEdt] = [providerDay(found), providerDay(found + length)]
      server.standIn.updateAnimal(before[index], { happenDt, noticeSdt: happenDt, noticeEdt })
      server.standIn.updateAnimal(before[index], fields)
      server.standIn.setStatus(before[index], status)
    }
    server.standIn.insertAnimal({ foundDate: inDays(-10) })
    await server.sync('recent')
  })

  expect(new Set(keysOf(walked)).size).toBe(walked.length)
  expect(keysOf(walked).filter(key => before.includes(key))).toEqual(before)
})
