import type { Copies, Copy } from '@/store/animal/copies'
import type { Hearts } from './lists'

export const hasChanged = (copy?: Copy) =>
  copy?.seenStatus !== undefined && copy.seenStatus !== copy.animal.status

/**
 * The copies whose `seenStatus` is due to change: a new heart's starts and a removed one's goes.
 * With `again`, every heart's starts afresh.
 */
export const seenAnew = (copies: Copies, hearts: Hearts, again: boolean) =>
  [...copies.values()].flatMap(copy => {
    const { noticeNo, status } = copy.animal
    const seen = again ? status : (copy.seenStatus ?? status)
    const seenStatus = hearts.has(noticeNo) ? seen : undefined
    return seenStatus === copy.seenStatus ? [] : { ...copy, seenStatus }
  })

const ascending = (a: string, b: string) => (a < b ? -1 : a > b ? 1 : 0)

export const latestFirst = (hearts: Hearts, copies: Copies) =>
  [...hearts]
    .sort(([keyA, addedA], [keyB, addedB]) => ascending(addedB, addedA) || ascending(keyA, keyB))
    .flatMap(([noticeNo]) => copies.get(noticeNo)?.animal ?? [])
