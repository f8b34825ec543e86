import sharp from 'sharp'
import { expect, test } from 'vitest'
import { addAnimalWith, jpeg, picture, readAnimal } from '../../../__tests__/support/photo-host'
import { withPhotoServer } from './setup'

const world = withPhotoServer()
const { get, addPhoto } = world
const served = async path => sharp((await get(path)).body).metadata()

test('a photo is WebP, to be kept for good', async () => {
  const { path } = await addPhoto(await jpeg())
  const { status, headers, body } = await get(`${path}?w=720`)
  expect(status).toBe(200)
  expect(headers.get('content-type')).toBe('image/webp')
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable')
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp', width: 720, height: 540 })
})

test('any width snaps to a fixed one, and nonsense is refused', async () => {
  const { path } = await addPhoto(await jpeg(2000, 100))
  const asked = ['', '?w=1', '?w=180', '?w=181', '?w=390.5', '?w=481', '?w=721', '?w=99999']
  const widths = await Promise.all(asked.map(async query => (await served(path + query)).width))
  expect(widths).toEqual([1600, 180, 180, 480, 480, 720, 1600, 1600])
  for (const width of ['0', '-5', 'wide'])
    expect((await get(`${path}?w=${width}`)).status).toBe(400)
})

test('a small photo is never enlarged, and a very tall one fits in WebP', async () => {
  expect(await served((await addPhoto(await jpeg(60, 40))).path)).toMatchObject({ width: 60 })
  expect(await served((await addPhoto(await jpeg(50, 20_000))).path)).toMatchObject({
    height: 8192,
  })
})

test('a photo taken sideways is served upright, without its metadata', async () => {
  const redTop = { create: { width: 20, height: 200, channels: 3, background: 'red' } }
  const sideways = await picture(400, 200)
    .composite([{ input: redTop, left: 0, top: 0 }])
    .withExif({ IFD0: { Artist: 'A keeper' }, IFD3: { GPSLatitude: '37/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer()
  const { path, animal } = await addPhoto(sideways)
  const image = sharp((await get(path)).body)
  const { width, height, exif, icc, xmp } = await image.metadata()
  expect([width, height, exif, icc, xmp]).toEqual([200, 400, undefined, undefined, undefined])
  const [red, green] = await image
    .extract({ left: 100, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer()
  expect(red - green).toBeGreaterThan(200)
  const { imageInfo } = await readAnimal(world.server, animal)
  expect(imageInfo).toMatchObject([{ width: 200, height: 400 }])
})

test.each([
  ['a PNG named .jpg', () => picture(300, 200).png().toBuffer(), 'png.jpg'],
  ['a CMYK photo', () => picture(300, 200).toColourspace('cmyk').jpeg().toBuffer(), 'cmyk.jpg'],
  ['a bracketed name', () => jpeg(300, 200), '202505261505926[1].jpg'],
  ['a name with Hangul and a space', () => jpeg(300, 200), '강아지 1.jpg'],
])('%s is served', async (_, draw, name) => {
  const { path } = await addPhoto(await draw(), name)
  expect(await served(path)).toMatchObject({ format: 'webp', width: 300, space: 'srgb' })
  expect(world.host.requests.at(-1)).toBe(encodeURI(`/${name}`))
})

test('skipped slots leave no gap', async () => {
  const [first, second, seventh] = await Promise.all(
    [100, 200, 700].map(async width => world.host.put(await jpeg(width, 50)))
  )
  const fields = { popfile1: first, popfile2: second, popfile7: seventh }
  const { imageUrls } = await addAnimalWith(world.server, [], { fields })
  const widths = await Promise.all(imageUrls.map(async path => (await served(path)).width))
  expect(widths).toEqual([100, 200, 700])
})

test("the API gives a photo's size and preview once it is known, and never its source", async () => {
  const { path, animal, source } = await addPhoto(await jpeg())
  const listed = async () => (await get('/animals?limit=1')).body.items[0]
  expect(await listed()).toMatchObject({ noticeNo: animal.noticeNo, imageInfo: [null] })
  expect(world.host.fetchesOf(source)).toBe(0)

  await get(`${path}?w=180`)
  const [{ preview, ...size }] = (await listed()).imageInfo
  expect(size).toEqual({ width: 1200, height: 900 })
  expect(preview.length).toBeLessThan(300)
  const bytes = Buffer.from(await (await fetch(preview)).arrayBuffer())
  expect(await sharp(bytes).metadata()).toMatchObject({ width: 16, height: 12 })
  expect(JSON.stringify(await listed())).not.toContain(world.host.url)
})

test('a replaced photo gets a new address, and the others keep theirs', async () => {
  const { host, server } = world
  const before = await addAnimalWith(server, [
    host.put(await jpeg(90, 9)),
    host.put(await jpeg(80, 8)),
  ])
  await get(before.imageUrls[0])
  server.standIn.updateAnimal(before.noticeNo, { popfile1: host.put(await jpeg(70, 7)) })
  await server.sync()
  const { imageUrls, imageInfo } = await readAnimal(server, before)
  expect(imageUrls[0]).not.toBe(before.imageUrls[0])
  expect(imageUrls[1]).toBe(before.imageUrls[1])
  expect(imageInfo).toEqual([null, null])
  expect((await served(imageUrls[0])).width).toBe(70)
})

test("an address that names no photo of the animal's is not found, and fetches nothing", async () => {
  const { path, source } = await addPhoto(await jpeg(90, 9))
  const other = await addPhoto(await jpeg(90, 9))
  await get(path)
  const [, , noticeNo, photoId] = path.split('/')
  const asked = world.host.requests.length
  for (const wrong of [
    `/photos/unknown/${photoId}`,
    `/photos/${encodeURIComponent(other.animal.noticeNo)}/${photoId}`,
    `/photos/${noticeNo}/${encodeURIComponent(source)}`,
    `/photos/${noticeNo}/..%2F..%2Fdatabase`,
  ]) {
    expect(await get(wrong)).toMatchObject({ status: 404, body: { error: { code: 'not_found' } } })
  }
  expect(world.host.requests).toHaveLength(asked)
})
