import { spawnSync } from 'node:child_process'
import { createReadStream, readdirSync } from 'node:fs'
import { mkdir, readFile, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { createBrotliDecompress } from 'node:zlib'
import { extract } from 'tar-stream'
import { describe, expect, onTestFinished, test } from 'vitest'
import manifest from '../../../../package.json'
import { readConfigWithoutKey } from '../lib/config'
import { createLog } from '../lib/log'
import { restoreBackup } from '../services/backup/restore'
import { listAnimals } from './support/animals'
import { inFeed } from './support/feed'
import { openToOthers } from './support/modes'
import { startTestServer } from './support/server'
import { createStorage, engines, removeFolder, temporaryFolder } from './support/storage'

const releases = join(import.meta.dirname, 'releases')

/** A new release reads the stored animals again, with its own word lists. */
const withoutReadings = (key, value) =>
  ['breedEn', 'colourEn', 'updatedAt', 'digest'].includes(key) ? undefined : value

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

  test('its data folder opens, and is closed to other users', async () => {
    const folder = await temporaryFolder()
    onTestFinished(() => removeFolder(folder))
    await unpack(fileOf('data.tar.br'), folder)
    const left = await openToOthers(folder)
    await expectAsRecorded({ DATA_DIR: folder, DATABASE_URL: undefined })
    expect(left).toContain('database/PG_VERSION')
    expect((await openToOthers(folder)).filter(name => left.includes(name))).toEqual([])
  })

  test.each(engines)('its backup is restored on %s', async (_, postgresUrl) => {
    const { settings, remove } = await createStorage(postgresUrl)
    onTestFinished(remove)
    const log = createLog('silent')
    await restoreBackup(fileOf('backup.tar.gz'), readConfigWithoutKey(settings), { log })
    await expectAsRecorded(settings)
  })
})

test('this release is recorded, and cannot be recorded again', () => {
  expect(readdirSync(releases)).toContain(manifest.version)
  const recorder = join(import.meta.dirname, 'support/record-storage.ts')
  const outcome = spawnSync(process.execPath, ['--import', 'tsx', recorder], { encoding: 'utf8' })
  expect(outcome).toMatchObject({ status: 1, stderr: expect.stringContaining('already recorded') })
})
