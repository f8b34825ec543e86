import type { Language, Region, RegionList } from '@adoption/shared'

export function findRegion(regions: RegionList | undefined, code: string | null | undefined) {
  const hasCode = (region: Region) => region.code === code
  return regions?.items.find(hasCode) ?? regions?.former.find(hasCode)
}

/** The province, then the district if the code names one. */
export function regionPath(regions: RegionList | undefined, code: string | null | undefined) {
  const region = findRegion(regions, code)
  return [findRegion(regions, region?.parentCode), region].filter(step => step !== undefined)
}

export const regionName = (region: Region, language: Language) =>
  language === 'ko' ? region.name : region.nameEn

/** In each language's own order: "서울특별시 강남구", "Gangnam-gu, Seoul". */
export function placeName(path: Region[], language: Language) {
  const names = path.map(region => regionName(region, language))
  return language === 'ko' ? names.join(' ') : names.reverse().join(', ')
}
