import type { Animal, Status } from '@adoption/shared'
import { replaceEqualDeep } from '@tanstack/react-query'
import { create } from 'zustand'

export interface Copy {
  animal: Animal
  /** The last sync at which it is known to have been true. */
  syncedAt: string | null
  /** Of a hearted animal: its status when the user hearted it or last left the Wishlist tab. */
  seenStatus?: Status
  /** How many `noticeChanges` it had then. */
  seenMoves?: number
}

export type Copies = ReadonlyMap<string, Copy>

/** The device's one copy of each animal, which every screen shows. */
export const useCopies = create<Copies>(() => new Map())

export const copyOf = (noticeNo: string) => useCopies.getState().get(noticeNo)

export const keysOf = (animals: Animal[]) => animals.map(animal => animal.noticeNo)

/** Those of these animals that the device has, or all that it has. */
export const savedAnimals = (noticeNos: Iterable<string> = useCopies.getState().keys()) =>
  [...noticeNos].flatMap(noticeNo => copyOf(noticeNo)?.animal ?? [])

/** What is unchanged keeps its identity, and so is neither drawn nor saved again. */
export function putCopies(copies: Copy[]) {
  const changed = copies.flatMap(copy => {
    const held = copyOf(copy.animal.noticeNo)
    const next = replaceEqualDeep(held, copy)
    return next === held ? [] : next
  })
  if (changed.length === 0) return
  const all = new Map(useCopies.getState())
  for (const copy of changed) all.set(copy.animal.noticeNo, copy)
  useCopies.setState(all, true)
}

/** Takes what the server said, unless the device has heard something newer since. */
export function keepAnimals(animals: Animal[], syncedAt?: string | null) {
  putCopies(
    animals.flatMap(animal => {
      const held = copyOf(animal.noticeNo)
      if (held && held.animal.updatedAt > animal.updatedAt) return []
      return { ...held, animal, syncedAt: syncedAt ?? held?.syncedAt ?? null }
    })
  )
}

const isNewer = ({ noticeNo, updatedAt }: Animal) =>
  updatedAt > (copyOf(noticeNo)?.animal.updatedAt ?? '')

/** For animals that may have lain on the device for a while. */
export const keepNewer = (animals: Animal[]) => keepAnimals(animals.filter(isNewer))
