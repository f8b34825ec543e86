import type { Shelter } from '@adoption/shared'
import { isDeepStrictEqual } from 'node:util'
import type { Shelters } from '../shelter'
import type { Contact } from '../shelter/directory'
import type { ListedRow } from './listed-row'

/** The shelters as the index has them. One can change although none of its animals' rows does. */
export function createShelterBook(shelters: Shelters) {
  const pages = new Map<string, { contact: Contact; shelter: Shelter }>()
  const names = new Map<string, string>()

  return {
    shelterOf({ shelterId, shelterName, shelterAddress, shelterPhone, placeId }: ListedRow) {
      const contact = { shelterName, shelterAddress, shelterPhone, placeId }
      const key = [shelterId, ...Object.values(contact)].join('\n')
      const page = pages.get(key) ?? { contact, shelter: shelters.describe(shelterId, contact) }
      pages.set(key, page)
      names.set(placeId, page.shelter.name)
      return page.shelter
    },
    /** Takes in a new directory, and gives the ids of the shelters that it changed. */
    revise: () =>
      [...pages.values()].flatMap(page => {
        const old = page.shelter
        page.shelter = shelters.describe(old.id, page.contact)
        return isDeepStrictEqual(old, page.shelter) ? [] : [old.id]
      }),
    /** By `placeId`. */
    names: names as ReadonlyMap<string, string>,
  }
}
