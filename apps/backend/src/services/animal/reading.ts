import { addDays, monthsSince, tags } from '@adoption/shared'
import { breedOf } from '@adoption/shared/vocabulary'
import type { AnimalRow } from '../../db/schema/animals'
import { parseWeight } from '../../provider/measures'
import {
  breedInEnglish,
  colourInEnglish,
  readAgeMonths,
  readBirthDay,
  readColours,
  readTags,
} from '../vocabulary'

export const TYPED_FIELDS = [
  'kind',
  'breed',
  'colour',
  'birthYear',
  'weightText',
  'foundDate',
  'specialMarks',
  'temperament',
  'healthNotes',
  'hasMicrochip',
] as const

export const READ_FIELDS = [
  'breedKey',
  'breedEn',
  'colours',
  'colourEn',
  'tags',
  'ageMonths',
  'weightKg',
  'weightRange',
] as const

export type Typed = Pick<AnimalRow, (typeof TYPED_FIELDS)[number]>
export type Reading = Pick<AnimalRow, (typeof READ_FIELDS)[number]>

/** A mother's note may give the age of her litter. */
function isOwnAge(months: number, { birthYear, foundDate }: Typed) {
  const yearByNote = Number(addDays(foundDate, -30 * months).slice(0, 4))
  return birthYear === null || Math.abs(yearByNote - birthYear) <= 1
}

/** What we make of the words that a shelter typed. It needs only what is stored. */
export function readingOf(typed: Typed): Reading {
  const { kind, breed, colour, foundDate } = typed
  const notes = [typed.specialMarks, typed.temperament, typed.healthNotes] as const
  const noted = readTags(...notes)
  const born = readBirthDay(foundDate, ...notes)
  const months = born ? monthsSince(born, foundDate) : readAgeMonths(...notes)
  return {
    breedKey: breedOf(kind, breed).key,
    breedEn: breedInEnglish(breed),
    colours: readColours(colour, kind),
    colourEn: colourInEnglish(colour),
    tags: tags.filter(tag => noted.includes(tag) || (tag === 'microchip' && typed.hasMicrochip)),
    ageMonths: months !== null && isOwnAge(months, typed) ? months : null,
    ...parseWeight(typed.weightText, kind),
  }
}
