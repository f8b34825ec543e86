import type { ListedRegion } from '../../provider'

/** Jeju's records never name a district. */
const UNDIVIDED_PROVINCE = '제주특별자치도'
const ABOLISHED_DISTRICT = '연기군'

/** The rows of a province's list under which an animal can be found, each name once. */
export function realDistricts(province: ListedRegion, listed: ListedRegion[]) {
  if (province.name === UNDIVIDED_PROVINCE) return []
  // In a 도, a 구 is a ward of some city.
  const ending = province.name.endsWith('도') ? /[시군]$/ : /[시군구]$/
  const districts = listed
    .filter(({ code, name }) => code !== province.code && name !== province.name)
    .filter(({ name }) => ending.test(name) && name !== ABOLISHED_DISTRICT)
    // Changwon is listed under three codes, and the highest is the one in use.
    .toSorted((a, b) => a.code.localeCompare(b.code))
  return [...new Map(districts.map(district => [district.name, district])).values()]
}
