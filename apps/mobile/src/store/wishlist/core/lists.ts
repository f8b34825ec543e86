import { NOTHING_CONFIRMED, type Confirmed } from './confirmed'

/** What the user did and no server has confirmed. A later one on this device has a higher sequence. */
export interface Change {
  noticeNo: string
  sequence: number
}

/** What exists only on this device, and so must never be lost. */
export interface Local<Each> {
  device: string
  sequence: number
  /** The guest's changes, which wait for a member to sign in. */
  guest: Each[]
  /** By member: at most one change for each animal, oldest first. */
  queues: Record<string, Each[]>
}

export interface Account<Item> {
  memberId: string
  /** Null until the server has said anything. */
  confirmed: Confirmed<Item> | null
}

export interface Lists<Item, Each> {
  local: Local<Each>
  account: Account<Item> | null
}

export const newLocal = (device: string): Local<never> => ({
  device,
  sequence: 0,
  guest: [],
  queues: {},
})

export const confirmedOf = <Item>({ account }: Lists<Item, unknown>): Confirmed<Item> =>
  account?.confirmed ?? NOTHING_CONFIRMED

/** The changes of the member who is signed in. */
export const queueOf = <Each>({ local, account }: Lists<unknown, Each>) =>
  (account && local.queues[account.memberId]) ?? []

/** The same, or else the guest's. */
export const changesOf = <Each>(lists: Lists<unknown, Each>) =>
  lists.account ? queueOf(lists) : lists.local.guest

export const byAnimal = <Each extends { noticeNo: string }>(items: Each[]) =>
  new Map(items.map(item => [item.noticeNo, item]))

const inOrder = <Each extends Change>(changes: Map<string, Each>) =>
  [...changes.values()].sort((a, b) => a.sequence - b.sequence)

export function withQueue<Item, Each>(
  lists: Lists<Item, Each>,
  memberId: string,
  queue: Each[]
): Lists<Item, Each> {
  const all = Object.entries({ ...lists.local.queues, [memberId]: queue })
  const queues = Object.fromEntries(all.filter(([, changes]) => changes.length > 0))
  return { ...lists, local: { ...lists.local, queues } }
}

/** Starting from the time keeps it rising when the phone's storage is restored from a backup. */
export const nextSequence = ({ local }: Lists<unknown, unknown>, now: number) =>
  Math.max(local.sequence + 1, now)

/**
 * Records changes, each in place of any earlier one to its animal. A guest has no server to tell of
 * a removal, and keeps only those that leave something.
 */
export function withChanges<Item, Each extends Change>(
  lists: Lists<Item, Each>,
  changes: Each[],
  leavesSomething: (change: Each) => boolean
): Lists<Item, Each> {
  const { account } = lists
  const all = inOrder(byAnimal([...changesOf(lists), ...changes]))
  const local = { ...lists.local, sequence: changes.at(-1)?.sequence ?? lists.local.sequence }
  return account
    ? withQueue({ account, local }, account.memberId, all)
    : { account, local: { ...local, guest: all.filter(leavesSomething) } }
}

/** Forgets changes that the server has taken or refused. A newer one in their place stays. */
export function withoutChanges<Item, Each extends Change>(
  lists: Lists<Item, Each>,
  changes: Each[]
) {
  const gone = new Set(changes.map(change => change.sequence))
  const queue = queueOf(lists).filter(change => !gone.has(change.sequence))
  return lists.account && gone.size > 0 ? withQueue(lists, lists.account.memberId, queue) : lists
}

export function withConfirmed<Item, Each>(
  lists: Lists<Item, Each>,
  revise: (confirmed: Confirmed<Item>) => Confirmed<Item>
): Lists<Item, Each> {
  const confirmed = revise(confirmedOf(lists))
  if (!lists.account || confirmed === lists.account.confirmed) return lists
  return { ...lists, account: { ...lists.account, confirmed } }
}

/**
 * Another member, or none. The last one's list goes; its queue stays, unseen, for its return. The
 * guest's changes are the new member's from this moment, whether or not the server hears of them.
 */
export function withMember<Item, Each extends Change>(
  lists: Lists<Item, Each>,
  memberId: string | undefined,
  claim: (ofGuest: Each, waiting?: Each) => Each
): Lists<Item, Each> {
  const { local } = lists
  if (!memberId) return lists.account ? { local, account: null } : lists
  const account =
    lists.account?.memberId === memberId ? lists.account : { memberId, confirmed: null }
  if (local.guest.length === 0) return account === lists.account ? lists : { local, account }
  const queue = byAnimal(local.queues[memberId] ?? [])
  for (const change of local.guest) {
    queue.set(change.noticeNo, claim(change, queue.get(change.noticeNo)))
  }
  return withQueue<Item, Each>(
    { account, local: { ...local, guest: [] } },
    memberId,
    inOrder(queue)
  )
}
