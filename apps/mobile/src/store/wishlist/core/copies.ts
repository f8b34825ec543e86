import { isInCare } from '@adoption/shared'
import type { Copies, Copy } from '@/store/animal/copies'
import type { Hearts } from './hearts'

/** What has happened to a hearted animal since the user last saw it on the Wishlist tab. */
export function changeOf({ animal, seenStatus, seenMoves = 0 }: Copy) {
  if (seenStatus === undefined) return undefined
  if (seenStatus !== animal.status) return isInCare(animal) ? 'backInCare' : 'closed'
  const moves = isInCare(animal) ? animal.noticeChanges.slice(seenMoves) : []
  const [from, to] = [moves[0]?.from, moves.at(-1)?.to]
  if (!from || !to || from === to) return undefined
  return to > from ? 'extended' : 'shortened'
}

export const hasChanged = (copy: Copy) => changeOf(copy) !== undefined

/**
 * The copies whose record of what was seen is due to change: a new heart's starts and a removed
 * one's goes. With `again`, every heart's starts afresh.
 */
export const seenAnew = (copies: Copies, hearts: Hearts, again: boolean) =>
  [...copies.values()].flatMap(copy => {
    const { noticeNo, status, noticeChanges } = copy.animal
    const isHearted = hearts.has(noticeNo)
    if (isHearted && copy.seenStatus && !again) return []
    const seenStatus = isHearted ? status : undefined
    const seenMoves = (isHearted && noticeChanges.length) || undefined
    const isSame = seenStatus === copy.seenStatus && seenMoves === copy.seenMoves
    return isSame ? [] : { ...copy, seenStatus, seenMoves }
  })

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0)

export const latestFirst = (hearts: Hearts, copies: Copies) =>
  [...hearts]
    .sort(([keyA, addedA], [keyB, addedB]) => ascending(addedB, addedA) || ascending(keyA, keyB))
    .flatMap(([noticeNo]) => copies.get(noticeNo)?.animal ?? [])
