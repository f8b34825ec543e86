import type { Entry } from './entry'

/** The numbers that a scan reads, by position in `entries`. A flag is 0 or 1, and no birth year is 0. */
const emptyColumns = (capacity: number) => ({
  traits: new Int32Array(capacity),
  foundDay: new Int32Array(capacity),
  endDay: new Int32Array(capacity),
  inCare: new Uint8Array(capacity),
  birthYear: new Int32Array(capacity),
  firstRevision: new Int32Array(capacity),
  hasMoved: new Uint8Array(capacity),
})

function pack(columns: ReturnType<typeof emptyColumns>, at: number, entry: Entry) {
  columns.traits[at] = entry.traits
  columns.foundDay[at] = entry.foundDay
  columns.endDay[at] = entry.endDay
  columns.inCare[at] = Number(entry.inCare)
  columns.birthYear[at] = entry.birthYear ?? 0
  columns.firstRevision[at] = entry.firstRevision
  columns.hasMoved[at] = Number(entry.formerSortKeys !== undefined)
}

/** One region's animals. Their entries lie scattered in memory, so scans read packed columns. */
export class Shelf {
  readonly entries: Entry[] = []
  columns = emptyColumns(0)

  add(entry: Entry) {
    const at = this.entries.length
    if (at === this.columns.traits.length) {
      this.columns = emptyColumns(2 * at + 1)
      this.entries.forEach((each, position) => pack(this.columns, position, each))
    }
    this.place(entry, at)
  }

  /** The last entry fills the gap, since a scan needs no order. */
  remove(entry: Entry) {
    const at = this.entries.indexOf(entry)
    const last = this.entries.pop()
    if (last && at < this.entries.length) this.place(last, at)
  }

  private place(entry: Entry, at: number) {
    this.entries[at] = entry
    pack(this.columns, at, entry)
  }
}
