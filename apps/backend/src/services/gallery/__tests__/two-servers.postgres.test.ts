import { expect, test, vi } from 'vitest'
import { jpeg, readAnimal } from '../../../__tests__/support/photo-host'
import { withPhotoServer } from './setup'

const world = withPhotoServer({ PHOTO_CACHE_MB: '1' })

test('what one server learns of a photo, another tells', async () => {
  const { path, animal } = await world.addPhoto(await jpeg(300, 200))
  const other = await world.server.startAnother()
  expect((await readAnimal(other, animal)).imageInfo).toEqual([null])
  await world.get(path)
  await vi.waitFor(async () => {
    expect((await readAnimal(other, animal)).imageInfo).toMatchObject([{ width: 300 }])
  }, 10_000)
})

test('servers share the cached photos, and the limit on them', async () => {
  const servers = [world.server, await world.server.startAnother()]
  const photo = await jpeg()
  let last
  for (let turn = 0; turn * photo.length < 2 * 2 ** 20; turn++) {
    last = await world.addPhoto(photo)
    await servers[turn % 2].call('GET', `${last.path}?w=180`)
    expect(await world.bytesOnDisk()).toBeLessThanOrEqual(2 ** 20)
  }
  for (const server of servers) await server.call('GET', `${last.path}?w=180`)
  expect(world.host.fetchesOf(last.source)).toBe(1)
})
