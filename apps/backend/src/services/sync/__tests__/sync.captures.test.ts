import {
  animalSchema,
  countdown,
  daysBetween,
  koreaDay,
  type Animal,
  type Region,
} from '@adoption/shared'
import { sql } from 'drizzle-orm'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

let server
let all: Animal[]
let clock = new Date('2027-03-10T03:00:00Z')

beforeAll(async () => {
  const standIn = { captures: process.env.CAPTURES_DIR, regions: '2025' }
  server = await startTestServer({ standIn, now: () => clock })
  all = await walkAnimals(server, { stage: 'any' })
})
afterAll(() => server.close())

async function expectEachUnderItsRegion(provinceNow = name => name) {
  const regions: Region[] = (await server.call('GET', '/regions')).body.items
  const rows = server.standIn.animals()
  let found = 0
  for (const region of regions) {
    const province = regions.find(({ code }) => code === (region.parentCode ?? region.code))
    const expected = rows.filter(({ orgNm }) => {
      const [provinceName, districtName] = orgNm.split(' ')
      const inDistrict = region === province || districtName === region.name
      return provinceNow(provinceName) === province.name && inDistrict
    })
    if (/^(제물포|영종|서해|검단)구$/.test(region.name)) continue
    const listed = await walkAnimals(server, { region: region.code, stage: 'any' })
    expect(keysOf(listed).sort(), region.name).toEqual(keysOf(expected).sort())
    if (region === province) found += listed.length
  }
  expect(found).toBe(rows.length)
}

test('all 2,000 animals are stored, 1,769 of them in care', async () => {
  expect(all.map(animal => animalSchema.parse(animal))).toEqual(all)
  expect(new Set(keysOf(all)).size).toBe(2000)
  expect((await listAnimals(server)).total).toBe(1769)
  for (const [kind, total] of Object.entries({ dog: 1151, cat: 822, other: 27 })) {
    expect((await listAnimals(server, { kind, stage: 'any' })).total).toBe(total)
  }
})

test('each animal is under its own province and district', () => expectEachUnderItsRegion())

test('every breed and colour has its English', () => {
  expect(all.filter(animal => !animal.breedEn).map(animal => animal.breed)).toEqual([])
  expect(all.filter(animal => !animal.colourEn).map(animal => animal.colour)).toEqual([])
})

test('most animals have a pin, and no number is masked', () => {
  expect(all.filter(({ shelter }) => shelter.lat !== null).length).toBeGreaterThan(1600)
  expect(all.filter(({ shelter }) => shelter.phone?.includes('*'))).toEqual([])
})

test('every animal in care has a valid countdown, and `endingSoon` gives each once, in order', async () => {
  const today = koreaDay(clock)
  const walked = await walkAnimals(server, { sort: 'endingSoon', limit: 37 })
  expect(keysOf(walked).sort()).toEqual(keysOf(all.filter(a => a.status === 'protecting')).sort())

  const countdowns = walked.map(animal => countdown(animal, today))
  for (const { start, end, daysLeft, daysWaiting } of countdowns) {
    expect(daysBetween(start, end)).toBeGreaterThanOrEqual(0)
    expect(Math.min(daysLeft, daysWaiting)).toBeGreaterThanOrEqual(0)
  }
  const ends = countdowns.map(({ end }) => end)
  const running = ends.filter(end => end >= today).sort()
  const ended = ends.filter(end => end < today).sort()
  expect(ends).toEqual([...running, ...ended.reverse()])
})

test('no animal with a same-day notice is said to have a wait ahead', () => {
  const today = koreaDay(clock)
  const sameDay = all.filter(a => a.status === 'protecting' && a.noticeStart === a.noticeEnd)
  expect(keysOf(sameDay)).toContainEqual(expect.stringContaining('화성-2025-00664'))
  for (const animal of sameDay) {
    expect(countdown(animal, today)).toMatchObject({
      adoption: 'askNow',
      daysWaiting: daysBetween(animal.foundDate, today),
    })
  }
})

test('a repeated sync writes no animal, region or shelter', async () => {
  const versions = async () => {
    const { rows } = await server.services.context.db.execute(sql`
      select xmin::text from animals union select xmin::text from regions
      union select xmin::text from shelters order by 1`)
    return rows
  }
  const before = await versions()
  expect(await server.sync()).toMatchObject({ read: 2000, added: 0, updated: 0, warnings: [] })
  expect(await versions()).toEqual(before)
})

test('the later capture adds 21 animals and changes 35 statuses', async () => {
  clock = new Date('2027-03-16T03:00:00Z')
  server.standIn.replay('animals-2025-06-01.json')
  expect(await server.sync('recent')).toMatchObject({ added: 21, statusChanged: 35, malformed: 0 })
  const changed = (await walkAnimals(server, { stage: 'any' })).flatMap(a => a.statusChanges)
  expect(changed.map(({ seenAt }) => seenAt)).toEqual(Array(35).fill(clock.toISOString()))
})

test('records with old names are found under the regions of July 2026', async () => {
  server.standIn.useRegions('2026')
  server.standIn.replay('animals-2026-10-rows.json')
  await server.sync()
  await expectEachUnderItsRegion(name => name.replace(/광주광역시|전라남도/, '전남광주통합특별시'))
})
