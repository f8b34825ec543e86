import { afterAll, beforeAll, expect, test } from 'vitest'
import { getAnimal, keysOf, listAnimals, walkAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'

const PATIENTLY = { timeout: 20_000 }
let first
let second

beforeAll(async () => {
  first = await startTestServer()
  second = await first.startAnother()
  await second.sync()
})
afterAll(() => first.close())

test('one sync runs at a time, and a change is stored once', async () => {
  const { standIn } = first
  standIn.insertAnimal()
  standIn.setFault({ kind: 'slow', delayMs: 50 })
  standIn.calls.length = 0
  const runs = await Promise.all([first.sync('recent'), second.sync('recent')])
  standIn.setFault(null)

  expect(runs.map(run => run.added).sort()).toEqual([0, 1])
  const pages = standIn.calls.map(({ query }) => `${query.bgnde} ${query.pageNo}`)
  expect(pages.slice(0, pages.length / 2)).toEqual(pages.slice(pages.length / 2))
  expect(new Set(pages).size).toBe(pages.length / 2)
})

test("no cache keeps an animal or a region after the other server's sync", async () => {
  const { noticeNo } = (await listAnimals(second)).items[0]
  const shown = async server => ({
    list: await listAnimals(server),
    animal: await getAnimal(server, noticeNo),
    regions: (await server.call('GET', '/regions')).body,
  })
  const before = await shown(second)
  first.standIn.setStatus(noticeNo, 'adopted')
  first.standIn.useRegions('2025')
  await first.sync()

  const after = await shown(first)
  expect(after.animal.status).toBe('adopted')
  expect(after.regions).not.toEqual(before.regions)
  await expect.poll(() => shown(second), PATIENTLY).toEqual(after)
})

test("one server continues the other's cursor", async () => {
  const page = await listAnimals(first, { limit: 5 })
  const rest = await walkAnimals(second, { cursor: page.nextCursor })
  expect(keysOf([...page.items, ...rest])).toEqual(keysOf(await walkAnimals(first)))
})
