import { Router } from 'express'
import { LRUCache } from 'lru-cache'
import { readdirSync } from 'node:fs'
import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { isDeadPhoto, isPngPhoto, isUprightPhoto } from '../country/photo-names'
import { createRandom } from '../country/random'
import { text } from './answers'
import { KINDS } from '../format/choices'
import type { Gateway } from './gateway'
import type { PhotoOwner, Register } from './register'
import { PHOTO_FOLDER } from '../format/rows'
import { drawPicture } from '../pictures/picture'

const FILE_NAMES = { [KINDS.dog.code]: /dog|puppy/i, [KINDS.cat.code]: /cat|kitty/i }

function openAlbum(folder: string) {
  const files = readdirSync(folder).filter(name => /\.(jpe?g|png|webp)$/i.test(name))
  return ({ animal, position }: PhotoOwner) => {
    const fitting = files.filter(name => FILE_NAMES[animal.upKindCd ?? '']?.test(name))
    const first = createRandom(animal.desertionNo).int(0, fitting.length)
    const file = fitting[(first + position) % fitting.length]
    return file === undefined ? undefined : readFile(join(folder, file))
  }
}

/** The stand-ins of one process mostly invent the same animals. */
const rendered = new LRUCache<string, Buffer>({ max: 300 })

async function render({ animal, position }: PhotoOwner, name: string) {
  // Loaded late: most stand-ins are never asked for a photo.
  const { default: sharp } = await import('sharp')
  const drawing = drawPicture(animal, position, isUprightPhoto(name))
  const picture = sharp(Buffer.from(drawing))
  const file =
    rendered.get(name + drawing) ??
    (await (isPngPhoto(name) ? picture.png() : picture.jpeg({ quality: 90 })).toBuffer())
  rendered.set(name + drawing, file)
  return file
}

export function photoRoutes(gateway: Gateway, register: Register, folder?: string) {
  const fromAlbum = folder ? openAlbum(folder) : undefined
  const download = gateway('photos', async (_query, { method, params }) => {
    if (method !== 'GET') return text(405, 'Method Not Allowed')
    const name = String(params.name)
    const owner = register.photoOwner(name)
    if (!owner || isDeadPhoto(name)) return text(404, 'Not Found')
    const body = await (fromAlbum?.(owner) ?? render(owner, name))
    return { status: 200, type: 'application/octet-stream', body }
  })
  return Router().all(`${PHOTO_FOLDER}/:year/:month/:name`, download)
}
