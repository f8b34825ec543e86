import type { Listed } from '@adoption/shared'
import { companyOf } from '@adoption/shared/related'
import { hash } from 'node:crypto'

/** A digest of its company, which takes a third of the memory. */
export function groupKeyOf(animal: Listed) {
  const company = companyOf(animal)
  return company && hash('md5', company, 'binary')
}

/** The listed animals that came in together. */
export function createGroups() {
  const keyByAnimal = new Map<string, string>()
  const groups = new Map<string | null, string[]>()
  const membersOf = (key: string | null) => groups.get(key) ?? []

  return {
    /** Gives the animals whose company this changes. */
    move(noticeNo: string, key: string | null) {
      const oldKey = keyByAnimal.get(noticeNo) ?? null
      if (key === oldKey) return []
      const [left, joined] = [membersOf(oldKey).filter(it => it !== noticeNo), membersOf(key)]
      if (left.length > 0) groups.set(oldKey, left)
      else groups.delete(oldKey)
      keyByAnimal.delete(noticeNo)
      if (key !== null) {
        groups.set(key, joined.concat(noticeNo))
        keyByAnimal.set(noticeNo, key)
      }
      return [...left, ...joined]
    },
    foundWith: (animal: Listed) =>
      membersOf(groupKeyOf(animal)).filter(noticeNo => noticeNo !== animal.noticeNo),
  }
}
