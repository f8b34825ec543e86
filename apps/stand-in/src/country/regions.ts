import type { RegionLists, RegionRow, RegionYear } from '../format/rows'
import {
  INCHEON_2026,
  MERGED_PROVINCE,
  PROVINCES,
  UNREPEATED_PROVINCES,
  UNUSED_ROWS,
  UNUSED_ROWS_2026,
  type Province,
} from './provinces'

export interface District {
  name: string
  code: string
  province: Province
  lat: number
  lng: number
}

const cellsOf = (table: string) => table.split(',').map(line => line.trim().split(' '))

function districtsIn(province: Province, year: RegionYear, table = province.districts) {
  return cellsOf(table).map(([name = '', code = '', lat, lng, mergedCode]): District => {
    const merged = year === '2026' ? mergedCode : undefined
    return {
      name,
      code: (merged ?? code).padEnd(7, '0'),
      province: merged ? { ...province, ...MERGED_PROVINCE } : province,
      lat: Number(lat),
      lng: Number(lng),
    }
  })
}

export function districtsOf(year: RegionYear) {
  return PROVINCES.flatMap(province => {
    const districts = districtsIn(province, year)
    if (year === '2025' || province.code !== INCHEON_2026.code) return districts
    return [
      ...districts.filter(({ name }) => !INCHEON_2026.abolished.includes(name)),
      ...districtsIn(province, year, INCHEON_2026.districts),
    ]
  })
}

const unusedRows = (table: string) =>
  cellsOf(table).map(([uprCd, orgCd = '', orgdownNm]): RegionRow => ({ uprCd, orgCd, orgdownNm }))

const withoutRepeats = (rows: RegionRow[]) => [
  ...new Map(rows.map(row => [row.orgCd, row])).values(),
]

export function regionLists(year: RegionYear): RegionLists {
  const districts = districtsOf(year)
  const provinces = withoutRepeats(
    districts.map(({ province }) => ({ orgCd: province.code, orgdownNm: province.name }))
  )
  const repeated = provinces.filter(({ orgCd }) => !UNREPEATED_PROVINCES.includes(orgCd))
  const rows = [
    ...districts.map(({ name, code, province }) => {
      return { uprCd: province.code, orgCd: code, orgdownNm: name }
    }),
    ...unusedRows(UNUSED_ROWS),
    ...(year === '2026' ? unusedRows(UNUSED_ROWS_2026) : []),
    ...(year === '2026' ? repeated.map(row => ({ uprCd: row.orgCd, ...row })) : []),
  ]
  const listed = rows.filter(({ uprCd }) => provinces.some(({ orgCd }) => orgCd === uprCd))
  return { provinces, districts: withoutRepeats(listed) }
}

export const fullName = ({ name, province }: District) =>
  name === province.name ? name : `${province.name} ${name}`

/** The forms in which the district's records give their `orgNm`. */
export function recordedNames(district: District) {
  if (district.province.shortName === '제주') return [district.province.name]
  if (district.name !== '창원시') return [fullName(district)]
  return ['의창성산구', '마산합포회원구', '진해구'].map(ward => `${fullName(district)} ${ward}`)
}
