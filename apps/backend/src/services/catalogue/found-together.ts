import { foldText, type Listed } from '@adoption/shared'
import { hash } from 'node:crypto'

const lettersOf = (text: string) => foldText(text).replace(/[^\p{L}\p{N}]/gu, '')

/** What shelters write where they know no place, or were handed the animal at their desk. */
const NO_PLACE = /^(미상|불명|없음|모름|기타|(유기)?(동물|견)?(보호소|보호센터|센터))?$/

/** The same for animals of one shelter, day, place and type. Null where the place tells nothing. */
export function groupKeyOf({ shelter, foundDate, foundPlace, kind }: Listed) {
  const place = lettersOf(foundPlace)
  const [name, spot] = [lettersOf(shelter.name), place.replace(/(내|안|입소|접수)$/, '')]
  if (NO_PLACE.test(spot) || name.endsWith(spot) || place === lettersOf(shelter.address))
    return null
  // A digest takes a third of the memory.
  return hash('md5', [shelter.placeId, foundDate, kind, place].join(), 'binary')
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
