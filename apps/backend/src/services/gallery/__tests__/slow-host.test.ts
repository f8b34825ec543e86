import { expect, test, vi } from 'vitest'
import { addAnimalWith, held, jpeg } from '../../../__tests__/support/photo-host'
import { withPhotoServer } from './setup'

vi.mock('../limits', async importOriginal => ({
  ...(await importOriginal()),
  FETCH_TIMEOUT_MS: 4000,
  MAX_FETCHES: 2,
  MAX_WAITING_FETCHES: 3,
}))

const world = withPhotoServer()
const { get, addPhoto } = world
const photo = await jpeg(300, 200)

test('fetches are limited, and slow ones hold up neither cached photos nor the API', async () => {
  const { host, server } = world
  const cached = await addPhoto(photo)
  await get(`${cached.path}?w=720`)
  const slow = held(photo)
  const sources = Array.from({ length: 6 }, () => host.put(slow))
  const { imageUrls } = await addAnimalWith(server, sources)
  const started = () => sources.filter(host.fetchesOf).length

  const answers = imageUrls.map(get)
  expect((await Promise.race(answers)).body.error.code).toBe('unavailable')
  await vi.waitFor(() => expect(started()).toBe(2), 3000)
  for (const path of [`${cached.path}?w=720`, `${cached.path}?w=180`, '/animals']) {
    expect((await get(path)).status).toBe(200)
  }
  expect(started()).toBe(2)

  slow.release()
  const statuses = (await Promise.all(answers)).map(answer => answer.status)
  expect(statuses.sort()).toEqual([200, 200, 200, 200, 200, 503])
})

test('a photo that nobody waits for any more gives up its place, and is not fetched', async () => {
  const { host, server } = world
  const slow = held(photo)
  const sources = [slow, slow, photo, photo, photo, photo, photo, photo].map(file => host.put(file))
  const { imageUrls } = await addAnimalWith(server, sources)
  const holding = imageUrls.slice(0, 2).map(get)
  await vi.waitFor(() => expect(sources.filter(host.fetchesOf)).toHaveLength(2), 3000)

  // One refusal shows that the other three fill the queue.
  const scrolling = new AbortController()
  const passing = imageUrls
    .slice(2, 6)
    .map(path => fetch(server.url + path, { signal: scrolling.signal }))
  expect((await Promise.race(passing)).status).toBe(503)
  const refused = (await Promise.race(passing)).url.slice(server.url.length)
  const stillWanted = imageUrls.slice(2, 6).find(path => path !== refused)
  const sharing = get(`${stillWanted}?w=180`)
  scrolling.abort()
  await get('/readyz')

  const onScreen = imageUrls.slice(6).map(get)
  await get('/readyz')
  slow.release()
  const answers = await Promise.all([...holding, sharing, ...onScreen])
  expect(answers.map(answer => answer.status)).toEqual([200, 200, 200, 200, 200])
  expect(sources.filter(host.fetchesOf)).toHaveLength(5)
})

test('a host that hangs, before or within the file, is given up on but not taken for dead', async () => {
  const { host, server } = world
  const stalling = response => response.write(photo.subarray(0, 99))
  const sources = [host.put(held(photo)), host.put(stalling), host.put(held(photo))]
  const { imageUrls } = await addAnimalWith(server, sources)
  for (const { status, body } of await Promise.all(imageUrls.map(get))) {
    expect([status, body.error.message]).toEqual([
      502,
      expect.stringContaining('took over 4 seconds'),
    ])
  }
  host.replace(sources[0], photo)
  expect((await get(imageUrls[0])).status).toBe(200)
})
