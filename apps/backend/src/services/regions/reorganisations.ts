import type { RegionRow } from '../../db/schema/directory'

/** Places whose animals now belong somewhere of another name. */
export const MOVES = new Map([
  ['인천광역시 중구', ['인천광역시 제물포구', '인천광역시 영종구']],
  ['인천광역시 동구', ['인천광역시 제물포구']],
  ['인천광역시 서구', ['인천광역시 서해구', '인천광역시 검단구']],
  ['인천광역시 남구', ['인천광역시 미추홀구']],
  ['경상북도 군위군', ['대구광역시 군위군']],
  ['충청남도 연기군', ['세종특별자치시']],
  ['경기도 권선구', ['경기도 수원시']],
  ['경기도 영통구', ['경기도 수원시']],
  ['경기도 장안구', ['경기도 수원시']],
  ['경기도 팔달구', ['경기도 수원시']],
  ['경기도 기흥구', ['경기도 용인시']],
])

const retired = (parentCode: string | null, table: string): RegionRow[] =>
  table.split(/,\s+/).map(entry => {
    const [code = '', name = ''] = entry.split(' ')
    return { code, name, parentCode, current: false }
  })

/** The codes that July 2026 retired, for a server that never saw them listed. */
export const RETIRED_REGIONS = [
  ...retired(null, '6290000 광주광역시, 6460000 전라남도'),
  ...retired('6280000', '3490000 중구, 3500000 동구, 3560000 서구'),
  ...retired('6290000', '3590000 동구, 3600000 서구, 3610000 남구, 3620000 북구, 3630000 광산구'),
  ...retired(
    '6460000',
    `4800000 목포시, 4810000 여수시, 4820000 순천시, 4830000 나주시, 4840000 광양시, 4850000 담양군,
    4860000 곡성군, 4870000 구례군, 4880000 고흥군, 4890000 보성군, 4900000 화순군, 4910000 장흥군,
    4920000 강진군, 4930000 해남군, 4940000 영암군, 4950000 무안군, 4960000 함평군, 4970000 영광군,
    4980000 장성군, 4990000 완도군, 5000000 진도군, 5010000 신안군`
  ),
]
