import { onTestFinished } from 'vitest'
import { startStandIn } from '../index'

const NOW = new Date('2026-10-20T06:00:00Z')

const PATHS = {
  animals: 'abandonmentPublicService_v2/abandonmentPublic_v2',
  provinces: 'abandonmentPublicService_v2/sido_v2',
  districts: 'abandonmentPublicService_v2/sigungu_v2',
  shelters: 'animalShelterSrvc_v2/shelterInfo_v2',
}

export async function start(options = {}) {
  const standIn = await startStandIn({ animals: 0, now: () => NOW, ...options })
  onTestFinished(standIn.close)
  const { PROVIDER_URL, PROVIDER_KEY } = standIn.settings

  function call(list, query = {}, init = {}) {
    const search = new URLSearchParams({ serviceKey: PROVIDER_KEY, _type: 'json', ...query })
    return fetch(`${PROVIDER_URL}/${PATHS[list]}?${search}`, init)
  }
  const body = async (list, query = {}) => (await (await call(list, query)).json()).response.body
  const rows = async (list, query = {}) =>
    [(await body(list, { numOfRows: 1000, ...query })).items.item ?? []].flat()

  return { ...standIn, call, body, rows }
}
