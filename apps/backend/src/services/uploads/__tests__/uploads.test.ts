import { randomUUID } from 'node:crypto'
import { readFile } from 'node:fs/promises'
import { MAX_UPLOAD_BYTES } from '@adoption/shared'
import sharp from 'sharp'
import { afterAll, beforeAll, expect, test } from 'vitest'
import {
  failureOf,
  filesOf,
  formOf,
  joinMany,
  mediaFiles,
  plainPhoto,
  tickingClock,
} from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'

const clock = tickingClock()
let server, mina, joon

beforeAll(async () => {
  server = await startTestServer({ now: clock.now, synced: false })
  ;[mina, joon] = await joinMany(server, 2)
})
afterAll(() => server.close())

const served = async url => sharp((await server.call('GET', url)).body)
const sizeOf = async url => {
  const { width, height } = await (await served(url)).metadata()
  return [width, height]
}

test.each(['png', 'webp', 'gif'])('a transparent %s is laid on white', async format => {
  const clear = plainPhoto(40, 40, 'black').ensureAlpha(0)
  const url = await mina.upload(await clear.toFormat(format).toBuffer())
  const { channels } = await (await served(url)).stats()
  expect(channels.map(({ min }) => min > 250)).toEqual([true, true, true])
})

test('a photo is stored upright, and without its position or any other metadata', async () => {
  const leftHalf = { input: await plainPhoto(100, 100, 'blue').png().toBuffer(), gravity: 'west' }
  const sideways = await plainPhoto(200, 100, 'red')
    .composite([leftHalf])
    .withExif({ IFD0: { Artist: 'Kim Mina' }, IFD3: { GPSLatitude: '37/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  expect(sideways.includes('Kim Mina')).toBe(true)

  const url = await mina.upload(sideways)

  expect(await sizeOf(url)).toEqual([100, 200])
  const [red, , blue] = await (await served(url)).raw().toBuffer()
  expect(blue - red).toBeGreaterThan(200)
  const files = await filesOf(server, url)
  expect(files).toHaveLength(3)
  for (const file of files) {
    const { exif, xmp, iptc, orientation } = await sharp(await readFile(file)).metadata()
    expect([exif, xmp, iptc, orientation].filter(Boolean)).toEqual([])
  }
})

test('the long edge is at most 1,600 px, and ?w= gives narrower copies', async () => {
  const url = await mina.upload(await plainPhoto(2400, 3200).jpeg().toBuffer())
  const { imageInfo } = await mina.post({ imageUrls: [url] })

  expect(imageInfo).toEqual([
    { width: 1200, height: 1600, preview: expect.stringMatching(/^data:image\/webp/) },
  ])
  expect(await sizeOf(url)).toEqual([1200, 1600])
  expect(await sizeOf(`${url}?w=700`)).toEqual([720, 960])
  expect(await sizeOf(`${url}?w=480`)).toEqual([720, 960])
  const { headers } = await server.call('GET', url)
  expect(headers.get('content-type')).toBe('image/webp')
  expect(headers.get('cache-control')).toMatch(/^private/)
})

const jpeg = () => plainPhoto(800, 600).jpeg().toBuffer()
const padded = async bytes => Buffer.concat([await jpeg()], bytes)

test('a file of exactly 10 MB is taken', async () => {
  expect((await mina.send(await padded(MAX_UPLOAD_BYTES))).status).toBe(201)
})

test.each([
  ['one byte over 10 MB', () => padded(MAX_UPLOAD_BYTES + 1), 413, 'too_large'],
  ['far over 10 MB', () => padded(2 * MAX_UPLOAD_BYTES), 413, 'too_large'],
  ['too many pixels', () => plainPhoto(8000, 8000).png().toBuffer(), 413, 'too_many_pixels'],
  ['text', () => 'not a photo', 415, 'not_an_image'],
  ['nothing', () => '', 415, 'not_an_image'],
  [
    'SVG',
    () => '<svg width="9" height="9"><rect width="9" height="9"/></svg>',
    415,
    'not_an_image',
  ],
  ['half a photo', async () => (await jpeg()).subarray(0, 1500), 415, 'not_an_image'],
])('%s is refused with its cause, and leaves no file', async (_, content, ...failure) => {
  const before = await mediaFiles(server)
  expect(failureOf(await mina.send(await content()))).toEqual(failure)
  expect(await mediaFiles(server)).toEqual(before)
})

test('a body that is not a form with one file in its field says what to send', async () => {
  const two = formOf(await jpeg())
  two.append('file', new Blob([await jpeg()]), 'second.jpg')
  for (const body of [undefined, { file: 'photo' }, formOf(await jpeg(), 'photo'), two]) {
    const answer = await mina.call('POST', '/media', body)
    expect(failureOf(answer)).toEqual([400, 'invalid_request'])
    expect(answer.body.error.message).toContain('one file in "file"')
  }
})

test("a post takes only its author's unused uploads, and a refusal uses up none", async () => {
  const own = await mina.upload()
  const [used] = (await mina.post()).imageUrls
  const others = [await joon.upload(), used, `/media/${randomUUID()}`, 'photo.jpg', `${own}?w=180`]
  for (const other of others) {
    const answer = await mina.call('POST', '/posts', { imageUrls: [own, other] })
    expect(failureOf(answer)).toEqual([400, 'unknown_upload'])
  }
  expect((await mina.post({ imageUrls: [own] })).imageUrls).toEqual([own])
})

test('of two posts sent at once with one upload, one is made', async () => {
  const body = { imageUrls: [await mina.upload()] }
  const answers = await Promise.all([1, 2].map(() => mina.call('POST', '/posts', body)))
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 400])
})

test('the sweep takes the uploads that no post has used for a day', async () => {
  const [posted] = (await mina.post()).imageUrls
  const forgotten = await mina.upload()
  clock.skipHours(2)
  const recent = await mina.upload()
  clock.skipHours(23)

  await server.services.feed.uploads.sweep()

  expect(await filesOf(server, forgotten)).toEqual([])
  expect((await server.call('GET', forgotten)).status).toBe(404)
  for (const url of [posted, recent]) expect((await server.call('GET', url)).status).toBe(200)
})
