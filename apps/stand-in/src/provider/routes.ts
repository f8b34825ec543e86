import { koreaDay } from '@adoption/shared'
import { Router } from 'express'
import { searchAnimals, type Query } from './animal-search'
import { json, page, UNAUTHORIZED, UNKNOWN_KEY, type Answer, type Paging } from './answers'
import { FAULTY_PAGING, type Target } from './faults'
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

  function serve(path: string, target: Target, answer: (query: Query, paging?: Paging) => Answer) {
    const withKey = gateway(target, (query, _request, fault) => {
      if (!query.serviceKey) return UNAUTHORIZED
      if (query.serviceKey !== PROVIDER_KEY) return json(403, UNKNOWN_KEY)
      return answer(query, fault && FAULTY_PAGING[fault])
    })
    router.get(path, withKey)
  }

  serve(`${ANIMAL_SERVICE}/abandonmentPublic_v2`, 'animals', (query, paging) => {
    const rows = searchAnimals(register.newestFirst(), query, koreaDay(now()), regions())
    // The provider's counts overstate: a little for animals, twice over for shelters.
    return page(rows, query, Math.floor(rows.length * 1.02), paging)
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
