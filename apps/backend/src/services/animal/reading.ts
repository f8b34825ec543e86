import { tags } from '@adoption/shared'
import type { AnimalRow } from '../../db/schema/animals'
import { parseWeight } from '../../provider/measures'
import { breedInEnglish } from '../vocabulary/breeds'
import { colourInEnglish } from '../vocabulary/colours'

export const TYPED_FIELDS = [
  'kind',
  'breed',
  'colour',
  'weightText',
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

/** What we make of the words that a shelter typed. It needs only what is stored. */
export function readingOf(typed: Typed): Reading {
  const { kind, breed, colour } = typed
  return {
    breedKey: null,
    breedEn: breedInEnglish(breed),
    colours: [],
    colourEn: colourInEnglish(colour),
    tags: tags.filter(tag => tag === 'microchip' && typed.hasMicrochip),
    ageMonths: null,
    ...parseWeight(typed.weightText, kind),
  }
}
