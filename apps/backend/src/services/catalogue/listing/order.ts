import { comparePositions, type Position, type Score } from '@adoption/shared'
import { allTraits } from '@adoption/shared/filter'
import type { Listing } from '.'
import { forEachRow, type Rows } from './rows'

/** Where a walk has got to, in the order as it stood at a revision. */
export type Bookmark = Position & { revision: number }

/** Ranks rows as they stood at a revision, so that none crosses a bookmark by changing. */
function rankerOf(listing: Listing, scores: Score[], revision = Infinity) {
  const terms = scores.map(({ trait, of }) => {
    const column = listing.columnOf(trait)
    const known = new Array<number>(column.distinct.length).fill(NaN)
    return { column, at: allTraits.indexOf(trait), of, known }
  })
  const earlier = listing.codesAsOf(revision)

  return (row: number) => {
    const codes = earlier.size > 0 ? earlier.get(row) : undefined
    let rank = 0
    for (const { column, at, of, known } of terms) {
      const code = codes?.[at] ?? column.codeAt(row)
      if (Number.isNaN(known[code])) known[code] = of(column.distinct[code])
      rank += known[code] ?? 0
    }
    return rank
  }
}

/** The first so many of the rows, in order. Only those whose rank earns them a chance are sorted. */
export function firstOf(
  listing: Listing,
  rows: Rows,
  scores: Score[],
  count: number,
  after?: Bookmark
) {
  const rankOf = rankerOf(listing, scores, after?.revision)
  const rowsByRank = new Map<number, number[]>()
  const bestRanks = new Array<number>(count).fill(Infinity)

  function positionOf(row: number, rank: number): Position {
    const { firstSeen, noticeNo } = listing.labelAt(row)
    return { rank, firstSeen, noticeNo }
  }

  function shortlist(row: number, rank: number) {
    if (rank === after?.rank && comparePositions(positionOf(row, rank), after) <= 0) return
    const tied = rowsByRank.get(rank)
    if (tied) tied.push(row)
    else rowsByRank.set(rank, [row])
    const at = bestRanks.findLastIndex(best => best <= rank) + 1
    bestRanks.splice(at, 0, rank)
    bestRanks.pop()
  }

  forEachRow(rows, row => {
    const rank = rankOf(row)
    if (rank <= (bestRanks[count - 1] ?? 0) && (!after || rank >= after.rank)) shortlist(row, rank)
  })
  const best: Position[] = []
  for (const rank of new Set(bestRanks)) {
    for (const row of rowsByRank.get(rank) ?? []) best.push(positionOf(row, rank))
  }
  return best.sort(comparePositions).slice(0, count)
}
