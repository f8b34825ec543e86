import { readFile, stat, symlink, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { buffer } from 'node:stream/consumers'
import { gzipSync } from 'node:zlib'
import { pack } from 'tar-stream'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { operate, runCli } from '../../__tests__/support/cli'
import { populate } from '../../__tests__/support/community'
import { inFeed } from '../../__tests__/support/feed'
import { startTestServer } from '../../__tests__/support/server'
import {
  createStorage,
  engines,
  removeFolder,
  temporaryFolder,
} from '../../__tests__/support/storage'
import { storedData } from '../../__tests__/support/stored-data'
import { entriesOf } from '../../services/backup/read'

const ANIMALS = 250

let folder, file, server, community, original

beforeAll(async () => {
  folder = await temporaryFolder()
  file = join(folder, '백업 1.tar.gz')
  server = await startTestServer({ standIn: { animals: ANIMALS }, postgresUrl: null })
  community = await populate(server)
  expect(await operate(server, ['backup', file])).toMatchObject({ code: 0, stderr: '' })
  await server.stop()
  original = await storedData(server.settings)
})
afterAll(async () => {
  await server.close()
  await removeFolder(folder)
})

const refusal = words => ({ code: 1, stderr: expect.stringContaining(words) })

describe.each(engines)(
  'a backup of the embedded database, restored on %s',
  (engine, postgresUrl) => {
    let storage, target, running

    const restore = (...args) => runCli(['restore', ...args], target)

    beforeAll(async () => {
      storage = await createStorage(postgresUrl)
      target = storage.settings
    })
    afterAll(() => server.stop().finally(storage.remove))

    test('gives back everything', async () => {
      expect(await restore(file)).toMatchObject({ code: 0, stderr: '' })
      expect(await storedData(target)).toEqual(original)
      expect(original.tables.animals).toHaveLength(ANIMALS + 1)
      expect(original.tables.notifications).not.toEqual([])
      const names = []
      for await (const { name } of entriesOf(file)) names.push(name)
      expect(names.filter(name => name.startsWith('tables/animals/')).length).toBeGreaterThan(1)

      running = await server.startAnother(target)
      await running.sync()
      const author = inFeed(running, community.author)
      expect(await author.read(community.post)).toMatchObject({ likeCount: 1, commentCount: 1 })
      expect((await running.call('GET', community.post.imageUrls[0])).status).toBe(200)
      const next = await author.post()
      expect((await author.call('GET', '/posts')).body.items[0].id).toBe(next.id)
    })

    test('overwrites data only when the server is stopped and --replace is given', async () => {
      expect(await restore('--replace', file)).toMatchObject(refusal('is using'))
      if (postgresUrl) {
        const elsewhere = { ...target, DATA_DIR: join(folder, 'another-machine') }
        expect(await runCli(['restore', '--replace', file], elsewhere)).toMatchObject(
          refusal('is using')
        )
      }
      const later = join(folder, `later on ${engine}.tar.gz`)
      await operate(running, ['backup', later])
      await server.stop()
      const changed = await storedData(target)
      expect(changed).not.toEqual(original)
      expect(await restore(file)).toMatchObject(refusal('--replace'))

      await restore('--replace', file)
      expect(await storedData(target)).toEqual(original)
      await restore('--replace', later)
      expect(await storedData(target)).toEqual(changed)
    })
  }
)

test('a backup is private, and never overwrites a file', async () => {
  expect((await stat(file)).mode & 0o077).toBe(0)
  expect(await operate(server, ['backup', file])).toMatchObject(refusal('exists already'))
})

test('a backup into a missing folder names the folder', async () => {
  const missing = join(folder, 'missing')
  expect(await operate(server, ['backup', join(missing, 'backup.tar.gz')])).toMatchObject(
    refusal(`There is no folder ${missing}`)
  )
})

describe('a bad file', () => {
  async function archiveOf(entries) {
    const archive = pack()
    for (const [name, content] of Object.entries(entries)) archive.entry({ name }, content)
    archive.finalize()
    return gzipSync(await buffer(archive))
  }
  const manifest = schemaVersion =>
    JSON.stringify({ createdAt: new Date(), schemaVersion, sequences: {} })

  test.each([
    ['cut short', good => good.subarray(0, -100), 'unexpected end of file'],
    ['with a changed byte', good => good.with(-2000, good.at(-2000) ^ 1), 'Could not read'],
    ['of another kind', () => 'just text', 'Could not read'],
    ['with a path out of the folder', () => archiveOf({ 'media/../x': '' }), 'media/../x'],
    ['from a newer release', () => archiveOf({ 'manifest.json': manifest(9e12) }), 'newer release'],
  ])('%s is refused', async (_, spoil, words) => {
    const bad = join(folder, 'bad.tar.gz')
    await writeFile(bad, await spoil(await readFile(file)))
    expect(await runCli(['restore', '--replace', bad], server.settings)).toMatchObject(
      refusal(words)
    )
  })

  test('has changed nothing', async () => {
    expect(await storedData(server.settings)).toEqual(original)
  })
})

test('an abandoned backup leaves the server running', async () => {
  const running = await server.spawnAnother()
  onTestFinished(() => server.stop())
  const unwritable = join(folder, 'abandoned.tar.gz')
  await symlink(join(folder, 'missing', 'draft'), `${unwritable}.partial`)
  expect(await operate(running, ['backup', unwritable])).toMatchObject(refusal('ENOENT'))
  expect(await operate(running, ['backup', join(folder, 'next.tar.gz')])).toMatchObject({ code: 0 })
})

test.each(engines)('the backup of a demo on %s is not restored', async (engine, postgresUrl) => {
  const demo = await startTestServer({ demo: { mailboxUrl: '/' }, synced: false, postgresUrl })
  onTestFinished(demo.close)
  const invented = join(folder, `demo on ${engine}.tar.gz`)
  await operate(demo, ['backup', invented])
  const real = { DATA_DIR: join(folder, 'real') }
  const outcome = await runCli(['restore', invented], real)
  expect(outcome).toMatchObject(refusal('invented animals'))
})
