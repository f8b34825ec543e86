import type { RegionYear } from '../format/rows'
import { PROVINCES } from './provinces'
import type { Random } from './random'
import { districtsOf, fullName, recordedNames, type District } from './regions'
import { inventSharedShelter, inventShelters, registeredBy, type Shelter } from './shelters'

/** A district's animal-welfare office, which numbers its records and contracts its shelters. */
export interface Office {
  district: District
  names: string[]
  main: Shelter
  clinic?: Shelter
  /** Its contract with the shelter that serves several districts of its province. */
  shared?: Shelter
  intakes: number
}

export function createOffices(year: RegionYear, random: Random) {
  const open = (district: District): Office => ({
    district,
    names: recordedNames(district),
    ...inventShelters(district, random),
    intakes: random.int(20, 400),
  })
  const offices = districtsOf(year).map(open)
  const byProvince = PROVINCES.map(({ share, dialCode }) => {
    const local = offices.filter(({ district }) => district.province.dialCode === dialCode)
    return [share, local] as const
  })
  for (const [, local] of byProvince) {
    const shared = inventSharedShelter(random.pick(local).district, random)
    for (const office of local.filter(() => random.chance(0.4))) {
      office.shared = registeredBy(office.district, shared, random)
    }
  }

  /** The office that best fits a region's name, which may be old, partial or made up. */
  function nearest(region: string) {
    const [province = '', name] = region.split(' ')
    const fit = ({ district }: Office) =>
      (region.startsWith(fullName(district)) ? 4 : 0) +
      (district.province.name.includes(province.slice(0, 2)) ? 2 : 0) +
      (district.name === name ? 3 : 0)
    return offices.reduce((best, office) => (fit(office) > fit(best) ? office : best))
  }

  return {
    nearest,
    pick: (from: Random) => from.pick(from.weighted(byProvince)),
    listings: offices.flatMap(({ main, clinic, shared }) =>
      [main.listing, clinic?.listing, shared?.listing].filter(listing => listing !== undefined)
    ),
  }
}
