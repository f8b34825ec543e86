import { mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import sharp from 'sharp'
import { expect, it, onTestFinished } from 'vitest'
import { drawPicture } from '../pictures/picture'
import { start } from './support'

const download = async url => Buffer.from(await (await fetch(url)).arrayBuffer())

it.each(['dog', 'cat', 'other'])('draws different 1,200 px photos of one %s', async kind => {
  const { popfile1, popfile2 } = (await start()).insertAnimal({ kind })
  const first = await download(popfile1)
  expect(await sharp(first).metadata()).toMatchObject({ format: 'jpeg', width: 1200 })
  expect(first.equals(await download(popfile1))).toBe(true)
  expect(first.equals(await download(popfile2))).toBe(false)
})

it('draws upright photos', async () => {
  const { popfile1 } = (await start()).insertAnimal({ upright: true })
  expect(await sharp(await download(popfile1)).metadata()).toMatchObject({
    width: 900,
    height: 1200,
  })
})

it('draws every invented animal with no missing colour or measure', async () => {
  const animals = (await start({ animals: 400 })).animals()
  const broken = animals.filter((row, index) => /undefined|NaN/.test(drawPicture(row, index % 8)))
  expect(broken).toEqual([])
})

it("has the photo host's quirks", async () => {
  const { insertAnimal, updateAnimal } = await start()
  const { noticeNo, popfile1 } = insertAnimal()
  const [png, dead] = ['189[1].jpg', '144.jpg'].map(name => new URL(name, popfile1).href)
  updateAnimal(noticeNo, { popfile2: png, popfile7: dead })

  const { headers } = await fetch(popfile1)
  expect(headers.get('content-type')).toBe('application/octet-stream')
  expect([headers.get('etag'), headers.get('cache-control')]).toEqual([null, null])
  expect((await fetch(popfile1, { method: 'HEAD' })).status).toBe(405)
  expect((await sharp(await download(png)).metadata()).format).toBe('png')
  expect((await fetch(dead)).status).toBe(404)
})

it('spoils photos only when the fault targets them', async () => {
  const { insertAnimal, setFault } = await start()
  const { popfile1 } = insertAnimal()
  setFault({ kind: 'truncatedFile' })
  const whole = await download(popfile1)
  setFault({ kind: 'truncatedFile', target: 'photos' })
  expect(await download(popfile1)).toHaveLength(Math.floor(whole.length / 2))
})

it('serves a folder of photos by kind', async () => {
  const photos = await mkdtemp(join(tmpdir(), 'stand-in-'))
  onTestFinished(() => rm(photos, { recursive: true }))
  await writeFile(join(photos, 'a-puppy.jpg'), 'woof')
  await writeFile(join(photos, 'a-kitty.jpg'), 'miaow')
  const { insertAnimal } = await start({ photos })
  expect(String(await download(insertAnimal({ kind: 'dog' }).popfile2))).toBe('woof')
  expect(String(await download(insertAnimal({ kind: 'cat' }).popfile1))).toBe('miaow')
})
