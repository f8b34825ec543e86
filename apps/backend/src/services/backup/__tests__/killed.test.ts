import { existsSync } from 'node:fs'
import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest'
import { joinFeed } from '../../../__tests__/support/feed'
import { killWhile } from '../../../__tests__/support/kill'
import { OPERATOR_TOKEN, spawnCli, startTestServer } from '../../../__tests__/support/server'
import { storedData } from '../../../__tests__/support/stored-data'

const UPLOADS = 12

let server, file, backedUp, current

const onlyIn = (data, other) =>
  Object.keys(data.uploads)
    .filter(name => !other.uploads[name])
    .map(name => join(server.settings.DATA_DIR, name))
const someOf = paths => () => paths.some(existsSync) && !paths.every(existsSync)

/** The backup and the server each have posts that the other lacks, and one in common. */
beforeAll(async () => {
  server = await startTestServer()
  const member = await joinFeed(server)
  const postMany = () => Promise.all(Array.from({ length: UPLOADS }, () => member.post()))
  await member.post()
  const earlier = await postMany()
  file = join(server.settings.DATA_DIR, 'backup.tar.gz')
  await writeFile(
    file,
    (await server.call('GET', '/operator/backup', { token: OPERATOR_TOKEN })).body
  )
  await server.stop()
  backedUp = await storedData(server.settings)

  await server.restart()
  for (const { id } of earlier) await member.call('DELETE', `/posts/${id}`)
  await postMany()
  await server.stop()
  current = await storedData(server.settings)
})
afterAll(() => server.close())

async function killRestore(isMidway) {
  const child = spawnCli(['restore', '--replace', file], server.settings)
  onTestFinished(() => void child.kill('SIGKILL'))
  await killWhile(child, isMidway)
  return storedData(server.settings)
}

async function uploadsAfterAStart() {
  await server.restart()
  await server.stop()
  return (await storedData(server.settings)).uploads
}

test("a restore killed among the backup's uploads leaves the old data whole", async () => {
  const left = await killRestore(someOf(onlyIn(backedUp, current)))
  expect(left).toEqual({ ...current, uploads: expect.objectContaining(current.uploads) })
  expect(await uploadsAfterAStart()).toEqual(current.uploads)
})

test('a restore killed while it removes the old uploads leaves the new data whole', async () => {
  const { tables, uploads } = await killRestore(someOf(onlyIn(current, backedUp)))
  expect([tables.posts, tables.uploads]).toEqual([backedUp.tables.posts, backedUp.tables.uploads])
  expect(uploads).toMatchObject(backedUp.uploads)
  expect(await uploadsAfterAStart()).toEqual(backedUp.uploads)
})
