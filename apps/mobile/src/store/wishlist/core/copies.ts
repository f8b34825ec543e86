import { type Animal, type Status } from '@adoption/shared'
import type { Hearts } from './lists'

/** A hearted animal as this device last heard of it, which is what shows offline. */
export interface Copy {
  animal: Animal
  /** Its status when the user hearted it or last left the Wishlist tab. */
  seenStatus: Status
}

export type Copies = ReadonlyMap<string, Copy>

export const hasChanged = (copy?: Copy) => copy?.animal.status !== copy?.seenStatus

/** Takes the animals that are newer than the copies held. */
export function withAnimals(copies: Copies, animals: Animal[]): Copies {
  const newer = animals.flatMap(animal => {
    const held = copies.get(animal.noticeNo)
    if (held && held.animal.updatedAt >= animal.updatedAt) return []
    return [[animal.noticeNo, { animal, seenStatus: held?.seenStatus ?? animal.status }] as const]
  })
  return newer.length > 0 ? new Map([...copies, ...newer]) : copies
}

export function withAllSeen(copies: Copies): Copies {
  const seen = [...copies.values()]
    .filter(hasChanged)
    .map(({ animal }) => [animal.noticeNo, { animal, seenStatus: animal.status }] as const)
  return seen.length > 0 ? new Map([...copies, ...seen]) : copies
}

export function onlyHearted(copies: Copies, hearts: Hearts): Copies {
  const kept = [...copies].filter(([noticeNo]) => hearts.has(noticeNo))
  return kept.length < copies.size ? new Map(kept) : copies
}

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0)

export const latestFirst = (hearts: Hearts, copies: Copies) =>
  [...hearts]
    .sort(([keyA, addedA], [keyB, addedB]) => ascending(addedB, addedA) || ascending(keyA, keyB))
    .flatMap(([noticeNo]) => copies.get(noticeNo)?.animal ?? [])
