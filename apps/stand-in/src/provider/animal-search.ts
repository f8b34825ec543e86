import { addDays, daysBetween, type Day } from '@adoption/shared'
import { PROCESS_STATES } from '../format/choices'
import type { Entry } from './register'
import { compactDay, parseDay, type AnimalRow, type RegionLists } from '../format/rows'

const DEFAULT_WINDOW_DAYS = 31
const LONGEST_RANGE_DAYS = 1095

export type Query = Record<string, string | undefined>
type Condition = (animal: AnimalRow) => boolean

const EXACT_MATCHES = { upkind: 'upKindCd', desertion_no: 'desertionNo', notice_no: 'noticeNo' }

/** Null for a range that the provider answers with no rows. */
function dayRange(first: string | undefined, last: string | undefined, today: Day) {
  const to = last ? parseDay(last) : today
  const from = first ? parseDay(first) : to && addDays(to, 1 - DEFAULT_WINDOW_DAYS)
  if (!from || !to || daysBetween(from, to) > LONGEST_RANGE_DAYS) return null
  return (day: Day) => day >= from && day <= to
}

function inRegion(code: string, { provinces, districts }: RegionLists): Condition {
  const provinceName = (orgCd?: string) => provinces.find(row => row.orgCd === orgCd)?.orgdownNm
  const district = districts.find(row => row.orgCd === code)
  const name =
    provinceName(code) ?? (district && `${provinceName(district.uprCd)} ${district.orgdownNm}`)
  return ({ orgNm }) => name !== undefined && `${orgNm} `.startsWith(`${name} `)
}

function conditionsOf(query: Query, today: Day, regions: RegionLists) {
  const conditions: Condition[] = []
  for (const [parameter, field] of Object.entries(EXACT_MATCHES)) {
    if (query[parameter]) conditions.push(animal => animal[field] === query[parameter])
  }
  for (const code of [query.upr_cd, query.org_cd]) {
    if (code) conditions.push(inRegion(code, regions))
  }
  if (query.state === 'notice' || query.state === 'protect') {
    const wantsRunning = query.state === 'notice'
    const lastDay = compactDay(today)
    conditions.push(
      ({ processState, noticeEdt = '' }) =>
        processState === PROCESS_STATES.protecting && noticeEdt >= lastDay === wantsRunning
    )
  }
  if (query.bgupd || query.enupd) {
    const wasUpdated = dayRange(query.bgupd, query.enupd, today)
    conditions.push(({ updTm = '' }) => wasUpdated?.(updTm.slice(0, 10)) ?? false)
  }
  return conditions
}

/** The intake window always applies, even to a search by number or by update day. */
export function searchAnimals(entries: Entry[], query: Query, today: Day, regions: RegionLists) {
  const wasTakenIn = dayRange(query.bgnde, query.endde, today)
  if (!wasTakenIn) return []
  const conditions = conditionsOf(query, today, regions)
  return entries
    .filter(({ intake, animal }) => {
      return wasTakenIn(intake) && conditions.every(holds => animal && holds(animal))
    })
    .map(({ served }) => served)
}
