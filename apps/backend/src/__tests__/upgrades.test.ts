import { createReadStream, readdirSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createBrotliDecompress } from 'node:zlib'
import { extract } from 'tar-stream'
import { describe, expect, onTestFinished, test } from 'vitest'
import { readConfigWithoutKey } from '../lib/config'
import { createLog } from '../lib/log'
import { restoreBackup } from '../services/backup/restore'
import { listAnimals } from './support/animals'
import { inFeed } from './support/feed'
import { startTestServer } from './support/server'
import { createStorage, removeFolder, temporaryFolder } from './support/storage'

const releases = join(import.meta.dirname, 'releases')

/** A new release reads the stored animals again, with its own word lists. */
const withoutReadings = (key, value) =>
  ['breedEn', 'colourEn', 'updatedAt'].includes(key) ? undefined : value

async function unpack(file, folder) {
  const archive = createReadStream(file).pipe(createBrotliDecompress()).pipe(extract())
  for await (const entry of archive) {
    const path = join(folder, entry.header.name)
    if (entry.header.type === 'file') await writeFile(path, entry)
    else await mkdir(path, { recursive: true }).finally(() => entry.resume())
  }
}

describe.each(readdirSync(releases))('release %s', version => {
  const fileOf = name => join(releases, version, name)

  async function expectAsRecorded(env) {
    const { now, token, photo, answers } = JSON.parse(
      await readFile(fileOf('expected.json')),
      withoutReadings
    )
    // The provider refuses this key, so no sync changes the recorded data.
    const server = await startTestServer({
      env: { ...env, PROVIDER_KEY: 'unknown' },
      now: () => new Date(now),
      synced: false,
    })
    onTestFinished(() => server.close())
    await server.services.sync.between(async () => {})
    const { items } = await listAnimals(server)
    expect(items.filter(animal => !animal.breedKey)).toEqual([])
    expect(items.flatMap(animal => animal.colours)).not.toEqual([])

    const member = inFeed(server, { token })
    for (const [path, answer] of Object.entries(answers)) {
      expect((await member.call('GET', path)).body, path).toMatchObject(answer)
    }
    expect((await member.call('GET', photo)).status).toBe(200)
    expect(await member.post({ text: 'After the upgrade' })).toHaveProperty('id')
  }

  test('its data folder opens', async () => {
    const folder = await temporaryFolder()
    onTestFinished(() => removeFolder(folder))
    await unpack(fileOf('data.tar.br'), folder)
    await expectAsRecorded({ DATA_DIR: folder, DATABASE_URL: undefined })
  })

  test('its backup is restored', async () => {
    const { settings, remove } = await createStorage(process.env.TEST_DATABASE_URL)
    onTestFinished(remove)
    const log = createLog('silent')
    await restoreBackup(fileOf('backup.tar.gz'), readConfigWithoutKey(settings), { log })
    await expectAsRecorded(settings)
  })
})
