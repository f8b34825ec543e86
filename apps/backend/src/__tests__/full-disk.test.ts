import fs from 'node:fs'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { failureOf, joinFeed } from './support/feed'
import { startTestServer } from './support/server'

const disk = vi.hoisted(() => ({ full: false }))

// Filling a real disk needs a mount. As on one, files can be overwritten but cannot grow.
vi.mock('node:fs/promises', async original => {
  const real = await original()
  return {
    ...real,
    statfs: async path => (disk.full ? { bavail: 0, bsize: 1 } : real.statfs(path)),
  }
})
const { writeSync } = fs
vi.spyOn(fs, 'writeSync').mockImplementation((fd, bytes, offset, length, position) => {
  if (disk.full && position + length > fs.fstatSync(fd).size) {
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' })
  }
  return writeSync(fd, bytes, offset, length, position)
})

let server, member

const total = async () => (await server.call('GET', '/animals?stage=any')).body.total
const rename = nickname => member.call('PATCH', '/me', { nickname })

beforeEach(async () => {
  server = await startTestServer({ postgresUrl: null })
  member = await joinFeed(server, { nickname: 'Before' })
})
afterEach(() => {
  disk.full = false
  return server.close()
})

test('when tables cannot grow, a sync fails and says why, and browsing goes on', async () => {
  for (let count = 0; count < 200; count++) server.standIn.insertAnimal()
  disk.full = true
  await expect(server.sync()).rejects.toThrow('No space left on device')
  expect(await total()).toBe(60)
  const subscription = { regionCode: '6110000' }
  expect(failureOf(await member.call('POST', '/subscriptions', subscription))).toEqual([
    507,
    'storage_full',
  ])

  disk.full = false
  expect(await server.sync()).toMatchObject({ added: 200 })
  expect(await total()).toBe(260)
})

test('when its log cannot grow, the embedded database stops, and comes back with the room', async () => {
  expect(await total()).toBe(60)
  await server.services.context.database.executeSql('select pg_switch_wal()')
  disk.full = true
  expect((await rename('Refused')).status).toBeOneOf([503, 507])
  expect(failureOf(await server.call('GET', '/readyz'))).toEqual([503, 'unavailable'])
  expect(await total()).toBe(60)

  disk.full = false
  await expect
    .poll(async () => (await member.call('GET', '/me')).body, { timeout: 40_000 })
    .toMatchObject({ nickname: 'Before' })
  expect((await rename('After')).status).toBe(200)
  server.standIn.insertAnimal()
  await server.sync()
  expect(await total()).toBe(61)
})
