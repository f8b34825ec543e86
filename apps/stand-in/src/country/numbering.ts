import type { Day } from '@adoption/shared'
import { PROCESS_STATES, type Status } from '../format/choices'
import { compactDay, pad, type AnimalRow } from '../format/rows'
import type { Office } from './offices'
import { placeName } from './shelters'

export function baseRow(
  { district }: Office,
  serial: number,
  found: Day,
  status: Status
): AnimalRow {
  const [foundYear, number] = [found.slice(0, 4), pad(serial, 5)]
  return {
    desertionNo: `4${district.code.slice(0, 5)}${foundYear}${number}`,
    noticeNo: `${district.province.shortName}-${placeName(district)}-${foundYear}-${number}`,
    happenDt: compactDay(found),
    processState: PROCESS_STATES[status],
    careOwnerNm: '홍길동',
  }
}

export const photoSerial = ({ desertionNo }: AnimalRow) =>
  desertionNo.slice(1, 6) + desertionNo.slice(10)
