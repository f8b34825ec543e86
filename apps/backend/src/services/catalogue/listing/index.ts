import {
  allTraits,
  firstSeenOf,
  ownTextOf,
  type Dimension,
  type Listed,
  type Scene,
  type Trait,
} from '@adoption/shared/filter'
import { LRUCache } from 'lru-cache'
import assert from 'node:assert'
import { Column } from './column'
import { createPostings, type Postings } from './postings'
import { Rows } from './rows'
import { createTextIndex } from './text-index'

/** Readers around the world are on three dates at most. */
const DAYS_KEPT = 3

/** An animal as it was before a revision changed it. */
export interface Former {
  until: number
  animal: Listed
}

export interface Entry {
  /** One for each of `allTraits`. */
  codes: number[]
  text: string
  label: { noticeNo: string; firstSeen: number }
  history: { until: number; codes: number[] }[]
}

/** An index of animals by whatever the shared filter reads of them. It knows no facet by name. */
export function createListing() {
  const columns = allTraits.map(trait => new Column(trait))
  const texts = createTextIndex()
  const postings = new Map<Dimension, LRUCache<object | string, Postings>>()
  const rows = new Rows()
  const rowByKey = new Map<string, number>()
  const freeRows: number[] = []
  const labels: Entry['label'][] = []
  const histories = new Map<number, Entry['history']>()
  let lastChange = 0

  const encode = (animal: Listed) => columns.map(column => column.encode(animal))
  const forEachPostings = (visit: (each: Postings) => void) =>
    postings.forEach(kept => kept.forEach(visit))

  /** The slow part of adding an animal. Nothing shows until it is `put`. */
  const entryOf = (animal: Listed, history: Former[] = []): Entry => ({
    codes: encode(animal),
    text: ownTextOf(animal),
    label: { noticeNo: animal.noticeNo, firstSeen: firstSeenOf(animal) },
    history: history.map(former => ({ until: former.until, codes: encode(former.animal) })),
  })

  function remove(noticeNo: string) {
    const row = rowByKey.get(noticeNo)
    if (row === undefined) return
    forEachPostings(each => each.remove(row))
    rowByKey.delete(noticeNo)
    histories.delete(row)
    rows.remove(row)
    freeRows.push(row)
  }

  function put({ codes, text, label, history }: Entry) {
    remove(label.noticeNo)
    const row = freeRows.pop() ?? labels.length
    codes.forEach((code, at) => columns[at]?.set(row, code))
    texts.set(row, text)
    labels[row] = label
    if (history.length > 0) histories.set(row, history)
    lastChange = Math.max(lastChange, history.at(-1)?.until ?? 0)
    rowByKey.set(label.noticeNo, row)
    rows.add(row)
    forEachPostings(each => each.add(row))
  }

  function columnOf(trait: Trait) {
    const column = columns[allTraits.indexOf(trait)]
    assert(column, 'A filter reads a trait that `allTraits` lacks')
    return column
  }

  /** Made on first use, and kept up to date from then on. */
  function postingsOf(dimension: Dimension, scene: Scene) {
    const kept = postings.get(dimension) ?? new LRUCache({ max: DAYS_KEPT })
    const key = dimension.follows?.(scene) ?? 'always'
    const known = kept.get(key)
    if (known) return known
    const made = createPostings(
      columnOf(dimension.trait),
      it => dimension.valuesOf(it, scene),
      rows
    )
    postings.set(dimension, kept.set(key, made))
    return made
  }

  /** The codes that rows had at a revision, for those that have changed since. */
  function codesAsOf(revision: number) {
    const codes = new Map<number, number[]>()
    if (revision >= lastChange) return codes
    histories.forEach((history, row) => {
      const former = history.find(({ until }) => until > revision)
      if (former) codes.set(row, former.codes)
    })
    return codes
  }

  const labelAt = (row: number) => labels[row] as Entry['label']

  return { rows, texts, labelAt, codesAsOf, columnOf, postingsOf, entryOf, put, remove }
}

export type Listing = ReturnType<typeof createListing>
