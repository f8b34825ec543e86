import type { Language } from '../api/common'
import type { Region } from '../api/regions'

export const regionName = (region: Region, language: Language) =>
  language === 'ko' ? region.name : region.nameEn

/** In each language's own order: "서울특별시 강남구", "Gangnam-gu, Seoul". */
export function placeName(path: Region[], language: Language) {
  const names = path.map(region => regionName(region, language))
  return language === 'ko' ? names.join(' ') : names.reverse().join(', ')
}
