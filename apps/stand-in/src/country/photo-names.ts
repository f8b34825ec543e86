import type { Day } from '@adoption/shared'
import { compactDay, PHOTO_FIELDS, PHOTO_FOLDER, type Fields } from '../format/rows'
import type { Random, Weighted } from './random'

// A photo's fate is written in the last digits of its name, so real names have one too.
const DEAD = '44'
const PNG = '89'
const SOUND = '10'

const endsIn = (digits: string) => (name: string) =>
  name.replace(/(\[\d+\])*\.\w+$/, '').endsWith(digits)

export const isDeadPhoto = endsIn(DEAD)
export const isPngPhoto = endsIn(PNG)

const ENDINGS: Weighted<string> = [
  [95, SOUND],
  [3, DEAD],
  [2, PNG],
]

export interface PhotoSet {
  origin: string
  found: Day
  /** Unique to the animal. */
  serial: string
  count: number
}

/** With `random`, some photos are dead, PNG or bracketed, and some slots are skipped. */
export function photoFields({ origin, found, serial, count }: PhotoSet, random?: Random): Fields {
  const folder = `${origin}${PHOTO_FOLDER}/${found.slice(0, 4)}/${found.slice(5, 7)}`
  const slots = PHOTO_FIELDS.slice(0, count)
  if (count > 2 && count < 7 && random?.chance(0.2)) slots[count - 1] = 'popfile7'
  const bracket = random?.chance(0.11) ? '[1]' : ''
  const fields: Fields = {}
  slots.forEach((slot, position) => {
    const ending = random?.weighted(ENDINGS) ?? SOUND
    fields[slot] = `${folder}/${compactDay(found)}${serial}${position}${ending}${bracket}.jpg`
  })
  return fields
}
