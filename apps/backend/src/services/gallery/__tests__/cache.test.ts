import { readdir, rm, writeFile } from 'node:fs/promises'
import { expect, test, vi } from 'vitest'
import { answering, jpeg, readAnimal } from '../../../__tests__/support/photo-host'
import { CACHE_LIFETIME_MS } from '../limits'
import { withPhotoServer } from './setup'

const world = withPhotoServer({ PHOTO_CACHE_MB: '1' })
const { get, addPhoto, folder, bytesOnDisk } = world
const photo = await jpeg()

test('fifty requests at once make one fetch for all widths', async () => {
  const { path, source } = await addPhoto(photo)
  const answers = await Promise.all(
    Array.from({ length: 50 }, (_, n) => get(`${path}?w=${[180, 720, 1600][n % 3]}`))
  )
  expect(answers.map(answer => answer.status)).toEqual(Array(50).fill(200))
  expect(new Set(answers.map(answer => answer.body.length)).size).toBe(3)
  expect(world.host.fetchesOf(source)).toBe(1)
})

test('with the host down, and after a restart, a known photo is served in every width', async () => {
  const { path, source, animal } = await addPhoto(photo)
  const { body } = await get(`${path}?w=720`)
  world.host.replace(source, answering(503))
  await world.server.restart()
  expect((await get(`${path}?w=720`)).body.equals(body)).toBe(true)
  expect((await get(`${path}?w=1600`)).status).toBe(200)
  expect((await readAnimal(world.server, animal)).imageInfo).toMatchObject([{ width: 1200 }])
  expect(world.host.fetchesOf(source)).toBe(1)
})

test('the cache keeps to its size, and the photos in use stay', async () => {
  const [popular, forgotten] = [await addPhoto(photo), await addPhoto(photo)]
  await get(`${forgotten.path}?w=180`)
  for (let filled = 0; filled < 1.5 * 2 ** 20; filled += photo.length) {
    await get(`${popular.path}?w=180`)
    await get(`${(await addPhoto(photo)).path}?w=180`)
  }
  await vi.waitFor(async () => expect(await bytesOnDisk()).toBeLessThanOrEqual(2 ** 20), 5000)
  await get(`${forgotten.path}?w=180`)
  expect([popular, forgotten].map(({ source }) => world.host.fetchesOf(source))).toEqual([1, 2])
})

test('every width expires with its original, and a sweep leaves nothing of it', async () => {
  const { path, source, animal } = await addPhoto(photo)
  await get(`${path}?w=720`)
  world.advance(CACHE_LIFETIME_MS - 60_000)
  await get(`${path}?w=180`)
  expect(world.host.fetchesOf(source)).toBe(1)
  world.advance(60_000)
  await get(`${path}?w=180`)
  expect(world.host.fetchesOf(source)).toBe(2)

  world.advance(CACHE_LIFETIME_MS)
  await world.server.services.gallery.sweep()
  expect(await readdir(folder())).toEqual([])
  expect((await readAnimal(world.server, animal)).imageInfo).toEqual([null])
})

test('photos are served after the folder is deleted, and while it cannot be written', async () => {
  const { path, source } = await addPhoto(photo)
  await get(path)
  await rm(folder(), { recursive: true })
  await writeFile(folder(), 'in the way')
  expect((await get(path)).status).toBe(200)

  await rm(folder())
  expect([(await get(path)).status, (await get(path)).status]).toEqual([200, 200])
  expect(world.host.fetchesOf(source)).toBe(3)
})
