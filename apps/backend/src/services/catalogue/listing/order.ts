import { comparePositions, type Position, type Score } from '@adoption/shared'
import { allTraits } from '@adoption/shared/filter'
import type { Listing } from '.'
import type { Rows } from './rows'

/** Where a walk has got to, in the order as it stood at a revision. */
export type Bookmark = Position & { revision: number }

/** Ranks rows as they stood at a revision, so that none crosses a bookmark by changing. */
function rankerOf(listing: Listing, scores: Score[], revision?: number) {
  const terms = scores.map(({ trait, of }) => {
    const column = listing.columnOf(trait)
    return { column, at: allTraits.indexOf(trait), scoreOf: column.tabulate(of) }
  })
  const formerAt = (row: number) =>
    revision === undefined
      ? undefined
      : listing.labelAt(row).history?.find(({ until }) => until > revision)

  return (row: number) => {
    const former = formerAt(row)
    let rank = 0
    for (const { column, at, scoreOf } of terms) {
      rank += scoreOf(former?.codes[at] ?? column.codeAt(row))
    }
    return rank
  }
}

/** The first so many of the rows, in order, without sorting the rest. */
export function firstOf(
  listing: Listing,
  rows: Rows,
  scores: Score[],
  count: number,
  after?: Bookmark
) {
  const rankOf = rankerOf(listing, scores, after?.revision)
  const first: Position[] = []
  let worstRank = Infinity

  function offer(position: Position) {
    const at = first.findLastIndex(held => comparePositions(held, position) < 0) + 1
    if (at === count) return
    first.splice(at, 0, position)
    if (first.length > count) first.pop()
    worstRank = first[count - 1]?.rank ?? Infinity
  }

  rows.forEach(row => {
    const rank = rankOf(row)
    if (rank > worstRank || (after && rank < after.rank)) return
    const { firstSeen, noticeNo } = listing.labelAt(row)
    const position = { rank, firstSeen, noticeNo }
    if (!after || comparePositions(after, position) < 0) offer(position)
  })
  return first
}
