import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import {
  addAnimalWith,
  answering,
  changePhotos,
  jpeg,
  readAnimal,
} from '../../../__tests__/support/photo-host'
import { formerPhotosAfter } from '../former-photos'
import { withPhotoServer } from './setup'

const world = withPhotoServer()
const { get, addPhoto } = world
const photo = await jpeg(300, 200)
const statusOf = async path => (await get(path)).status
const dead = () => world.host.put(answering(404))

test('a replaced photo stays until its replacement has loaded, and then goes', async () => {
  const { host, server } = world
  const { path, source, animal } = await addPhoto(photo)
  await get(`${path}?w=480`)
  host.replace(source, answering(404))

  const replacement = dead()
  for (const address of [dead(), replacement]) {
    const { imageUrls } = await changePhotos(server, animal, [address])
    expect([await statusOf(imageUrls[0]), await statusOf(path)]).toEqual([502, 200])
    expect((await readAnimal(server, animal)).formerImageUrls).toEqual([path])
  }

  host.replace(replacement, photo)
  expect(await statusOf((await readAnimal(server, animal)).imageUrls[0])).toBe(200)
  expect(await readAnimal(server, animal)).not.toHaveProperty('formerImageUrls')
  expect(await statusOf(path)).toBe(404)
})

test('a removed photo goes though it is cached, and stands in for no later one', async () => {
  const { host, server } = world
  const sources = [host.put(photo), dead()]
  const animal = await addAnimalWith(server, sources)
  await Promise.all(animal.imageUrls.map(get))
  for (const left of [[sources[1]], [], [dead()]]) {
    expect(await changePhotos(server, animal, left)).not.toHaveProperty('formerImageUrls')
    expect(await statusOf(animal.imageUrls[0])).toBe(404)
  }
})

test('a photo that never loaded is not kept for its replacement', async () => {
  const { animal } = await addPhoto(photo)
  expect(await changePhotos(world.server, animal, [dead()])).not.toHaveProperty('formerImageUrls')
})

/** Each list is a sync's photos, a letter for each. */
const afterSyncs = lists =>
  lists.reduce(
    (row, list) => ({ photoSources: [...list], formerPhotos: formerPhotosAfter(row, [...list]) }),
    { photoSources: [], formerPhotos: [] }
  )

test.each([
  ['abc xbc', ['a', '', '']],
  ['abc x', ['a']],
  ['ab xyz', ['a', 'b', '']],
  ['abc bx', ['', 'c']],
  ['ab bx', []],
  ['ab ba', []],
  ['ab xb bx', ['', 'a']],
  ['a b c', ['ba']],
])('after the syncs %s, the photos replaced %j', (lists, replaced) => {
  expect(afterSyncs(lists.split(' ')).formerPhotos.map(each => each.join(''))).toEqual(replaced)
})

test('a photo that leaves is replaced by at most one photo, and only by a new one', () => {
  const list = fc.shuffledSubarray([...'abcdefg'])
  const property = fc.property(list, list, (before, after) => {
    const { formerPhotos } = afterSyncs([before, after])
    const left = before.filter(source => !after.includes(source))
    expect(left.filter(source => formerPhotos.flat().includes(source))).toEqual(formerPhotos.flat())
    const heirs = after.filter((_, index) => formerPhotos[index]?.length)
    expect(heirs.filter(source => before.includes(source))).toEqual([])
  })
  fc.assert(property, { seed: 17, numRuns: 300 })
})
