import { api, coverSize, pathOf } from '@adoption/shared'
import sharp from 'sharp'
import { expect, test } from 'vitest'
import {
  addAnimalWith,
  answering,
  changePhotos,
  picture,
} from '../../../__tests__/support/photo-host'
import { withPhotoServer } from './setup'

const world = withPhotoServer()
const coverOf = animal => world.get(pathOf(api.getAnimalCover, animal))
const patch = (background, width, height) => ({
  create: { width, height, channels: 3, background },
})
const plain = colour =>
  sharp(patch(colour, 40, 30))
    .jpeg()
    .toBuffer()

async function colourAt(image, left, top) {
  const pixel = [
    ...(await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer()),
  ]
  return ['red', 'lime', 'blue'][pixel.findIndex(value => value > 220)]
}
const colourOf = async animal => colourAt((await coverOf(animal)).body, 600, 300)

test('a cover is a small JPEG that any site may show, with all of an upright photo', async () => {
  const upright = picture(900, 1200).composite([
    { input: patch('red', 900, 40), gravity: 'north' },
    { input: patch('blue', 900, 40), gravity: 'south' },
  ])
  const { animal } = await world.addPhoto(await upright.png().toBuffer())
  const { headers, body } = await coverOf(animal)
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'image/jpeg',
    'cross-origin-resource-policy': 'cross-origin',
    'cache-control': 'public, max-age=3600',
  })
  expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', ...coverSize })
  expect(body.length).toBeLessThan(300_000)
  expect([await colourAt(body, 600, 5), await colourAt(body, 600, 625)]).toEqual(['red', 'blue'])
})

test.each([
  ['grey', () => picture(300, 200).toColourspace('b-w')],
  ['CMYK', () => picture(300, 200).toColourspace('cmyk')],
  ['very tall', () => picture(4, 9000)],
])('a %s photo makes a cover', async (_, draw) => {
  const { animal } = await world.addPhoto(await draw().jpeg().toBuffer())
  expect(await sharp((await coverOf(animal)).body).metadata()).toMatchObject(coverSize)
})

test('the cover is the photo that a card would show', async () => {
  const { host, server } = world
  const [red, lime, blue] = await Promise.all(
    ['red', 'lime', 'blue'].map(async colour => host.put(await plain(colour)))
  )
  const [dead, deadToo] = [host.put(answering(404)), host.put(answering(404))]
  const animal = await addAnimalWith(server, [dead, red, lime])
  expect(await colourOf(animal)).toBe('red')
  expect(await colourOf(await changePhotos(server, animal, [dead, deadToo, lime]))).toBe('red')
  expect(await colourOf(await changePhotos(server, animal, [dead, blue, lime]))).toBe('blue')

  expect((await coverOf(await changePhotos(server, animal, [dead]))).status).toBe(502)
  expect((await coverOf(await changePhotos(server, animal, []))).status).toBe(404)
  expect((await coverOf({ noticeNo: 'unknown' })).status).toBe(404)
})
