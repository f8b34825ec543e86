import type { WishlistSnapshot, WishlistUpdate } from '@adoption/shared'

/** An animal's place on a list: the date that it was added, or null for none. */
export interface Entry {
  noticeNo: string
  addedAt: string | null
}

interface Revision {
  revision: number
  entries: Entry[]
}

/** What the server has said of a member's list, in whatever order that arrived. */
export interface Confirmed extends Revision {
  /** Later revisions that came before the ones between, in ascending order. */
  ahead: Revision[]
}

export const NOTHING_CONFIRMED: Confirmed = { revision: 0, entries: [], ahead: [] }

const entryOf = ({ noticeNo, addedAt }: Entry): Entry => ({ noticeNo, addedAt })

/** The animals that are listed after these entries, each of which overrules the ones before. */
function listed(entries: Entry[]) {
  const latest = new Map(entries.map(entry => [entry.noticeNo, entry]))
  return [...latest.values()].filter(entry => entry.addedAt !== null)
}

/** Folds in the revisions that follow on without a gap, and drops those already covered. */
function advance({ revision, entries }: Revision, later: Revision[]): Confirmed {
  const ahead: Revision[] = []
  for (const next of [...later].sort((a, b) => a.revision - b.revision)) {
    if (next.revision === revision + 1) {
      revision = next.revision
      entries = listed([...entries, ...next.entries])
    } else if (next.revision > (ahead.at(-1)?.revision ?? revision)) ahead.push(next)
  }
  return { revision, entries, ahead }
}

export const latestRevision = ({ revision, ahead }: Confirmed) => ahead.at(-1)?.revision ?? revision

/** Whether a revision was missed, which only a snapshot makes up for. */
export const hasGap = ({ ahead }: Confirmed) => ahead.length > 0

/** The newest word on each listed animal, gap or no gap. */
export const confirmedEntries = ({ entries, ahead }: Confirmed) =>
  listed([...entries, ...ahead.flatMap(revision => revision.entries)])

export function withUpdate(confirmed: Confirmed, { revision, present, absent }: WishlistUpdate) {
  if (revision <= confirmed.revision) return confirmed
  const removals = absent.map(noticeNo => ({ noticeNo, addedAt: null }))
  const entries = [...present.map(entryOf), ...removals]
  return advance(confirmed, [...confirmed.ahead, { revision, entries }])
}

/** `askedAt` is the latest revision that was known when the snapshot was asked for. */
export function withSnapshot(confirmed: Confirmed, snapshot: WishlistSnapshot, askedAt: number) {
  const base = { revision: snapshot.revision, entries: snapshot.items.map(entryOf) }
  // Only a server that was restored from a backup answers with less than it had already said.
  if (snapshot.revision < askedAt) return advance(base, [])
  return snapshot.revision < confirmed.revision ? confirmed : advance(base, confirmed.ahead)
}
