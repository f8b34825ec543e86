import type { Region } from '@adoption/shared'
import { DISTRICTS, namesOfProvince, type District } from '@adoption/shared/places'
import { MOVES } from './reorganisations'

/** A region as the provider lists it, before it is put on the map. */
export type NamedRegion = Omit<Region, 'centre' | 'neighbours'>

const byProvince = new Map<string, District[]>()
for (const district of DISTRICTS) {
  for (const name of namesOfProvince(district.province)) {
    byProvince.set(name, [...(byProvince.get(name) ?? []), district])
  }
}

/** The districts of the map for a place that starts with its province: several if it was split. */
function districtsAt(place: string): District[] {
  const [provinceName = '', districtName = ''] = place.split(' ')
  const inProvince = byProvince.get(provinceName) ?? []
  const named = inProvince.filter(({ name }) => name === districtName || name === '')
  if (named.length > 0) return named
  return MOVES.get(`${inProvince[0]?.province} ${districtName}`)?.flatMap(districtsAt) ?? []
}

function median(values: number[]) {
  const sorted = values.toSorted((a, b) => a - b)
  const middle = (sorted.length - 1) / 2
  const sum = (sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)
  return Number((sum / 2).toFixed(3))
}

/** The median, so that a far island does not pull a province's centre out to sea. */
function centreOf(districts: District[]) {
  if (districts.length === 0) return undefined
  return {
    lat: median(districts.map(({ lat }) => lat)),
    lng: median(districts.map(({ lng }) => lng)),
  }
}

export const centreOfAddress = (address: string) => centreOf(districtsAt(address))

/** Gives a region its centre, and its neighbours among the current ones. */
export function createGeography(all: NamedRegion[], current: NamedRegion[]) {
  const parentOf = (region: NamedRegion) => all.find(({ code }) => code === region.parentCode)
  const divided = new Set(all.map(({ parentCode }) => parentCode))

  function landOf(region: NamedRegion): District[] {
    const parent = parentOf(region)
    if (parent) return districtsAt(`${parent.name} ${region.name}`)
    if (!divided.has(region.code)) return byProvince.get(region.name) ?? []
    return [...new Set(all.filter(row => row.parentCode === region.code).flatMap(landOf))]
  }

  const lands = new Map(all.map(region => [region.code, landOf(region)]))

  return function situate(region: NamedRegion): Region {
    const land = lands.get(region.code) ?? []
    const beyond = land.flatMap(({ neighbours }) => neighbours).filter(it => !land.includes(it))
    const neighbours = current
      .map(({ code }) => code)
      .filter(code => divided.has(code) === divided.has(region.code))
      .filter(code => lands.get(code)?.some(district => beyond.includes(district)))
    // A district that is newer than the map lies at its province's centre.
    const centre = centreOf(land) ?? centreOf(lands.get(region.parentCode ?? '') ?? [])
    return { ...region, centre: centre ?? null, neighbours }
  }
}
