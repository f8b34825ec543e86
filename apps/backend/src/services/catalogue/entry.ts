import {
  daysBetween,
  foldText,
  isInCare,
  kinds,
  neuterStates,
  noticePeriod,
  sexes,
  sizes,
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
export interface Entry extends SortKey, Pick<AnimalRow, 'birthYear'> {
  noticeNo: string
  regionCode: string | null
  firstRevision: number
  traits: number
  breedText: string
  colourText: string
  shelterText: string
  ownText: string
  formerSortKeys: (SortKey & { until: number })[] | undefined
}

/** Korean is spaced freely (골든 리트리버, 골든리트리버), so spaces within it are dropped. */
export const searchText = (...fields: (string | null | undefined)[]) =>
  // Unlike `replace`, `join` gives a flat string, which takes a fraction of the memory.
  foldText(fields.join('|'))
    .split(/(?<=[가-힣]) (?=[가-힣])/)
    .join('')

function sizeOf(kg: number | null) {
  if (kg === null) return undefined
  return kg < 10 ? 'small' : kg < 25 ? 'medium' : 'large'
}

const TRAITS = [kinds, sexes, neuterStates, sizes] as readonly (readonly unknown[])[]
const BITS_PER_TRAIT = 4

/** One bit for each trait given. An animal fits a filter when it has all of the filter's bits. */
export function traitBits(of: Partial<AnimalFilter>) {
  return [of.kind, of.sex, of.neutered, of.size].reduce((bits, value, trait) => {
    const choice = TRAITS[trait]?.indexOf(value) ?? -1
    return choice < 0 ? bits : bits | (1 << (trait * BITS_PER_TRAIT + choice))
  }, 0)
}

/** One spelling for "Shih Tzu", "shih-tzu" and "shihtzu". */
export const runTogether = (name: string) => foldText(name).replace(/[ -]/g, '')

/** Thousands of animals have the same breed, colour or shelter, and share one string for it. */
const sharedTexts = new Map<string, string>()

function sharedText(...fields: (string | null)[]) {
  const key = fields.join('|')
  const text = sharedTexts.get(key) ?? searchText(key)
  sharedTexts.set(key, text)
  return text
}

export function entryOf(row: EntrySource): Entry {
  const { kind, sex, neutered } = row
  const formerSortKeys = row.formerSortKeys.map(({ until, foundDate, noticeEnd, inCare }) => ({
    until,
    foundDay: dayNumber(foundDate),
    endDay: dayNumber(noticeEnd),
    inCare,
  }))
  return {
    noticeNo: row.noticeNo,
    regionCode: row.regionCode,
    birthYear: row.birthYear,
    firstRevision: row.firstRevision,
    traits: traitBits({ kind, sex, neutered, size: sizeOf(row.weightKg) }),
    foundDay: dayNumber(row.foundDate),
    endDay: dayNumber(noticePeriod(row).end),
    inCare: isInCare(row),
    breedText: sharedText(row.breed, runTogether(row.breedEn ?? '')),
    colourText: sharedText(row.colour, row.colourEn),
    shelterText: sharedText(row.shelterName),
    ownText: searchText(row.specialMarks, row.foundPlace, row.displayNoticeNo),
    formerSortKeys: formerSortKeys.length > 0 ? formerSortKeys : undefined,
  }
}
