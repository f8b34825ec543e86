import { once } from 'node:events'
import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { request } from 'node:http'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { afterEach, expect, onTestFinished, test, vi } from 'vitest'
import { runCli } from './support/cli'
import { joinFeed } from './support/feed'
import { killWhile } from './support/kill'
import { connect } from './support/members'
import { openToOthers } from './support/modes'
import { OPERATOR_TOKEN, spawnCli, startTestServer } from './support/server'
import { storedData } from './support/stored-data'

const operator = { token: OPERATOR_TOKEN }
const eventually = check => vi.waitFor(check, { timeout: 40_000, interval: 20 })

let server

afterEach(() => server.close())

test('a second process on an embedded data folder is refused, and the first goes on', async () => {
  server = await startTestServer({ postgresUrl: null, synced: false })
  expect(await runCli(['serve'], server.settings)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`using the data folder ${server.settings.DATA_DIR}`),
  })
  expect((await server.call('GET', '/readyz')).status).toBe(200)
})

test('kill -9 during a sync loses nothing acknowledged, and the next start finishes it', async () => {
  server = await startTestServer()
  const { standIn } = server
  const member = await joinFeed(server)
  const [animal] = (await server.call('GET', '/animals')).body.items
  await server.stop()
  for (let count = 0; count < 3000; count++) standIn.insertAnimal()

  const doomed = await server.spawnAnother()
  const path = `/wishlist/${encodeURIComponent(animal.noticeNo)}`
  expect((await doomed.call('PUT', path, member)).status).toBe(200)
  await eventually(async () => {
    const { progress } = (await doomed.call('GET', '/operator/status', operator)).body
    expect(progress?.added).toBeGreaterThan(0)
  })
  await doomed.kill()
  const { length: stored } = (await storedData(server.settings)).tables.animals
  expect(stored).toBeGreaterThan(60)
  expect(stored).toBeLessThan(standIn.animals().length)

  const revived = await server.spawnAnother()
  await eventually(async () => {
    const { total } = (await revived.call('GET', '/animals?stage=any')).body
    expect(total).toBe(standIn.animals().length)
  })
  const { items } = (await revived.call('GET', '/wishlist', member)).body
  expect(items).toMatchObject([{ noticeNo: animal.noticeNo }])
  const again = await revived.call('POST', '/operator/sync', operator)
  expect(again.body).toMatchObject({ added: 0, updated: 0 })
})

test('SIGTERM finishes a request in flight, whatever sockets and syncs are open', async () => {
  server = await startTestServer()
  const { token } = await joinFeed(server)
  await server.stop()
  server.standIn.setFault({ kind: 'hang' })
  const child = await server.spawnAnother()
  await connect(child, token)

  const inFlight = request(`${child.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  })
  await once(inFlight, 'continue')
  const exited = child.kill('SIGTERM')
  await eventually(() => expect(fetch(`${child.url}/healthz`)).rejects.toThrow())
  const [response] = await once(inFlight.end('{"nickname": "Last word"}'), 'response')

  expect(await json(response)).toMatchObject({ nickname: 'Last word' })
  expect(await exited).toEqual([0, null])
  expect(child.output.filter(line => !line.startsWith('{"level":30'))).toEqual([])
})

test('a port in use is named', async () => {
  server = await startTestServer({ postgresUrl: null, synced: false })
  await server.stop()
  const PORT = new URL(server.standIn.url).port
  await expect(server.startAnother({ PORT })).rejects.toThrow(`PORT: ${PORT} is in use`)
  await server.restart()
  expect((await server.call('GET', '/healthz')).status).toBe(200)
})

test("a folder that someone else made outlives a killed first start, and is its owner's alone", async () => {
  server = await startTestServer({ synced: false })
  const DATA_DIR = join(server.settings.DATA_DIR, 'made-by-hand')
  await mkdir(DATA_DIR, { mode: 0o755 })
  const embedded = { DATA_DIR, DATABASE_URL: undefined }
  const isHalfMade = () => existsSync(join(DATA_DIR, 'database.draft/PG_VERSION'))
  const first = spawnCli(['serve'], { ...server.settings, ...embedded })
  onTestFinished(() => void first.kill('SIGKILL'))
  await killWhile(first, isHalfMade)

  const child = await server.spawnAnother(embedded)
  expect(isHalfMade()).toBe(false)
  await child.call('POST', '/operator/sync', operator)
  await (await joinFeed(child)).post()
  const { items } = (await child.call('GET', '/animals?limit=3')).body
  for (const url of items.flatMap(({ imageUrls }) => imageUrls)) await child.call('GET', url)
  await child.kill('SIGTERM')
  expect(await openToOthers(DATA_DIR)).toEqual([])
})
