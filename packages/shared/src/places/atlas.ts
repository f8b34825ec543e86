import type { Point, Region, RegionList } from '../api/regions'
import { distanceKm } from './distance'

type Code = string | null | undefined

/** The remotest islands lie about 130 km from their district's centre. */
const ABROAD_KM = 150

const NO_REGIONS: RegionList = { items: [], nextCursor: null, former: [] }

/** What follows from `GET /regions`, on the server and the phone alike. */
export function createAtlas(list = NO_REGIONS) {
  const { items, former } = list
  const all = [...items, ...former]
  const byCode = new Map<Code, Region>(all.map(region => [region.code, region]))
  const heirs = new Map(former.map(({ code, successors }) => [code, successors]))
  const findAll = (codes: string[] = []) => codes.flatMap(code => byCode.get(code) ?? [])

  function coverageOf(code: string) {
    const roots = [code, ...(heirs.get(code) ?? [])]
    const children = all.filter(({ parentCode }) => parentCode && roots.includes(parentCode))
    const inside = [...roots, ...children.map(child => child.code)]
    const predecessors = former.filter(old => old.successors.some(next => inside.includes(next)))
    return new Set([...inside, ...predecessors.map(old => old.code)])
  }

  const coverage = new Map<string, ReadonlySet<string>>()
  function coveredBy(code: string): ReadonlySet<string> {
    if (!coverage.has(code) && byCode.has(code)) coverage.set(code, coverageOf(code))
    return coverage.get(code) ?? new Set([code])
  }

  const covers = new Map<string, string[]>()
  function covering(code: string) {
    if (!covers.has(code) && byCode.has(code)) {
      const codes = all.map(region => region.code).filter(each => coveredBy(each).has(code))
      covers.set(code, codes)
    }
    return covers.get(code) ?? [code]
  }

  function lineage(code: Code): Region[] {
    const region = byCode.get(code)
    return region ? [...lineage(region.parentCode), region] : []
  }

  const successorsOf = (code: string) => findAll(heirs.get(code) ?? [code])

  const districtsOf = (code: string) =>
    successorsOf(code).flatMap(province => items.filter(row => row.parentCode === province.code))

  function nearestDistrict(point: Point) {
    const [nearest] = items
      .filter(({ code, level }) => level === 'district' || districtsOf(code).length === 0)
      .map(region => ({ region, km: region.centre ? distanceKm(point, region.centre) : Infinity }))
      .filter(({ km }) => km < ABROAD_KM)
      .sort((a, b) => a.km - b.km)
    return nearest?.region
  }

  return {
    list,
    /** Finds former regions too. */
    find: (code: Code) => byCode.get(code),
    /** The region's province, then the region itself if it is a district. */
    lineage,
    /** Every code that an animal found under this one may carry. */
    coveredBy,
    /** Every code under which an animal that carries this one is found. */
    covering,
    /** Today's regions for a former one, and any other region itself. */
    successorsOf,
    /** Today's districts of a province, or of its successors. */
    districtsOf,
    neighboursOf: (code: Code) => findAll(byCode.get(code)?.neighbours),
    centreOf: (code: Code) => byCode.get(code)?.centre ?? undefined,
    /** Sejong and Jeju count as districts. A point far from Korea has none. */
    nearestDistrict,
  }
}

export type Atlas = ReturnType<typeof createAtlas>
