import { afterAll, beforeAll, expect, test } from 'vitest'
import { createStorage } from '../../__tests__/support/storage'
import { createLog } from '../../lib/log'
import { createLimiter } from '../limiter'
import { openDatabase } from '../open'

let storage, database

beforeAll(async () => {
  storage = await createStorage(process.env.TEST_DATABASE_URL)
  database = await openDatabase(storage.settings, createLog('silent'))
})
afterAll(async () => {
  await database.close()
  await storage.remove()
})

test('limiters that share only the database admit the limit between them', async () => {
  const limiters = [1, 2].map(() => createLimiter(database, 'walks', 5))
  const tries = Array.from({ length: 20 }, (_, n) => limiters[n % 2].take('bori'))
  const refused = (await Promise.allSettled(tries)).flatMap(({ reason }) => reason ?? [])
  expect(refused.map(({ code, message }) => [code, message])).toEqual(
    Array(15).fill(['rate_limited', 'Over the limit of 5 walks an hour'])
  )
})

test('a share that is given back can be taken again, however many were refused', async () => {
  const { take, giveBack, reset } = createLimiter(database, 'treats', 1)
  const isAdmitted = () =>
    take('mina@example.com').then(
      () => true,
      () => false
    )
  expect([await isAdmitted(), await isAdmitted(), await isAdmitted()]).toEqual([true, false, false])
  await giveBack('mina@example.com')
  expect([await isAdmitted(), await isAdmitted()]).toEqual([true, false])
  await reset('mina@example.com')
  expect(await isAdmitted()).toBe(true)
  const { rows } = await database.executeSql('select key from allowances')
  expect(JSON.stringify(rows)).not.toContain('example.com')
})
