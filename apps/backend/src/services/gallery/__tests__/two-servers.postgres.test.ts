import { expect, test, vi } from 'vitest'
import { jpeg, readAnimal } from '../../../__tests__/support/photo-host'
import { withPhotoServer } from './setup'

const world = withPhotoServer()

test('what one server learns of a photo, another tells', async () => {
  const { path, animal } = await world.addPhoto(await jpeg(300, 200))
  const other = await world.server.startAnother()
  expect((await readAnimal(other, animal)).imageInfo).toEqual([null])
  await world.get(path)
  await vi.waitFor(async () => {
    expect((await readAnimal(other, animal)).imageInfo).toMatchObject([{ width: 300 }])
  }, 10_000)
})
