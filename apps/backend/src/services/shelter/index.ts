import type { Shelter } from '@adoption/shared'
import { desc, eq } from 'drizzle-orm'
import type { Context } from '../context'
import { animals, type AnimalRow } from '../../db/schema/animals'
import { shelters, type ShelterRow } from '../../db/schema/directory'
import type { Regions } from '../regions'

type Contact = Pick<AnimalRow, 'shelterName' | 'shelterAddress' | 'shelterPhone'>

/** Joins what an animal's record says of its shelter with the provider's shelter list. */
export function createShelters({ db }: Context, regions: Regions) {
  let listed = new Map<string, ShelterRow>()

  function pinOf(listing: ShelterRow['listing'] | undefined, regionCode: string | null) {
    const { lat = null, lng = null, address = '' } = listing ?? {}
    const listedIn = regions.locate(address)?.code
    // The list lags behind the records, and a shelter that has moved keeps its old point there.
    const hasMoved = listedIn && regionCode && !overlap(listedIn, regionCode)
    const fits = lat !== null && lng !== null && regions.mayContain(regionCode, lat, lng)
    return fits && !hasMoved ? { lat, lng } : { lat: null, lng: null }
  }

  const overlap = (a: string, b: string) =>
    regions.coveredBy(a).has(b) || regions.coveredBy(b).has(a)

  function describe(id: string, contact?: Contact): Shelter {
    const listing = listed.get(id)?.listing
    const address = contact?.shelterAddress || listing?.address || ''
    const regionCode = regions.locate(address)?.code ?? null
    return {
      id,
      name: contact?.shelterName || listing?.name || '',
      address,
      phone: contact?.shelterPhone ?? listing?.phone ?? null,
      ...pinOf(listing, regionCode),
      regionCode,
      weekdayHours: listing?.weekdayHours ?? null,
      weekendHours: listing?.weekendHours ?? null,
      closedOn: listing?.closedOn ?? [],
    }
  }

  return {
    describe,
    updatedAt: (id: string) => listed.get(id)?.updatedAt,
    async find(id: string) {
      const { shelterName, shelterAddress, shelterPhone } = animals
      const [latest] = await db
        .select({ shelterName, shelterAddress, shelterPhone })
        .from(animals)
        .where(eq(animals.shelterId, id))
        .orderBy(desc(animals.foundDate))
        .limit(1)
      return latest || listed.has(id) ? describe(id, latest) : undefined
    },
    async reload() {
      listed = new Map((await db.select().from(shelters)).map(row => [row.id, row]))
    },
  }
}

export type Shelters = ReturnType<typeof createShelters>
