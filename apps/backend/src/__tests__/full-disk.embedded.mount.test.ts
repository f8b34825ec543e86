import { join } from 'node:path'
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest'
import { operate, runCli } from './support/cli'
import { failureOf, joinFeed } from './support/feed'
import { startTestServer } from './support/server'
import { mountSmallDisk } from './support/small-disk'
import { createStorage, engines, removeFolder, temporaryFolder } from './support/storage'
import { storedData } from './support/stored-data'

let disk, server, member

const total = async () => (await server.call('GET', '/animals?stage=any')).body.total
const rename = nickname => member.call('PATCH', '/me', { nickname })
const namesTheCause = { code: 1, stderr: expect.stringContaining('disk is full') }

beforeAll(async () => {
  disk = mountSmallDisk(160)
  const env = { DATA_DIR: join(disk.folder, 'data') }
  server = await startTestServer({ postgresUrl: null, env })
  member = await joinFeed(server, { nickname: 'Before' })
})
afterEach(() => disk.free())
afterAll(() => server.close().finally(disk.unmount))

test('photos are served without being cached', async () => {
  const { noticeNo } = server.standIn.insertAnimal()
  await server.sync()
  const animal = (await server.call('GET', `/animals/${encodeURIComponent(noticeNo)}`)).body
  await disk.fill()
  expect((await server.call('GET', animal.imageUrls[0])).status).toBe(200)
})

test('when tables cannot grow, a sync fails and says why, and browsing goes on', async () => {
  const before = await total()
  for (let count = 0; count < 200; count++) server.standIn.insertAnimal()
  await disk.fill()
  await expect(server.sync()).rejects.toThrow('No space left on device')
  expect(await total()).toBe(before)
  const subscribing = await member.call('POST', '/subscriptions', { regionCode: '6110000' })
  expect(failureOf(subscribing)).toEqual([507, 'storage_full'])

  await disk.free()
  expect(await server.sync()).toMatchObject({ added: 200 })
  expect(await total()).toBe(before + 200)
})

test('when its log cannot grow, the database comes back on its reserve and can be backed up', async () => {
  const before = await total()
  await server.services.context.database.executeSql('select pg_switch_wal()')
  await disk.fill()
  expect((await rename('Refused')).body.error).toMatchObject({
    code: 'unavailable',
    message: 'The embedded database stopped: its disk is full',
  })
  expect((await member.call('GET', '/me')).body).toMatchObject({ nickname: 'Before' })

  await disk.fill()
  const elsewhere = await temporaryFolder()
  onTestFinished(() => removeFolder(elsewhere))
  const file = join(elsewhere, 'rescue.tar.gz')
  expect(await operate(server, ['backup', join(disk.folder, 'x')])).toMatchObject(namesTheCause)
  expect(await operate(server, ['backup', file])).toMatchObject({ code: 0 })
  for (const [engine, postgresUrl] of engines) {
    const { settings, remove } = await createStorage(postgresUrl)
    onTestFinished(remove)
    expect(await runCli(['restore', file], settings), engine).toMatchObject({ code: 0 })
    expect((await storedData(settings)).tables.animals, engine).toHaveLength(before)
  }

  await disk.free()
  expect((await rename('After')).status).toBe(200)
  server.standIn.insertAnimal()
  await server.sync()
  expect(await total()).toBe(before + 1)
})

test('a server starts on a full disk, and a first start says why it cannot', async () => {
  const before = await total()
  await server.stop()
  await disk.fill()
  await server.restart()
  expect(await total()).toBe(before)
  const fresh = { ...server.settings, DATA_DIR: join(disk.folder, 'fresh') }
  expect(await runCli(['serve'], fresh)).toMatchObject(namesTheCause)
})
