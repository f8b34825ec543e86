import type { Animal, PhotoSet, PhotoWidth } from '@adoption/shared'
import { join } from 'node:path'
import type { Context } from '../context'
import { ApiError } from '../../lib/api-error'
import { encodeCover, encodeImage } from '../../lib/image-codec'
import { cacheKeyOf, unknownPhoto, type PhotoAddress } from './address'
import { createChecks } from './checks'
import { createDemand, type IsWaiting } from './demand'
import { openDiskCache } from './disk-cache'
import { CACHE_LIFETIME_MS } from './limits'
import { createOriginals } from './originals'
import { shownIdsOf } from './photo-set'

/** A removed photo may still be in the cache. */
function refuseRemoved(photos: PhotoSet, photoId: string) {
  if (!shownIdsOf(photos).includes(photoId)) throw unknownPhoto()
}

export async function createGallery(context: Context) {
  const { config, log, now } = context
  const checks = await createChecks(context)
  const fetchOriginal = createOriginals(context, checks)
  const demand = createDemand()
  const cache = openDiskCache({
    folder: join(config.DATA_DIR, 'photo-cache'),
    maxBytes: Math.ceil(config.PHOTO_CACHE_MB * 2 ** 20),
    lifetimeMs: CACHE_LIFETIME_MS,
    log,
    now,
  })

  /** A copy is made when it is first asked for, from one cached original, and expires with it. */
  async function readCopy(
    address: PhotoAddress,
    name: string,
    encode: (original: Buffer) => Promise<Buffer>,
    client: IsWaiting
  ) {
    const key = cacheKeyOf(address)
    async function make() {
      const { bytes, fetchedAt } = await cache.get(key, async () => ({
        bytes: await fetchOriginal(address, () => demand.isWanted(key)),
        fetchedAt: now(),
      }))
      return { bytes: await encode(bytes), fetchedAt }
    }
    const file = await demand.during(key, client, () => cache.get(`${key}-${name}`, make))
    return file.bytes
  }

  const read = (address: PhotoAddress, width: PhotoWidth, client: IsWaiting) =>
    readCopy(address, `${width}.webp`, original => encodeImage(original, width), client)

  /** The first of an animal's photos that works, as a link's preview. */
  async function readCover({ noticeNo, ...photos }: Animal, client: IsWaiting) {
    let failure: unknown = new ApiError('not_found', 'This animal has no photo')
    for (const photoId of shownIdsOf(photos)) {
      try {
        return await readCopy({ noticeNo, photoId }, 'cover.jpg', encodeCover, client)
      } catch (error) {
        failure = error
      }
    }
    throw failure
  }

  async function sweep() {
    await cache.sweep()
    await checks.forgetUpTo(new Date(+now() - CACHE_LIFETIME_MS))
  }

  const { describe, onChange } = checks
  return { describe, onChange, refuseRemoved, read, readCover, sweep }
}

export type Gallery = Awaited<ReturnType<typeof createGallery>>
