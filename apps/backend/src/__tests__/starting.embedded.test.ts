import { existsSync } from 'node:fs'
import { mkdir } from 'node:fs/promises'
import { join } from 'node:path'
import { afterEach, expect, onTestFinished, test } from 'vitest'
import { runCli } from './support/cli'
import { joinFeed } from './support/feed'
import { killWhile } from './support/kill'
import { openToOthers } from './support/modes'
import { OPERATOR_TOKEN, spawnCli, startTestServer } from './support/server'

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
  await child.call('POST', '/operator/sync', { token: OPERATOR_TOKEN })
  await (await joinFeed(child)).post()
  const { items } = (await child.call('GET', '/animals?limit=3')).body
  for (const url of items.flatMap(({ imageUrls }) => imageUrls)) await child.call('GET', url)
  await child.kill('SIGTERM')
  expect(await openToOthers(DATA_DIR)).toEqual([])
})
