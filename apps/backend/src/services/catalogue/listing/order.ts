import { comparePositions, type Position, type Score } from '@adoption/shared'
import { allTraits } from '@adoption/shared/filter'
import type { Listing } from '.'
import { reusable } from './reusable'
import { numbersOf, type Rows } from './rows'

/** Where a walk has got to, in the order as it stood at a revision. */
export type Bookmark = Position & { revision: number }

const roomForRanks = reusable(length => new Float64Array(length))

/** Ranks rows as they stood at a revision, so that none crosses a bookmark by changing. */
function ranksOf(listing: Listing, rows: Int32Array, scores: Score[], revision = Infinity) {
  const ranks = roomForRanks(rows.length).subarray(0, rows.length).fill(0)
  const earlier = listing.codesAsOf(revision)
  for (const { trait, of } of scores) {
    const [column, place] = [listing.columnOf(trait), allTraits.indexOf(trait)]
    const known = new Float64Array(column.distinct.length).fill(NaN)
    for (let at = 0; at < rows.length; at++) {
      const row = rows[at] ?? 0
      const former = earlier.size > 0 ? earlier.get(row) : undefined
      const code = former?.[place] ?? column.codeAt(row)
      if (Number.isNaN(known[code])) known[code] = of(column.distinct[code])
      ranks[at] = (ranks[at] ?? 0) + (known[code] ?? 0)
    }
  }
  return ranks
}

/** The highest of the lowest so many ranks above a floor, or infinity if there are fewer. */
function ceilingOf(ranks: Float64Array, floor: number, count: number) {
  const lowest = new Array<number>(count).fill(Infinity)
  let ceiling = Infinity
  for (const rank of ranks) {
    if (rank >= ceiling || rank <= floor) continue
    let at = count - 1
    for (; at > 0 && rank < (lowest[at - 1] ?? 0); at--) lowest[at] = lowest[at - 1] ?? 0
    lowest[at] = rank
    ceiling = lowest[count - 1] ?? 0
  }
  return ceiling
}

/** The first so many of the rows, in order. Only those whose rank earns them a chance are sorted. */
export function firstOf(
  listing: Listing,
  among: Rows,
  scores: Score[],
  count: number,
  after?: Bookmark
) {
  const rows = numbersOf(among)
  const ranks = ranksOf(listing, rows, scores, after?.revision)
  const floor = after?.rank ?? -Infinity
  const ceiling = ceilingOf(ranks, floor, count)

  const shortlist: Position[] = []
  for (let at = 0; at < rows.length; at++) {
    const rank = ranks[at] ?? 0
    if (rank > ceiling || rank < floor) continue
    const { firstSeen, noticeNo } = listing.labelAt(rows[at] ?? 0)
    const position = { rank, firstSeen, noticeNo }
    if (!after || comparePositions(position, after) > 0) shortlist.push(position)
  }
  return shortlist.sort(comparePositions).slice(0, count)
}
