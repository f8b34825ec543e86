import {
  daysBetween,
  foldText,
  isInCare,
  noticePeriod,
  type AnimalFilter,
  type Day,
} from '@adoption/shared'
import { animals, type AnimalRow } from '../../db/schema/animals'

const ENTRY_FIELDS = [
  'noticeNo',
  'displayNoticeNo',
  'kind',
  'breed',
  'breedEn',
  'colour',
  'colourEn',
  'sex',
  'neutered',
  'birthYear',
  'weightKg',
  'foundDate',
  'foundPlace',
  'noticeStart',
  'noticeEnd',
  'status',
  'specialMarks',
  'shelterName',
  'regionCode',
  'firstRevision',
  'formerSortKeys',
] as const

export type EntrySource = Pick<AnimalRow, (typeof ENTRY_FIELDS)[number]>
export const entryColumns = ENTRY_FIELDS.map(field => [field, animals[field]] as const)

/** Days are counted from 1970, so that a scan compares small integers. */
export const dayNumber = (day: Day) => daysBetween('1970-01-01', day) | 0

export interface SortKey {
  foundDay: number
  endDay: number
  inCare: boolean
}

/** As little of an animal as it takes to filter, search and sort. */
export interface Entry extends SortKey, Pick<AnimalRow, 'kind' | 'sex' | 'neutered' | 'birthYear'> {
  noticeNo: string
  regionCode: string | null
  firstRevision: number
  size: AnimalFilter['size']
  looksText: string
  shelterText: string
  ownText: string
  formerSortKeys: (SortKey & { until: number })[] | undefined
}

/** Korean is spaced freely (골든 리트리버, 골든리트리버), so spaces within it are dropped. */
export const searchText = (...fields: (string | null)[]) =>
  foldText(fields.join('|')).replace(/(?<=[가-힣]) (?=[가-힣])/g, '')

function sizeOf(kg: number | null) {
  if (kg === null) return undefined
  return kg < 10 ? 'small' : kg < 25 ? 'medium' : 'large'
}

/** Thousands of animals have the same breed and colour, or shelter, and share one string for it. */
const sharedTexts = new Map<string, string>()

function sharedText(...fields: (string | null)[]) {
  const key = fields.join('|')
  const text = sharedTexts.get(key) ?? searchText(key)
  sharedTexts.set(key, text)
  return text
}

export function entryOf(row: EntrySource): Entry {
  const formerSortKeys = row.formerSortKeys.map(({ until, foundDate, noticeEnd, inCare }) => ({
    until,
    foundDay: dayNumber(foundDate),
    endDay: dayNumber(noticeEnd),
    inCare,
  }))
  return {
    noticeNo: row.noticeNo,
    regionCode: row.regionCode,
    kind: row.kind,
    sex: row.sex,
    neutered: row.neutered,
    birthYear: row.birthYear,
    firstRevision: row.firstRevision,
    size: sizeOf(row.weightKg),
    foundDay: dayNumber(row.foundDate),
    endDay: dayNumber(noticePeriod(row).end),
    inCare: isInCare(row),
    looksText: sharedText(row.breed, row.breedEn, row.colour, row.colourEn),
    shelterText: sharedText(row.shelterName),
    ownText: searchText(row.specialMarks, row.foundPlace, row.displayNoticeNo),
    formerSortKeys: formerSortKeys.length > 0 ? formerSortKeys : undefined,
  }
}
