import type { PhotoWidth } from '@adoption/shared'
import { join } from 'node:path'
import type { Context } from '../context'
import { encodeImage } from '../../lib/image-codec'
import { cacheKeyOf, type PhotoAddress } from './address'
import { createChecks } from './checks'
import { createDemand, type IsWaiting } from './demand'
import { openDiskCache } from './disk-cache'
import { CACHE_LIFETIME_MS } from './limits'
import { createOriginals } from './originals'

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

  /** Each width is made when it is first asked for, from one cached original, and expires with it. */
  async function read(address: PhotoAddress, width: PhotoWidth, client: IsWaiting) {
    const key = cacheKeyOf(address)
    async function resize() {
      const { bytes, fetchedAt } = await cache.get(key, async () => ({
        bytes: await fetchOriginal(address, () => demand.isWanted(key)),
        fetchedAt: now(),
      }))
      return { bytes: await encodeImage(bytes, width), fetchedAt }
    }
    const file = await demand.during(key, client, () => cache.get(`${key}-${width}.webp`, resize))
    return file.bytes
  }

  async function sweep() {
    await cache.sweep()
    await checks.forgetUpTo(new Date(+now() - CACHE_LIFETIME_MS))
  }

  return { describe: checks.describe, onChange: checks.onChange, read, sweep }
}

export type Gallery = Awaited<ReturnType<typeof createGallery>>
