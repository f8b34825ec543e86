import type { Region, RegionList } from '@adoption/shared'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { regions } from '../../db/schema/directory'
import { createGazetteer } from './gazetteer'
import { KOREA_BOUNDS, PROVINCES } from './provinces'

/** Only `reload` queries the database, so the rest may be called inside a transaction. */
export interface Regions {
  list: () => RegionList
  /** Finds former regions too. */
  find: (code: string) => Region | undefined
  /** Every code that an animal found under this one may carry. Throws `unknown_region`. */
  coveredBy: (code: string) => ReadonlySet<string>
  /** The region of an address or an authority's name, old names included. */
  locate: (place: string) => Region | undefined
  /** The region's province, then the region itself if it is a district. */
  lineage: (code: string | null) => Region[]
  /** Whether the point can lie in the region's province, or in Korea when there is no region. */
  mayContain: (code: string | null, lat: number, lng: number) => boolean
  reload: () => Promise<void>
}

export async function createRegions({ db }: Context): Promise<Regions> {
  const load = async () => createGazetteer(await db.select().from(regions))
  let gazetteer = await load()

  function lineage(code: string | null): Region[] {
    const region = code === null ? undefined : gazetteer.byCode.get(code)
    return region ? [...lineage(region.parentCode), region] : []
  }

  return {
    list: () => gazetteer.list,
    find: code => gazetteer.byCode.get(code),
    coveredBy(code) {
      const codes = gazetteer.coverage.get(code)
      if (!codes) throw new ApiError('unknown_region', `Unknown region: ${code}`)
      return codes
    },
    locate: place => gazetteer.locate(place),
    lineage,
    mayContain(code, lat, lng) {
      const province = PROVINCES.get(lineage(code)[0]?.name ?? '')
      const [south, north, west, east] = province?.bounds ?? KOREA_BOUNDS
      return lat >= south && lat <= north && lng >= west && lng <= east
    },
    async reload() {
      gazetteer = await load()
    },
  }
}
