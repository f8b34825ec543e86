import sharp from 'sharp'
import { expect, onTestFinished, test, vi } from 'vitest'
import {
  addAnimalWith,
  answering,
  held,
  jpeg,
  readAnimal,
  startPhotoHost,
} from '../../../__tests__/support/photo-host'
import { listedUrl } from '../download'
import { QUICK_TRIES, RETRY_EVERY_MS } from '../limits'
import { withPhotoServer } from './setup'

const world = withPhotoServer()
const { get, addPhoto } = world
const photo = await jpeg(600, 400)

const redirectTo = location => answering(302, { location })
const flat = side =>
  sharp({ create: { width: side, height: side, channels: 3, background: 'grey' } })

async function expectUnavailable(path, cause) {
  const { status, headers, body } = await get(path)
  expect([status, body.error.code]).toEqual([502, 'photo_unavailable'])
  expect(body.error.message).toMatch(cause)
  expect(headers.get('cache-control') ?? '').not.toContain('max-age')
}

function endless(response) {
  const pour = () => response.write(Buffer.alloc(2 ** 20), error => error || pour())
  pour()
}

test.each([
  ['a 404', () => answering(404), /answered 404/],
  ['a truncated file', () => photo.subarray(0, photo.length * 0.9), /not a whole/],
  ['an empty file', () => Buffer.alloc(0), /not a whole/],
  [
    'an HTML error page',
    () => answering(200, { 'content-type': 'text/html' }, '<h1>오류</h1>'),
    /not a whole/,
  ],
  [
    'a drawing in SVG',
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    /not a whole/,
  ],
  [
    'too many pixels',
    () => flat(7100).jpeg({ optimiseCoding: false }).toBuffer(),
    /over 50 megapixels/,
  ],
  ['a file without end', () => endless, /over 15 MB/],
])('%s is dead until a request finds it mended', async (_, make, cause) => {
  const { path, source, animal } = await addPhoto(await make())
  await expectUnavailable(path, cause)
  expect((await readAnimal(world.server, animal)).deadIndexes).toEqual([0])
  world.host.replace(source, photo)
  expect((await get(path)).status).toBe(200)
})

test('a dead photo gets a few tries at once, and then one every few seconds', async () => {
  const { path, source } = await addPhoto(answering(404))
  vi.useFakeTimers({ toFake: ['Date'] })
  onTestFinished(() => vi.useRealTimers())
  const askOften = async () => {
    for (let asked = 0; asked < 2 * QUICK_TRIES; asked++) await get(`${path}?w=${100 * asked + 1}`)
    return world.host.fetchesOf(source)
  }
  expect(await askOften()).toBe(QUICK_TRIES)
  world.advance(RETRY_EVERY_MS)
  expect(await askOften()).toBe(QUICK_TRIES + 1)

  world.host.replace(source, photo)
  await expectUnavailable(path, /a moment ago/)
  world.advance(RETRY_EVERY_MS)
  expect((await get(path)).status).toBe(200)
})

test.each([
  ['a server error', answering(503)],
  ['a refusal', answering(429)],
  [
    'a connection cut midway',
    response =>
      response
        .writeHead(200, { 'content-length': photo.length })
        .write(photo.subarray(0, 999), () => response.destroy()),
  ],
])('after %s, the next request tries again at once', async (_, failure) => {
  const { path, source } = await addPhoto(failure)
  await expectUnavailable(path, /could not be fetched/)
  world.host.replace(source, photo)
  expect((await get(path)).status).toBe(200)
})

test('a dead photo keeps its place, but is not the cover until it works', async () => {
  const { host, server } = world
  const dead = host.put(answering(404))
  const animal = await addAnimalWith(server, [dead, host.put(photo)])
  await get(animal.imageUrls[0])
  expect(await readAnimal(server, animal)).toMatchObject({
    imageUrls: animal.imageUrls,
    coverIndex: 1,
    deadIndexes: [0],
  })

  host.replace(dead, photo)
  await get(animal.imageUrls[0])
  const { coverIndex, deadIndexes } = await readAnimal(server, animal)
  expect([coverIndex, deadIndexes]).toEqual([undefined, undefined])
})

test('an unlisted origin is never asked, directly or through a redirect', async () => {
  const unlisted = await startPhotoHost()
  onTestFinished(unlisted.close)
  const elsewhere = unlisted.put(photo)
  const secondHop = world.host.put(redirectTo(elsewhere))
  const sources = [elsewhere, secondHop, world.host.put(redirectTo(secondHop))]
  const { imageUrls } = await addAnimalWith(world.server, sources)
  expect(imageUrls).toHaveLength(3)
  for (const path of imageUrls) await expectUnavailable(path, /not in PROVIDER_PHOTO_ORIGINS/)
  expect(unlisted.requests).toEqual([])
})

test('a redirect within the origin is followed, but not in a circle', async () => {
  world.host.put(photo, 'moved.jpg')
  expect((await get((await addPhoto(redirectTo('/moved.jpg'))).path)).status).toBe(200)
  const circle = await addPhoto(redirectTo('/circle.jpg'), 'circle.jpg')
  await expectUnavailable(circle.path, /redirects more than 3 times/)
})

test('an http address is upgraded where its https twin is listed, and never the other way', () => {
  const secure = ['https://photos.example']
  expect(listedUrl('http://photos.example/a[1].jpg', secure).href).toBe(
    'https://photos.example/a%5B1%5D.jpg'
  )
  for (const address of [
    'http://photos.example:81/a',
    'https://photos.example.test/a',
    'ftp://photos.example/a',
  ]) {
    expect(() => listedUrl(address, secure)).toThrow('not in PROVIDER_PHOTO_ORIGINS')
  }
  expect(() => listedUrl('https://photos.example/a', ['http://photos.example'])).toThrow('not in')
  expect(() => listedUrl('https://name:word@photos.example/a', secure)).toThrow('malformed')
})

test('shutting down does not wait for a hanging host', async () => {
  const { path, source } = await addPhoto(held(photo))
  const waiting = get(path).catch(() => undefined)
  await vi.waitFor(() => expect(world.host.fetchesOf(source)).toBe(1), 10_000)
  await world.server.restart()
  expect((await waiting)?.body.error.message).not.toMatch(/took over/)
})
