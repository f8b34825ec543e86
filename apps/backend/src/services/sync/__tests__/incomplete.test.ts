import { addHours } from 'date-fns/addHours'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { getAnimal, listAnimals } from '../../../__tests__/support/animals'
import { startTestServer } from '../../../__tests__/support/server'
import { firstImportOf, readSyncState } from '../../../db/sync-state'

let clock = new Date('2027-03-08T03:00:00Z')
let server
let rows
const announced = []

const firstImport = async () => firstImportOf(await readSyncState(server.services.context.db))
const forEach = (some, control) => some.forEach(row => server.standIn[control](row.noticeNo))

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: 0 }, now: () => clock })
  server.services.sync.onChanges(async (_tx, { added }) => void announced.push(...added))
  rows = Array.from({ length: 100 }, () => server.standIn.insertAnimal())
  clock = addHours(clock, 48)
})
afterAll(() => server.close())

test('a first import of no animals has failed, and the status says why', async () => {
  const { lastGood } = await server.services.sync.status()
  expect(lastGood.warnings).toEqual(['The provider answered with no animals'])
  expect(await firstImport()).toBe('failed')
})

test('a first import that stops short has failed, though it shows what it got', async () => {
  const { syncedAt } = await listAnimals(server)
  forEach(rows.slice(0, 30), 'removeAnimal')
  server.standIn.setFault({ kind: 'shortPage' })
  await expect(server.sync()).rejects.toThrow('stopped after 35 of about 71')
  expect(await listAnimals(server)).toMatchObject({ total: 35, syncedAt })
  expect(await firstImport()).toBe('failed')

  server.standIn.setFault(null)
  await server.sync()
  expect(await firstImport()).toBe('done')
})

test('animals that a seemingly whole import lacked are not announced when they turn up', async () => {
  forEach(rows.slice(0, 30), 'restoreAnimal')
  expect(await server.sync('recent')).toMatchObject({ added: 30 })
  expect(announced).toEqual([])
})

test('a loss of many animals at once fails the sync, until it has lasted a day', async () => {
  const before = await listAnimals(server)
  forEach(rows.slice(0, 30), 'removeAnimal')
  for (const scope of ['recent', 'full']) {
    await expect(server.sync(scope)).rejects.toThrow('left out 30 of the 100')
    expect((await listAnimals(server)).syncedAt).toBe(before.syncedAt)
    clock = addHours(clock, 12)
  }
  expect(await server.sync()).toMatchObject({ updated: 30, statusChanged: 0 })
  expect((await getAnimal(server, rows[0].noticeNo)).missingSince).toBe(clock.toISOString())

  forEach(rows.slice(30, 60), 'removeAnimal')
  await expect(server.sync()).rejects.toThrow('left out 30 of the 70')
})
