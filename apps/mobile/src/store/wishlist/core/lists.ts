import { confirmedEntries, NOTHING_CONFIRMED, type Confirmed, type Entry } from './confirmed'

/** A tap that no server has confirmed. A later tap on this device has a higher sequence. */
export interface Change extends Entry {
  sequence: number
}

/** What exists only on this device, and so must never be lost. */
export interface Local {
  device: string
  sequence: number
  /** The guest's list: additions that wait for any member to sign in. */
  guest: Change[]
  /** By member: at most one change for each animal, oldest first. */
  queues: Record<string, Change[]>
}

export interface Account {
  memberId: string
  /** Null until the server has said anything. */
  confirmed: Confirmed | null
}

export interface Lists {
  local: Local
  account: Account | null
}

/** The hearted animals, each with the date that it was added. */
export type Hearts = ReadonlyMap<string, string>

export const newLocal = (device: string): Local => ({ device, sequence: 0, guest: [], queues: {} })

export const confirmedOf = ({ account }: Lists) => account?.confirmed ?? NOTHING_CONFIRMED

export const queueOf = ({ local, account }: Lists) =>
  (account && local.queues[account.memberId]) ?? []

/** What the screens show: the confirmed list, with the unconfirmed taps laid over it in order. */
export function heartsOf(lists: Lists): Hearts {
  const confirmed = new Map(
    confirmedEntries(confirmedOf(lists)).map(entry => [entry.noticeNo, entry.addedAt])
  )
  const changes = [...lists.local.guest, ...queueOf(lists)].sort((a, b) => a.sequence - b.sequence)
  const dates = new Map(confirmed)
  for (const { noticeNo, addedAt } of changes) {
    // As on the server, adding an animal that is there keeps its date.
    dates.set(noticeNo, addedAt && (confirmed.get(noticeNo) ?? addedAt))
  }
  return new Map([...dates].filter((heart): heart is [string, string] => heart[1] !== null))
}

/** Removals go first, since they may make room for an addition. */
export const nextToSend = (queue: Change[]) => queue.find(change => !change.addedAt) ?? queue[0]

export function withQueue(lists: Lists, memberId: string, queue: Change[]): Lists {
  const all = Object.entries({ ...lists.local.queues, [memberId]: queue })
  const queues = Object.fromEntries(all.filter(([, changes]) => changes.length > 0))
  return { ...lists, local: { ...lists.local, queues } }
}

/** Records taps, each in place of any earlier one on its animal. */
export function withTaps({ local, account }: Lists, taps: Entry[], now: number): Lists {
  // Starting from the time keeps it rising when the phone's storage is restored from a backup.
  const first = Math.max(local.sequence + 1, now)
  const changes = taps.map((tap, index) => ({ ...tap, sequence: first + index }))
  const tapped = new Set(taps.map(tap => tap.noticeNo))
  const after = (earlier: Change[]) => [
    ...earlier.filter(change => !tapped.has(change.noticeNo)),
    ...changes,
  ]
  const counted = { ...local, sequence: first + taps.length - 1 }
  if (!account) {
    const guest = after(local.guest).filter(change => change.addedAt)
    return { account, local: { ...counted, guest } }
  }
  const lists = { account, local: counted }
  return withQueue(lists, account.memberId, after(queueOf(lists)))
}

/** Forgets the changes that the server has taken, and the older ones that those overrule. */
export function withoutSettled(lists: Lists, settled: Change[]): Lists {
  if (!lists.account) return lists
  const upTo = new Map(settled.map(change => [change.noticeNo, change.sequence]))
  const isOpen = (change: Change) => change.sequence > (upTo.get(change.noticeNo) ?? 0)
  const local = { ...lists.local, guest: lists.local.guest.filter(isOpen) }
  return withQueue({ ...lists, local }, lists.account.memberId, queueOf(lists).filter(isOpen))
}

/** Rolls a change back, unless a newer tap has replaced it. */
export function withoutRefused(lists: Lists, { sequence }: Change): Lists {
  const queue = queueOf(lists).filter(change => change.sequence !== sequence)
  return lists.account ? withQueue(lists, lists.account.memberId, queue) : lists
}

export function withConfirmed(lists: Lists, revise: (confirmed: Confirmed) => Confirmed): Lists {
  const confirmed = revise(confirmedOf(lists))
  if (!lists.account || confirmed === lists.account.confirmed) return lists
  return { ...lists, account: { ...lists.account, confirmed } }
}

/** Another member, or none. The last one's list goes; its queue stays, unseen, for its return. */
export function withMember(lists: Lists, memberId: string | undefined): Lists {
  if (lists.account?.memberId === memberId) return lists
  return { ...lists, account: memberId ? { memberId, confirmed: null } : null }
}
