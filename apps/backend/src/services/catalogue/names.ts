import { unknownValue, type AnimalFilter, type NamedValue } from '@adoption/shared'
import { breedByKey } from '@adoption/shared/vocabulary'
import { ApiError } from '../../lib/api-error'
import type { Regions } from '../regions'
import type { Shelters } from '../shelter'

const NAMED_FACETS = ['breed', 'shelter'] as const
type Chosen = Pick<AnimalFilter, (typeof NAMED_FACETS)[number]>

/** Knows the values that no schema can list: regions, breeds and shelters. */
export function createNames(
  regions: Regions,
  shelters: Shelters,
  shelterNames: ReadonlyMap<string, string>
) {
  /** A shelter has one name in both languages: the one on its door, and on every card. */
  const shelterCalled = (value: string, name: string | undefined) =>
    name === undefined ? undefined : { value, name, nameEn: name }

  /** From memory, which has every value that a listed animal has. */
  function nameOf(facet: string, value: string): NamedValue | undefined {
    if (facet === 'shelter') return shelterCalled(value, shelterNames.get(value))
    const breed = facet === 'breed' ? breedByKey(value) : undefined
    return breed && { value, name: breed.ko, nameEn: breed.en }
  }

  /** A saved search may name a shelter whose animals have all left the lists. */
  async function findShelter(value: string) {
    if (shelterNames.has(value)) return nameOf('shelter', value)
    const shelter = await shelters.find(value)
    return shelter?.placeId === value ? shelterCalled(value, shelter.name) : undefined
  }

  const nameAll = async ({ breed, shelter }: Chosen) => ({
    breed: breed.flatMap(value => nameOf('breed', value) ?? []),
    shelter: (await Promise.all(shelter.map(findShelter))).flatMap(named => named ?? []),
  })

  function checkRegion(field: string, code: string | undefined) {
    if (code === undefined || regions.find(code)) return
    throw new ApiError('unknown_region', `${field}: ${unknownValue(code)}`)
  }

  async function check(filter: AnimalFilter) {
    for (const code of filter.region) checkRegion('region', code)
    checkRegion('near', filter.near)
    for (const facet of NAMED_FACETS) {
      for (const value of filter[facet]) {
        if (facet === 'shelter' ? await findShelter(value) : nameOf(facet, value)) continue
        const message = `${facet}: ${unknownValue(value)}. Use one that GET /facets lists`
        throw new ApiError('invalid_request', message)
      }
    }
  }

  return { nameOf, nameAll, check }
}

export type Names = ReturnType<typeof createNames>
