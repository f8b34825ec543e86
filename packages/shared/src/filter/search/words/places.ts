import type { Region, RegionList } from '../../../api/regions'
import { glossary } from '../../../vocabulary/glossary'
import type { Word } from '../lexicon'

/** Names that cannot be cut from the official one, by the start of that. Some cover several. */
const NICKNAMES = glossary(`
  충청북: 충북, Chungbuk, North Chungcheong; 충청남: 충남, Chungnam, South Chungcheong
  경상북: 경북, Gyeongbuk, North Gyeongsang; 경상남: 경남, Gyeongnam, South Gyeongsang
  전북: 전라북도, Jeollabuk-do, North Jeolla; 전라남: 전남, Jeonnam, South Jeolla
  충청: 충청, 충청도, Chungcheong; 경상: 경상, 경상도, 영남, Gyeongsang; 전: 전라, 전라도, 호남, Jeolla
  서울: 수도권; 경기: 수도권; 인천: 수도권; 부산: Pusan; 제주: Jeju Island
`)

export function namesOf({ name, nameEn, level }: Region) {
  const stemEn = nameEn.replace(/-(do|si|gun|gu)$/, '')
  if (level === 'district')
    return name.length > 2 ? [name, nameEn, name.slice(0, -1), stemEn] : [name, nameEn]
  const stem = name.replace(/(통합특별|특별자치|특별|광역)?[시도]$/, '')
  const short = name.endsWith('도') ? [`${stem}도`, `${stemEn}-do`] : [`${stem}시`, `${stemEn}-si`]
  const nicknames = NICKNAMES.flatMap(start => (name.startsWith(start.name) ? start.spellings : []))
  return [name, nameEn, stem, stemEn, ...short, ...nicknames]
}

export function placeWords({ items, former }: RegionList) {
  const regions = [...items, ...former]
  const official = new Set(
    regions.filter(({ parentCode }) => parentCode).flatMap(one => [one.name, one.nameEn])
  )
  return regions.flatMap(region =>
    namesOf(region)
      // 광주시 is a city in Gyeonggi, and so no short name for 광주광역시.
      .filter(name => region.level === 'district' || !official.has(name))
      .map((name): Word => [name, { terms: [], places: [region] }])
  )
}
