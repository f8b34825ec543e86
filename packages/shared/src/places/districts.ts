import type { Point } from '../api/regions'
import { DISTRICT_TABLE } from './district-table'

export interface District extends Point {
  province: string
  /** Empty for Sejong, which has no districts. */
  name: string
  neighbours: District[]
}

/** Islands have no land border, but their people and their strays cross these. */
const BRIDGES = [
  ['경상남도 거제시', '통영시', '부산광역시 강서구'],
  ['경상남도 남해군', '사천시', '하동군'],
  ['부산광역시 영도구', '남구', '서구', '중구'],
  ['인천광역시 강화군', '경기도 김포시'],
  ['인천광역시 영종구', '서해구', '연수구'],
  ['인천광역시 옹진군', '경기도 안산시'],
  ['전남광주통합특별시 완도군', '강진군', '해남군'],
  ['전남광주통합특별시 진도군', '해남군'],
]

const lines = DISTRICT_TABLE.trim()
  .split('\n')
  .map(line => line.split(', '))

const byFullName = new Map(
  lines.map(([fullName = '', lat, lng]): [string, District] => {
    const [province = '', name = ''] = fullName.split(' ')
    return [fullName, { province, name, lat: Number(lat), lng: Number(lng), neighbours: [] }]
  })
)

const borders = lines.map(([fullName = '', , , ...others]) => [fullName, ...others])

for (const [fullName = '', ...others] of [...borders, ...BRIDGES]) {
  const district = byFullName.get(fullName)
  for (const name of others) {
    const other = byFullName.get(name) ?? byFullName.get(`${district?.province} ${name}`)
    if (!district || !other) throw new Error(`No such border: ${fullName}, ${name}`)
    district.neighbours.push(other)
    other.neighbours.push(district)
  }
}

/** Every city, county and district, under its name of July 2026. */
export const DISTRICTS = [...byFullName.values()]
