import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest'
import { getAnimal, listAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'
import { regions as regionRows } from '../../../db/schema/directory'
import { syncRegions } from '../directory'

let server

beforeAll(async () => {
  const standIn = { animals: 1500, days: 20 }
  server = await startTestServer({ standIn, env: { PROVIDER_TIMEOUT_MS: '2000' } })
})
afterEach(() => server.standIn.setFault(null))
afterAll(() => server.close())

test.each([
  ['hang', 'did not answer within 2 s', 3],
  ['cutShort', 'cut short', 3],
  ['truncatedFile', 'not the JSON', 3],
  ['htmlPage', 'not the JSON', 3],
  ['serverError', 'HTTP 500', 3],
  ['xmlError', 'refused the key (code 30)', 1],
  ['unauthorized', 'refused the key (HTTP 401)', 1],
  ['quotaSpent', 'quota at the provider is spent (code 22)', 1],
  ['tooManyRequests', 'quota at the provider is spent (HTTP 429)', 1],
  ['notFound', 'check PROVIDER_URL', 1],
  ['noRows', 'stopped after 99', 1],
])('%s on the second page changes nothing, is named, and passes', async (kind, cause, tries) => {
  const { standIn, services } = server
  const before = await listAnimals(server)
  const { noticeNo } = before.items[0]
  standIn.setStatus(noticeNo, 'adopted')
  standIn.insertAnimal()
  standIn.setFault({ kind, target: 'animals', after: 1 })
  standIn.calls.length = 0

  await expect(server.sync('recent')).rejects.toMatchObject({ code: 'provider_failed' })
  expect(standIn.calls).toHaveLength(1 + tries)
  expect(await listAnimals(server)).toEqual(before)
  const { failure } = await services.sync.status()
  expect(failure.cause).toContain(cause)
  expect(failure.cause).not.toMatch(/serviceKey|sample|http:/)

  standIn.setFault(null)
  expect(await server.sync('recent')).toMatchObject({ added: 1, statusChanged: 1 })
  expect((await getAnimal(server, noticeNo)).status).toBe('adopted')
  expect((await services.sync.status()).failure).toBeNull()
})

test.each([
  ['shortPage', /stopped after 7\d\d of about 15\d\d animals/],
  ['repeatedPage', /repeated 99\d animals/],
  ['renamedStatus', /records cannot be read.*no known status \("입소"\)/],
])('%s looks like success, and still fails and changes nothing', async (kind, cause) => {
  const before = await listAnimals(server)
  server.standIn.insertAnimal()
  server.standIn.setFault({ kind })
  await expect(server.sync()).rejects.toThrow(cause)
  expect(await listAnimals(server)).toEqual(before)
  server.standIn.setFault(null)
  expect(await server.sync()).toMatchObject({ added: 1, updated: 0 })
})

test('a list that lacks only its last few fails, where as many withdrawals pass', async () => {
  const { standIn } = server
  const oldestFirst = standIn.animals().toSorted((a, b) => a.happenDt.localeCompare(b.happenDt))
  async function syncWithout(rows) {
    for (const row of rows) standIn.removeAnimal(row.desertionNo)
    return server.sync().finally(() => rows.forEach(row => standIn.restoreAnimal(row.desertionNo)))
  }
  await expect(syncWithout(oldestFirst.slice(0, 25))).rejects.toThrow('left out 25 of')
  expect(await syncWithout(oldestFirst.slice(700, 725))).toMatchObject({ updated: 25 })
})

test('a region list that stops short removes no region', async () => {
  const { context, regions } = server.services
  const stored = await context.db.select().from(regionRows)
  const under = async code => stored.filter(row => row.parentCode === code)
  const provinces = async () => (await under(null)).slice(0, 10)
  const before = regions.list()
  await expect(syncRegions(context, { provinces, districts: under })).rejects.toThrow(
    /listed only \d+ of \d+ regions/
  )
  await server.services.catalogue.refresh()
  expect(regions.list()).toEqual(before)
})

test("the limit for one second is waited out, and is not the day's quota", async () => {
  server.standIn.insertAnimal()
  server.standIn.setFault({ kind: 'tooFast', times: 1 })
  expect(await server.sync('recent')).toMatchObject({ added: 1 })
})

test('a provider that suddenly answers nothing closes no animal and removes no region', async () => {
  const shown = async () => [await listAnimals(server), (await server.call('GET', '/regions')).body]
  const before = await shown()
  server.standIn.setFault({ kind: 'noRows' })
  await expect(server.sync()).rejects.toThrow('answered with no animals')
  expect(await shown()).toEqual(before)
})

test('a passing fault is retried within the sync', async () => {
  server.standIn.insertAnimal()
  server.standIn.setFault({ kind: 'serverError', times: 2 })
  expect(await server.sync('recent')).toMatchObject({ added: 1 })
})

test.each([
  ['shelters', 'Shelter list'],
  ['regions', 'Region list'],
])('animals still sync when the key is refused for %s', async (target, list) => {
  server.standIn.insertAnimal()
  server.standIn.setFault({ kind: 'unknownKey', target })
  expect(await server.sync()).toMatchObject({
    added: 1,
    warnings: [`${list}: The provider refused the key (code 30)`],
  })
})

test('browsing goes on while the provider hangs, and a shutdown ends the sync', async () => {
  server.standIn.setFault({ kind: 'hang' })
  server.standIn.calls.length = 0
  const outcome = server.sync().catch(error => error.message)
  await vi.waitUntil(() => server.standIn.calls.length > 0)
  expect((await listAnimals(server, { kind: 'cat' })).items).toHaveLength(20)
  await server.stop()
  expect(await outcome).toBe('The server is shutting down')
})
