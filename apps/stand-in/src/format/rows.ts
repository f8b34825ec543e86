import { koreaDay, koreaHour, type Day } from '@adoption/shared'

/** Raw provider fields. Undefined removes a field, as the provider leaves out empty ones. */
export type Fields = Record<string, string | undefined>

export interface AnimalRow extends Fields {
  desertionNo: string
  noticeNo: string
}

export type ShelterRow = Record<string, string | number | undefined>

export interface RegionRow {
  uprCd?: string
  orgCd: string
  orgdownNm?: string
}

export interface RegionLists {
  provinces: RegionRow[]
  districts: RegionRow[]
}

/** The region lists before and after the reorganisation of July 2026. */
export type RegionYear = '2025' | '2026'

export const PHOTO_FOLDER = '/openapi/service/rest/fileDownloadSrvc/files/shelter'
export const PHOTO_FIELDS = Array.from({ length: 8 }, (_, slot) => `popfile${slot + 1}`)

export const pad = (value: number, digits: number) => String(value).padStart(digits, '0')

export const compactDay = (day: Day) => day.replaceAll('-', '')

/** The day that `20250526` or `2025-05-26 15:55:15.0` names, if any. */
export function parseDay(text: unknown): Day | undefined {
  const parts = typeof text === 'string' && /^(\d{4})-?(\d\d)-?(\d\d)(?: |$)/.exec(text)
  const day = parts ? parts.slice(1).join('-') : ''
  return Number.isNaN(Date.parse(day)) ? undefined : day
}

export const timestamp = (at: Date) =>
  `${koreaDay(at)} ${pad(koreaHour(at), 2)}:${at.toISOString().slice(14, 19)}.0`

export function applyFields(row: Fields, fields: Fields) {
  for (const [name, value] of Object.entries(fields)) {
    if (value === undefined) Reflect.deleteProperty(row, name)
    else row[name] = value
  }
}
