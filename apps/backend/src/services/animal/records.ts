import type { Animal } from '@adoption/shared'
import { LRUCache } from 'lru-cache'
import { hash } from 'node:crypto'
import type { Context } from '../context'
import { isAnyOf } from '../../db/any-of'
import { animals } from '../../db/schema/animals'
import { inParts } from '../../lib/in-parts'
import type { Gallery } from '../gallery'
import type { Shelters } from '../shelter'
import { animalOf } from './answer'

/** About 10,000 animals. */
const CACHE_BYTES = 16 * 2 ** 20
const BATCH_SIZE = 250
/** It only has to differ from the same animal's earlier ones. */
const DIGEST_LENGTH = 8

const NO_PHOTOS = { imageUrls: [], imageInfo: [] }

const encoder = new TextEncoder()

/** Whole animals as the API gives them, read from the database and kept as JSON while in demand. */
export function createRecords(
  { db }: Context,
  gallery: Gallery,
  shelters: Shelters,
  countFoundWith: (animal: Animal) => number
) {
  const cache = new LRUCache<string, Uint8Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: json => json.length,
  })
  let drops = 0

  async function load(noticeNos: string[]) {
    const dropsBefore = drops
    const rows = await db.select().from(animals).where(isAnyOf(animals.noticeNo, noticeNos))
    const photoSets = await gallery.describe(rows)
    return rows.map((row, index) => {
      const animal = animalOf(row, photoSets[index] ?? NO_PHOTOS, shelters)
      animal.foundWithCount = countFoundWith(animal)
      animal.digest = hash('md5', JSON.stringify(animal), 'base64url').slice(0, DIGEST_LENGTH)
      const json = encoder.encode(JSON.stringify(animal))
      // What was read while something changed may already be stale.
      if (drops === dropsBefore) cache.set(row.noticeNo, json)
      return [row.noticeNo, json] as const
    })
  }

  return {
    /** The JSON of each known animal among these keys. */
    async read(noticeNos: string[]) {
      const found = new Map<string, Uint8Array>()
      const missing: string[] = []
      for (const noticeNo of noticeNos) {
        const json = cache.get(noticeNo)
        if (json) found.set(noticeNo, json)
        else missing.push(noticeNo)
      }
      for (const batch of inParts(missing, BATCH_SIZE)) {
        for (const [noticeNo, json] of await load(batch)) found.set(noticeNo, json)
      }
      return found
    },
    /** Without a key, drops them all. */
    drop(noticeNo?: string) {
      drops++
      if (noticeNo === undefined) cache.clear()
      else cache.delete(noticeNo)
    },
  }
}
