import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { failureOf, joinFeed, mediaFiles, plainPhoto } from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'
import { uploads } from '../../../db/schema/feed'

const disk = vi.hoisted(() => ({ filesThatFit: Infinity }))

// Filling a real disk needs a mount, so a write stops halfway with the error that one gives.
vi.mock('node:fs/promises', async original => {
  const fs = await original()
  async function writeFile(path, bytes, options) {
    if (disk.filesThatFit-- > 0) return fs.writeFile(path, bytes, options)
    await fs.writeFile(path, bytes.slice(0, bytes.length / 2))
    throw Object.assign(new Error('ENOSPC: no space left on device, write'), { code: 'ENOSPC' })
  }
  return { ...fs, writeFile }
})

let server, member, post

beforeAll(async () => {
  server = await startTestServer({ synced: false })
  member = await joinFeed(server)
  post = await member.post()
})
afterAll(() => server.close())

test.each([0, 1, 2])(
  'a disk that fills after %i files of an upload keeps none of it',
  async fit => {
    const state = async () => [
      await mediaFiles(server),
      await server.services.context.db.$count(uploads),
    ]
    const photo = await plainPhoto().jpeg().toBuffer()
    const before = await state()

    disk.filesThatFit = fit
    expect(failureOf(await member.send(photo))).toEqual([507, 'storage_full'])

    expect(await state()).toEqual(before)
    expect(await member.read(post)).toEqual(post)
    expect((await server.call('GET', post.imageUrls[0])).status).toBe(200)

    disk.filesThatFit = Infinity
    expect((await server.call('GET', await member.upload(photo))).status).toBe(200)
  }
)
