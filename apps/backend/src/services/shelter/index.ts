import { desc, eq, or } from 'drizzle-orm'
import { LRUCache } from 'lru-cache'
import { animals } from '../../db/schema/animals'
import { shelters } from '../../db/schema/directory'
import type { Context } from '../context'
import type { Regions } from '../regions'
import { createDirectory, type Contact } from './directory'
import { readPlaces, type Places } from './places'

const PLACES_KEPT_MS = 60_000

export function createShelters({ db }: Context, regions: Regions) {
  let directory = createDirectory(regions, [])
  /** Only a register number with no animal needs them, and reading them scans every animal. */
  const placesCache = new LRUCache<'all', Places>({
    max: 1,
    ttl: PLACES_KEPT_MS,
    fetchMethod: () => readPlaces(db, regions),
  })

  const describe = (id: string, contact?: Contact) => directory.join(id, contact).shelter

  return {
    describe,
    /** When the listings behind `describe` last changed, in milliseconds. */
    updatedAt: (id: string, contact?: Contact) => directory.join(id, contact).updatedAt,
    /** By a register number or by the id of a place, as its latest record gives it. */
    async find(id: string) {
      const { shelterId, shelterName, shelterAddress, shelterPhone, placeId } = animals
      const [latest] = await db
        .select({ shelterId, shelterName, shelterAddress, shelterPhone, placeId })
        .from(animals)
        .where(or(eq(shelterId, id), eq(placeId, id)))
        .orderBy(desc(animals.foundDate), animals.noticeNo)
        .limit(1)
      if (latest) return describe(latest.shelterId, latest)
      if (!directory.has(id)) return undefined
      const listed = describe(id)
      const places = await placesCache.forceFetch('all')
      return { ...listed, placeId: places.find(listed.name, listed.address) }
    },
    async reload() {
      directory = createDirectory(regions, await db.select().from(shelters).orderBy(shelters.id))
    },
  }
}

export type Shelters = ReturnType<typeof createShelters>
