import type { Entry } from './entry'

/** The numbers that a scan reads, by position in `entries`. A flag is 0 or 1, and no birth year is 0. */
function columnsOf(entries: Entry[]) {
  const column = (read: (entry: Entry) => number) => new Int32Array(entries.map(read))
  return {
    traits: column(entry => entry.traits),
    foundDay: column(entry => entry.foundDay),
    endDay: column(entry => entry.endDay),
    inCare: column(entry => Number(entry.inCare)),
    birthYear: column(entry => entry.birthYear ?? 0),
    firstRevision: column(entry => entry.firstRevision),
    hasMoved: column(entry => Number(entry.formerSortKeys !== undefined)),
  }
}

/** One region's animals. Their entries lie scattered in memory, so scans read packed columns. */
export class Shelf {
  entries: Entry[] = []
  private packed?: ReturnType<typeof columnsOf>

  get columns() {
    return (this.packed ??= columnsOf(this.entries))
  }

  add(entry: Entry) {
    this.entries.push(entry)
    this.packed = undefined
  }

  remove(isGone: (entry: Entry) => boolean) {
    const kept = this.entries.filter(entry => !isGone(entry))
    if (kept.length < this.entries.length) this.packed = undefined
    this.entries = kept
  }
}
