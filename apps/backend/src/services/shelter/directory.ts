import type { Shelter } from '@adoption/shared'
import type { AnimalRow } from '../../db/schema/animals'
import type { ShelterRow } from '../../db/schema/directory'
import type { Regions } from '../regions'
import { hoursOf } from './hours'
import { pinOf } from './pin'
import { createPlaces } from './places'

export type Contact = Pick<AnimalRow, 'shelterName' | 'shelterAddress' | 'shelterPhone' | 'placeId'>

/** Joins what an animal's record says of its shelter with one state of the provider's list. */
export function createDirectory(regions: Regions, rows: ShelterRow[]) {
  const places = createPlaces(regions)
  const byId = new Map(rows.map(row => [row.id, row]))
  const placeIds = rows.map(({ listing }) => places.enter(listing.name, listing.address))
  const joined = new Map<string, ReturnType<typeof join>>()

  function join(id: string, contact?: Contact) {
    const own = byId.get(id)
    const name = contact?.shelterName || own?.listing.name || ''
    const address = contact?.shelterAddress || own?.listing.address || ''
    const listedAs = places.find(name, address)
    const ofPlace = rows.filter((_, index) => placeIds[index] === listedAs)
    const listings = ofPlace.map(row => row.listing)
    const sources = own ? [own, ...ofPlace] : ofPlace
    const shelter: Shelter = {
      id,
      placeId: contact?.placeId || listedAs,
      name,
      address,
      phone: contact?.shelterPhone ?? sources.map(row => row.listing.phone).find(Boolean) ?? null,
      ...pinOf(regions, address, listings),
      regionCode: regions.locate(address)?.code ?? null,
      ...hoursOf(own && listings.length === 0 ? [own.listing] : listings),
    }
    return { shelter, updatedAt: Math.max(0, ...sources.map(row => +row.updatedAt)) }
  }

  return {
    has: (id: string) => byId.has(id),
    join(id: string, contact?: Contact) {
      const { shelterName, shelterAddress, shelterPhone, placeId } = contact ?? {}
      const key = [id, shelterName, shelterAddress, shelterPhone, placeId].join('\n')
      const result = joined.get(key) ?? join(id, contact)
      joined.set(key, result)
      return result
    },
  }
}
