import { confirmedEntries, type Listed } from './confirmed'
import {
  byAnimal,
  changesOf,
  confirmedOf,
  nextSequence,
  queueOf,
  withChanges,
  type Change,
  type Lists,
} from './lists'

export interface Tap extends Change {
  /** Null for a removal. */
  addedAt: string | null
  /** By the device's clock. */
  tappedAt: number
  /** The earliest of the unanswered taps that this one stands for. Without it, none cancel out. */
  first?: { sequence: number; adds: boolean }
  /** A guest's heart, which joins the account in a merge. */
  merges?: boolean
}

type HeartLists = Lists<Listed, Tap>

/** The hearted animals, each with the date that it was added. */
export type Hearts = ReadonlyMap<string, string>

export const adds = ({ addedAt }: Pick<Tap, 'addedAt'>) => addedAt !== null

/** What the screens show: the confirmed list, with the unconfirmed taps laid over it. */
export function heartsOf(lists: HeartLists): Hearts {
  const confirmed = confirmedEntries(confirmedOf(lists))
  const dates = new Map(confirmed.map(entry => [entry.noticeNo, entry.addedAt]))
  for (const { noticeNo, addedAt } of changesOf(lists)) {
    // As on the server, adding an animal that is there keeps its date.
    if (addedAt) dates.set(noticeNo, dates.get(noticeNo) ?? addedAt)
    else dates.delete(noticeNo)
  }
  return dates
}

export function withTaps(
  lists: HeartLists,
  taps: Pick<Tap, 'noticeNo' | 'addedAt'>[],
  now: number
) {
  const waiting = byAnimal(changesOf(lists))
  const changes = taps.map((tap, index): Tap => {
    const sequence = nextSequence(lists, now) + index
    const earlier = waiting.get(tap.noticeNo)
    const first = earlier ? earlier.first : { sequence, adds: adds(tap) }
    return { ...tap, sequence, tappedAt: now, first }
  })
  return withChanges(lists, changes, adds)
}

/**
 * The sequence of the tap that this one takes back. It is sent all the same, since only the server
 * knows whether a request without an answer arrived.
 */
export const undoneBy = ({ first, ...tap }: Tap) =>
  first && first.adds !== adds(tap) ? first.sequence : undefined

/** Signing in counts as a tap on each of the guest's hearts, which makes the merge a union. */
export function claimHeart({ first, ...heart }: Tap, waiting: Tap | undefined, now: number): Tap {
  // 0.1.0 left a guest's hearts unclaimed beside the member's later taps.
  if (waiting && waiting.sequence > heart.sequence) return waiting
  return { ...heart, tappedAt: now, merges: true }
}

/** The member's waiting taps, but for those that cancel out and leave the heart as confirmed. */
export function unsentTaps(lists: HeartLists) {
  const listed = byAnimal(confirmedEntries(confirmedOf(lists)))
  return queueOf(lists).filter(tap => !undoneBy(tap) || adds(tap) !== listed.has(tap.noticeNo))
}
