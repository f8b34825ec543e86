import type { Region, RegionList } from '@adoption/shared'

export function findRegion(regions: RegionList | undefined, code: string | null | undefined) {
  const hasCode = (region: Region) => region.code === code
  return regions?.items.find(hasCode) ?? regions?.former.find(hasCode)
}

/** The province, then the district if the code names one. */
export function regionPath(regions: RegionList | undefined, code: string | null | undefined) {
  const region = findRegion(regions, code)
  return [findRegion(regions, region?.parentCode), region].filter(step => step !== undefined)
}
