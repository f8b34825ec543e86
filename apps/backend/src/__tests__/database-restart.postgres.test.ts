import { once } from 'node:events'
import { expect, onTestFinished, test } from 'vitest'
import { failureOf, joinFeed } from './support/feed'
import { connect } from './support/members'
import { openRelay } from './support/relay'
import { OPERATOR_TOKEN, startTestServer } from './support/server'

const patiently = { timeout: 40_000 }
const operator = { token: OPERATOR_TOKEN }

test('a server outlives a restart of its database in mid-sync, and catches up unaided', async () => {
  const other = await startTestServer()
  onTestFinished(() => other.close())
  const { standIn } = other
  const member = await joinFeed(other)
  const relay = await openRelay(other.settings.DATABASE_URL)
  onTestFinished(relay.close)
  const server = await other.spawnAnother({ DATABASE_URL: `${relay.url}?application_name=relayed` })
  const total = async () => (await server.call('GET', '/animals?stage=any')).body.total
  const socket = await connect(server, member.token)
  const [first, second] = (await server.call('GET', '/animals')).body.items.map(
    ({ noticeNo }) => `/wishlist/${encodeURIComponent(noticeNo)}`
  )
  expect((await server.call('PUT', first, member)).status).toBe(200)

  await other.sync()
  standIn.setFault({ kind: 'slow', target: 'animals', delayMs: 2000, times: 1 })
  standIn.calls.length = 0
  const syncing = server.call('POST', '/operator/sync', operator)
  await expect.poll(() => standIn.calls.at(-1)?.target, patiently).toBe('animals')

  expect(await total()).toBe(60)

  // What a shutdown of PostgreSQL does: it refuses new sessions and ends the open ones.
  relay.shut()
  await other.services.context.database.executeSql(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'relayed'`)

  expect(failureOf(await syncing)).toEqual([503, 'unavailable'])
  expect(failureOf(await server.call('GET', '/readyz'))).toEqual([503, 'unavailable'])
  // A 401 would sign the member out.
  expect(failureOf(await server.call('PUT', second, member))).toEqual([503, 'unavailable'])
  expect((await server.call('GET', '/healthz')).status).toBe(200)
  expect(await total()).toBe(60)
  standIn.insertAnimal()
  await other.sync()

  await relay.reopen()
  await expect.poll(total, patiently).toBe(61)
  expect((await server.call('GET', '/wishlist', member)).body.items).toHaveLength(1)
  expect((await server.call('POST', '/operator/sync', operator)).status).toBe(200)

  // Having missed events, the server drops its sockets, so that the apps connect and read again.
  await expect.poll(() => socket.connected, patiently).toBe(false)
  const heard = once(await connect(server, member.token), 'wishlistChanged')
  await member.call('PUT', second)
  expect(await heard).toMatchObject([{ revision: 2 }])
})
