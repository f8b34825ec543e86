/** What a list holds of an animal: at least the date that it was added. */
export interface Listed {
  noticeNo: string
  addedAt: string
}

/** An animal's place on a list, or its removal. */
type Entry<Item> = Item | { noticeNo: string; addedAt: null }

export interface Snapshot<Item> {
  revision: number
  items: Item[]
}

export interface Update<Item> {
  revision: number
  present: Item[]
  absent: string[]
}

interface Revision<Item> {
  revision: number
  entries: Entry<Item>[]
}

/** What the server has said of a member's list, in whatever order that arrived. */
export interface Confirmed<Item> extends Revision<Item> {
  /** Later revisions that came before the ones between, in ascending order. */
  ahead: Revision<Item>[]
}

export const NOTHING_CONFIRMED: Confirmed<never> = { revision: 0, entries: [], ahead: [] }

/** The animals that are listed after these entries, each of which overrules the ones before. */
function listed<Item extends Listed>(entries: Entry<Item>[]) {
  const latest = new Map(entries.map(entry => [entry.noticeNo, entry]))
  return [...latest.values()].filter((entry): entry is Item => entry.addedAt !== null)
}

/** Folds in the revisions that follow on without a gap, and drops those already covered. */
function advance<Item extends Listed>(
  { revision, entries }: Revision<Item>,
  later: Revision<Item>[]
): Confirmed<Item> {
  const ahead: Revision<Item>[] = []
  for (const next of [...later].sort((a, b) => a.revision - b.revision)) {
    if (next.revision === revision + 1) {
      revision = next.revision
      entries = listed<Item>([...entries, ...next.entries])
    } else if (next.revision > (ahead.at(-1)?.revision ?? revision)) ahead.push(next)
  }
  return { revision, entries, ahead }
}

export const latestRevision = ({ revision, ahead }: Confirmed<Listed>) =>
  ahead.at(-1)?.revision ?? revision

/** Whether a revision was missed, which only a snapshot makes up for. */
export const hasGap = ({ ahead }: Confirmed<Listed>) => ahead.length > 0

/** The newest word on each listed animal, gap or no gap. */
export const confirmedEntries = <Item extends Listed>({ entries, ahead }: Confirmed<Item>) =>
  listed<Item>([...entries, ...ahead.flatMap(revision => revision.entries)])

export function withUpdate<Item extends Listed>(
  confirmed: Confirmed<Item>,
  { revision, present, absent }: Update<Item>
) {
  if (revision <= confirmed.revision) return confirmed
  const entries = [...present, ...absent.map(noticeNo => ({ noticeNo, addedAt: null }))]
  return advance<Item>(confirmed, [...confirmed.ahead, { revision, entries }])
}

/** `askedAt` is the latest revision that was known when the snapshot was asked for. */
export function withSnapshot<Item extends Listed>(
  confirmed: Confirmed<Item>,
  { revision, items }: Snapshot<Item>,
  askedAt: number
) {
  const base = { revision, entries: items }
  // Only a server that was restored from a backup answers with less than it had already said.
  if (revision < askedAt) return advance<Item>(base, [])
  return revision < confirmed.revision ? confirmed : advance<Item>(base, confirmed.ahead)
}
