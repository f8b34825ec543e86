import type { Day } from '@adoption/shared'
import { compactDay, PHOTO_FIELDS, PHOTO_FOLDER, type AnimalRow, type Fields } from '../format/rows'
import { createRandom, type Random, type Weighted } from './random'

// A photo's fate is written in the last digits of its name, so real names have one too.
const DEAD = '44'
const PNG = '89'
const UPRIGHT = '34'
const SOUND = '10'

const endsIn = (digits: string) => (name: string) =>
  name.replace(/(\[\d+\])*\.\w+$/, '').endsWith(digits)

export const isDeadPhoto = endsIn(DEAD)
export const isPngPhoto = endsIn(PNG)
export const isUprightPhoto = endsIn(UPRIGHT)

const ENDINGS: Weighted<string> = [
  [62, SOUND],
  [33, UPRIGHT],
  [3, DEAD],
  [2, PNG],
]

export interface PhotoSet {
  origin: string
  found: Day
  /** Unique to the animal. */
  serial: string
  count: number
  upright?: boolean
}

/** With `random`, some photos are dead, PNG, upright or bracketed, and some slots are skipped. */
export function photoFields(set: PhotoSet, random?: Random): Fields {
  const { origin, found, serial, count, upright } = set
  const folder = `${origin}${PHOTO_FOLDER}/${found.slice(0, 4)}/${found.slice(5, 7)}`
  const slots = PHOTO_FIELDS.slice(0, count)
  if (count > 2 && count < 7 && random?.chance(0.2)) slots[count - 1] = 'popfile7'
  const bracket = random?.chance(0.11) ? '[1]' : ''
  const fields: Fields = {}
  slots.forEach((slot, position) => {
    const ending = random?.weighted(ENDINGS) ?? (upright ? UPRIGHT : SOUND)
    fields[slot] = `${folder}/${compactDay(found)}${serial}${position}${ending}${bracket}.jpg`
  })
  return fields
}

export interface PhotoChange {
  /** How many new photos come first. By default, as many as are not kept. */
  count?: number
  /** How many of the old photos stay after them, counted from the last. */
  keep?: number
  /** The new addresses answer 404. */
  dead?: boolean
}

/** Every photo field of a record whose shelter has replaced its photos. */
export function replacedPhotos(row: AnimalRow, origin: string, today: Day, change: PhotoChange) {
  const old = PHOTO_FIELDS.flatMap(field => row[field] ?? [])
  const kept = change.keep ? old.slice(-change.keep) : []
  const { count = Math.max(1, old.length - kept.length), dead = false } = change
  const serial = String(createRandom(`${row.desertionNo} ${old}`).int(1e12, 9e12))
  const fresh = Object.values(photoFields({ origin, found: today, serial, count }))
  const urls = [...fresh.map(url => (dead ? url?.replace(/\d\d(?=\.jpg$)/, DEAD) : url)), ...kept]
  return Object.fromEntries(PHOTO_FIELDS.map((field, slot) => [field, urls[slot]]))
}
