import { koreaDay, type Day } from '@adoption/shared'
import {
  applyFields,
  parseDay,
  PHOTO_FIELDS,
  timestamp,
  type AnimalRow,
  type Fields,
} from '../format/rows'

export interface Entry {
  /** Kept beside the row, so that one with a broken date still falls in some window. */
  intake: Day
  /** Absent for a malformed entry. */
  animal?: AnimalRow
  served: unknown
  /** Left out of every answer, until it is brought back. */
  withdrawn?: boolean
}

export interface PhotoOwner {
  animal: AnimalRow
  /** The photo's place among the animal's photos, from 0. */
  position: number
}

const fileName = (url: string) => url.slice(url.lastIndexOf('/') + 1)

/** The provider's records. */
export function createRegister(now: () => Date) {
  let entries: Entry[] = []
  let isSorted = true
  let photoOwners: Map<string, PhotoOwner> | undefined

  function changed() {
    isSorted = false
    photoOwners = undefined
  }

  function add(served: unknown, animal?: AnimalRow, datedBy = served) {
    const intake = parseDay((datedBy as Fields | null | undefined)?.happenDt) ?? koreaDay(now())
    entries.push({ intake, animal, served })
    changed()
  }

  /** Two animals can share a notice number; it then names the one taken in last. */
  function find(number: string) {
    const entry = oldestFirst().findLast(
      ({ animal }) => animal?.noticeNo === number || animal?.desertionNo === number
    )
    if (!entry?.animal) throw new Error(`The stand-in has no animal numbered ${number}`)
    return { entry, animal: entry.animal }
  }

  function oldestFirst() {
    if (!isSorted) entries.sort((a, b) => (a.intake < b.intake ? -1 : +(a.intake > b.intake)))
    isSorted = true
    return entries
  }

  const newestFirst = () =>
    oldestFirst()
      .filter(entry => !entry.withdrawn)
      .reverse()
  const animals = () => newestFirst().flatMap(({ animal }) => animal ?? [])

  function indexPhotos() {
    const owners = new Map<string, PhotoOwner>()
    for (const animal of animals()) {
      const urls = PHOTO_FIELDS.flatMap(field => animal[field] ?? [])
      urls.forEach((url, position) => owners.set(fileName(url), { animal, position }))
    }
    return owners
  }

  return {
    newestFirst,
    animals,
    addAnimal: (animal: AnimalRow) => add(animal, animal),
    addMalformed: (value: unknown, beside?: AnimalRow) => add(value, undefined, beside),
    /** Takes rows in the provider's order, and replaces those that it already holds. */
    overlay(rows: AnimalRow[]) {
      const replaced = new Set(rows.map(row => row.desertionNo))
      entries = entries.filter(({ animal }) => !animal || !replaced.has(animal.desertionNo))
      for (const row of rows.toReversed()) add(row, row)
    },
    update(number: string, fields: Fields) {
      const { entry, animal } = find(number)
      const onlyPhotos = Object.keys(fields).every(name => PHOTO_FIELDS.includes(name))
      applyFields(animal, onlyPhotos ? fields : { updTm: timestamp(now()), ...fields })
      entry.intake = parseDay(animal.happenDt) ?? entry.intake
      changed()
      return { ...animal }
    },
    setWithdrawn(number: string, withdrawn: boolean) {
      const { entry, animal } = find(number)
      entry.withdrawn = withdrawn
      changed()
      return { ...animal }
    },
    find,
    photoOwner: (name: string) => (photoOwners ??= indexPhotos()).get(name),
  }
}

export type Register = ReturnType<typeof createRegister>
