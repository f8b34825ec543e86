import { createAtlas } from '@adoption/shared'
import { PROVINCES } from '@adoption/shared/places'
import type { RegionRow } from '../../db/schema/directory'
import { englishName } from './english-name'
import { createGeography, type NamedRegion } from './geography'
import { MOVES, RETIRED_REGIONS } from './reorganisations'

const regionOf = ({ code, name, parentCode }: RegionRow): NamedRegion => ({
  code,
  name,
  nameEn: englishName(name),
  parentCode,
  level: parentCode ? 'district' : 'province',
})

const codesOf = (regions: NamedRegion[]) => regions.map(({ code }) => code)

/** Everything that follows from one state of the region table. */
export function createGazetteer(stored: RegionRow[]) {
  const unseen = RETIRED_REGIONS.filter(({ code }) => !stored.some(row => row.code === code))
  const rows = (stored.length > 0 ? [...stored, ...unseen] : []).toSorted((a, b) =>
    a.name.localeCompare(b.name, 'ko')
  )
  const current = rows.filter(row => row.current).map(regionOf)
  const retired = rows.filter(row => !row.current).map(regionOf)
  const all = [...current, ...retired]
  const byCode = new Map(all.map(region => [region.code, region]))
  const provinces = current.filter(({ level }) => level === 'province')

  function provincesCalled(name: string) {
    const exact = provinces.filter(province => province.name === name)
    if (exact.length > 0) return exact
    return provinces.filter(province => PROVINCES.get(province.name)?.otherNames.includes(name))
  }

  const districtIn = (candidates: NamedRegion[], parents: NamedRegion[], name: string) =>
    candidates.find(row => row.name === name && parents.some(({ code }) => code === row.parentCode))

  /** Today's regions for a place that starts with its province: several if it has been split. */
  function regionsOf(place: string): NamedRegion[] {
    const [provinceName = '', districtName = ''] = place.split(' ')
    const parents = provincesCalled(provinceName)
    const district = districtIn(current, parents, districtName)
    if (district) return [district]
    const moves = MOVES.get(`${parents[0]?.name} ${districtName}`)
    return moves ? [...new Set(moves.flatMap(regionsOf))] : parents.slice(-1)
  }

  function successorsOf(region: NamedRegion): NamedRegion[] {
    const parent = byCode.get(region.parentCode ?? '')
    const byName = regionsOf(parent ? `${parent.name} ${region.name}` : region.name)
    if (byName.length > 0) return byName
    // A province has gone in a way that no table foresaw, so follow its districts' names.
    if (parent) {
      const namesakes = current.filter(({ name }) => name === region.name)
      return namesakes.length === 1 ? namesakes : []
    }
    const heirs = retired.filter(row => row.parentCode === region.code).flatMap(successorsOf)
    return provinces.filter(({ code }) => heirs.some(heir => heir.parentCode === code))
  }

  const situate = createGeography(all, current)
  const atlas = createAtlas({
    items: current.map(situate),
    nextCursor: null,
    former: retired.map(old => ({ ...situate(old), successors: codesOf(successorsOf(old)) })),
  })

  function locate(place: string) {
    const regions = regionsOf(place)
    if (regions.length <= 1) return regions[0]
    // Nothing says which part of a split district is meant. Its old code is found under each.
    const [provinceName = '', districtName = ''] = place.split(' ')
    const parents = provincesCalled(provinceName)
    return districtIn(retired, parents, districtName) ?? parents[0]
  }

  const located = new Map<string, NamedRegion | undefined>()
  return {
    atlas,
    locate(place: string) {
      const head = place.split(' ', 2).join(' ')
      if (!located.has(head)) located.set(head, locate(head))
      return atlas.find(located.get(head)?.code)
    },
  }
}
