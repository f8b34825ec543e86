import { once } from 'node:events'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { openDatabase } from '../db/open'
import { createLog } from '../lib/log'
import { failureOf, joinFeed } from './support/feed'
import { openRelay } from './support/relay'
import { OPERATOR_TOKEN, spawnCli, startTestServer } from './support/server'
import { createStorage } from './support/storage'

const patiently = { timeout: 30_000 }
const operator = { token: OPERATOR_TOKEN }

let other, member

beforeAll(async () => {
  other = await startTestServer()
  member = await joinFeed(other)
})
afterAll(() => other.close())

async function relayed() {
  const relay = await openRelay(other.settings.DATABASE_URL)
  onTestFinished(relay.close)
  return relay
}

test('servers that start at once on an empty database all come up', async () => {
  const { settings, remove } = await createStorage(process.env.TEST_DATABASE_URL)
  onTestFinished(remove)
  const servers = await Promise.all([1, 2, 3].map(() => other.startAnother(settings)))
  for (const server of servers) expect((await server.call('GET', '/readyz')).status).toBe(200)
  await Promise.all(servers.map(server => server.close()))
})

test('a database that goes silent in mid-sync hangs neither requests, nor the next sync, nor a stop', async () => {
  const relay = await relayed()
  const server = await other.spawnAnother({ DATABASE_URL: relay.url })
  const total = async () => (await server.call('GET', '/animals?stage=any')).body.total
  const sync = () => server.call('POST', '/operator/sync', operator)
  const { standIn } = other
  await sync()
  standIn.setFault({ kind: 'slow', target: 'animals', delayMs: 2000, times: 1 })
  standIn.calls.length = 0
  const syncing = sync()
  await expect.poll(() => standIn.calls.at(-1)?.target, patiently).toBe('animals')
  const before = await total()

  relay.silence()
  const waiting = [syncing, server.call('GET', '/readyz'), server.call('GET', '/wishlist', member)]
  expect(await total()).toBe(before)
  expect((await Promise.all(waiting)).map(failureOf)).toEqual(Array(3).fill([503, 'unavailable']))
  expect(await total()).toBe(before)

  // PostgreSQL still has the session that holds the sync's lock.
  relay.resume()
  standIn.insertAnimal()
  await expect.poll(async () => (await sync()).status, patiently).toBe(200)
  expect(await total()).toBe(before + 1)

  relay.silence()
  expect(await server.kill('SIGTERM')).toEqual([0, null])
})

test('a transaction that cannot begin gives its connection back', async () => {
  const relay = await relayed()
  const { db, pool, close } = await openDatabase({ DATABASE_URL: relay.url }, createLog('silent'))
  pool.once('acquire', relay.close)
  await expect(db.transaction(async () => {})).rejects.toThrow('begin')
  expect(pool.totalCount).toBe(pool.idleCount)
  await close()
})

test.each(['migrations', 'sync'])("SIGTERM ends the wait for another server's %s", async lock => {
  const { exclusively, executeSql } = other.services.context.database
  const refusals = async () =>
    (
      await executeSql(`
        select from pg_stat_activity where datname = current_database() and state = 'idle'
        and query like '%pg_try_advisory_lock%' and pid not in (select pid from pg_locks)`)
    ).rows
  await exclusively(lock, async () => {
    const child = spawnCli(['serve'], other.settings)
    onTestFinished(() => void child.kill('SIGKILL'))
    await expect.poll(refusals, patiently).toHaveLength(1)
    child.kill('SIGTERM')
    expect(await once(child, 'exit')).toEqual([0, null])
  })
})
