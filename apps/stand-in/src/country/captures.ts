import { addDays, daysBetween, koreaDay } from '@adoption/shared'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import {
  compactDay,
  parseDay,
  PHOTO_FIELDS,
  timestamp,
  type AnimalRow,
  type RegionLists,
  type RegionRow,
  type RegionYear,
  type ShelterRow,
} from '../format/rows'

const FIRST_PAGES = ['animals-2025-05-26-page1.json', 'animals-2025-05-26-page2.json']
const SHELTERS = 'shelters-2025-05.json'
const REGION_MONTHS = { '2025': '2025-06', '2026': '2026-09' }

type Capture<Row> = Row[] | { response: { body: { items: { item?: Row[] } } } }

/** A folder of the provider's real answers, moved in time so that its last intake is today. */
export function openCaptures(folder: string, photoOrigin: string, now: () => Date) {
  function read<Row>(name: string) {
    const capture: Capture<Row> = JSON.parse(readFileSync(join(folder, name), 'utf8'))
    return Array.isArray(capture) ? capture : (capture.response.body.items.item ?? [])
  }

  function daysSinceLastIntake(rows: AnimalRow[]) {
    const today = koreaDay(now())
    const intakes = rows.flatMap(row => parseDay(row.happenDt) ?? []).sort()
    return daysBetween(intakes.at(-1) ?? today, today)
  }

  function shifted(row: AnimalRow, days: number): AnimalRow {
    const moved = { ...row }
    for (const field of ['happenDt', 'noticeSdt', 'noticeEdt']) {
      const day = parseDay(row[field])
      if (day) moved[field] = compactDay(addDays(day, days))
    }
    const updated = parseDay(row.updTm)
    if (updated) {
      // A later capture's edits would lie in the future, where no search by update day finds them.
      const [updTm, rightNow] = [addDays(updated, days) + row.updTm?.slice(10), timestamp(now())]
      moved.updTm = updTm < rightNow ? updTm : rightNow
    }
    const years = Number(moved.happenDt?.slice(0, 4)) - Number(row.happenDt?.slice(0, 4))
    if (years) moved.age &&= moved.age.replace(/^\d{4}/, year => String(Number(year) + years))
    for (const field of PHOTO_FIELDS) {
      moved[field] &&= moved[field].replace(/^https?:\/\/[^/]+/, photoOrigin)
    }
    return moved
  }

  const firstRows = FIRST_PAGES.flatMap(name => read<AnimalRow>(name))
  const shift = daysSinceLastIntake(firstRows)

  return {
    animals: firstRows.map(row => shifted(row, shift)),
    shelters: read<ShelterRow>(SHELTERS),
    regions: (year: RegionYear): RegionLists => ({
      provinces: read<RegionRow>(`sido-${REGION_MONTHS[year]}-rows.json`),
      districts: read<RegionRow>(`sigungu-${REGION_MONTHS[year]}-rows.json`),
    }),
    /** Moves as far as the first pages did, but never so far that an intake passes today. */
    later(name: string) {
      const rows = read<AnimalRow>(name)
      const days = Math.min(shift, daysSinceLastIntake(rows))
      return rows.map(row => shifted(row, days))
    },
  }
}
