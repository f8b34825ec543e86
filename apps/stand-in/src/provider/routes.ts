import { koreaDay } from '@adoption/shared'
import { Router } from 'express'
import { searchAnimals, type Query } from './animal-search'
import { json, page, UNAUTHORIZED, UNKNOWN_KEY, type Answer } from './answers'
import type { Target } from './faults'
import type { Gateway } from './gateway'
import type { Register } from './register'
import type { RegionLists, ShelterRow } from '../format/rows'

/** Like a real key, it holds characters that break when it is encoded twice, or not at all. */
export const PROVIDER_KEY = 'stand-in+sample/key=='
export const PROVIDER_PATH = '/1543061'

const ANIMAL_SERVICE = `${PROVIDER_PATH}/abandonmentPublicService_v2`
const SHELTER_SERVICE = `${PROVIDER_PATH}/animalShelterSrvc_v2`

interface Holdings {
  register: Register
  shelters: ShelterRow[]
  regions: () => RegionLists
  now: () => Date
}

export function providerRoutes(gateway: Gateway, { register, shelters, regions, now }: Holdings) {
  const router = Router()

  function serve(path: string, target: Target, answer: (query: Query) => Answer) {
    const withKey = (query: Query) => {
      if (!query.serviceKey) return UNAUTHORIZED
      return query.serviceKey === PROVIDER_KEY ? answer(query) : json(403, UNKNOWN_KEY)
    }
    router.get(path, gateway(target, withKey))
  }

  serve(`${ANIMAL_SERVICE}/abandonmentPublic_v2`, 'animals', query => {
    const rows = searchAnimals(register.newestFirst(), query, koreaDay(now()), regions())
    // The provider's counts overstate: a little for animals, twice over for shelters.
    return page(rows, query, Math.floor(rows.length * 1.02))
  })
  serve(`${SHELTER_SERVICE}/shelterInfo_v2`, 'shelters', query => {
    const rows = shelters.filter(row => !query.care_reg_no || row.careRegNo === query.care_reg_no)
    return page(rows, query, rows.length * 2)
  })
  serve(`${ANIMAL_SERVICE}/sido_v2`, 'regions', query => page(regions().provinces, query))
  serve(`${ANIMAL_SERVICE}/sigungu_v2`, 'regions', query => {
    const rows = regions().districts.filter(row => row.uprCd === query.upr_cd)
    return page(rows, query)
  })
  return router
}
