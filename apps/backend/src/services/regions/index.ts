import type { Atlas, Point, Region, RegionList } from '@adoption/shared'
import { KOREA_BOUNDS, PROVINCES } from '@adoption/shared/places'
import { isDeepStrictEqual } from 'node:util'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { regions } from '../../db/schema/directory'
import { createGazetteer } from './gazetteer'
import { centreOfAddress } from './geography'

/** Only `reload` queries the database, so the rest may be called inside a transaction. */
export interface Regions {
  /** The same object until the regions change. */
  atlas: () => Atlas
  list: () => RegionList
  /** Finds former regions too. */
  find: (code: string) => Region | undefined
  /** Every code that an animal found under this one may carry. Throws `unknown_region`. */
  coveredBy: (code: string) => ReadonlySet<string>
  /** The region of an address or an authority's name, old names included. */
  locate: (place: string) => Region | undefined
  /** The region's province, then the region itself if it is a district. */
  lineage: (code: string | null) => Region[]
  /** The centre of the district that an address names, if it names one. */
  centreOf: (address: string) => Point | undefined
  /** Whether the point can lie in the region's province, or in Korea when there is no region. */
  mayContain: (code: string | null, lat: number, lng: number) => boolean
  reload: () => Promise<void>
}

export async function createRegions({ db }: Context): Promise<Regions> {
  const load = () => db.select().from(regions).orderBy(regions.code)
  let rows = await load()
  let gazetteer = createGazetteer(rows)

  const lineage = (code: string | null) => gazetteer.atlas.lineage(code)

  return {
    atlas: () => gazetteer.atlas,
    list: () => gazetteer.atlas.list,
    find: code => gazetteer.atlas.find(code),
    coveredBy(code) {
      const { find, coveredBy } = gazetteer.atlas
      if (!find(code)) throw new ApiError('unknown_region', `Unknown region: ${code}`)
      return coveredBy(code)
    },
    centreOf: centreOfAddress,
    locate: place => gazetteer.locate(place),
    lineage,
    mayContain(code, lat, lng) {
      const province = PROVINCES.get(lineage(code)[0]?.name ?? '')
      const [south, north, west, east] = province?.bounds ?? KOREA_BOUNDS
      return lat >= south && lat <= north && lng >= west && lng <= east
    },
    async reload() {
      const latest = await load()
      if (!isDeepStrictEqual(latest, rows)) gazetteer = createGazetteer(latest)
      rows = latest
    },
  }
}
