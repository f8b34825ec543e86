import type { Piece } from './lexicon'
import type { Term } from './reading'
import { either, textTerm } from './terms'

const WORN_THINGS = ['목', '하네스', '가슴줄', '리드줄', '가죽', '옷']
/** Each "or" can double the terms. Leaving some out only widens the search. */
const MOST_TERMS = 8

const isKnown = (piece?: Piece): piece is Piece => piece !== undefined && !piece.isUnknown

/** The narrowest of what a piece asks for: "not a puppy" rules out the young, and not dogs. */
const gistOf = ({ terms, places = [] }: Piece): Term =>
  terms.at(-1) ?? { region: places.map(({ code }) => code) }

/** Applies the words that act on their neighbours: "no collar", "입질 없는", "or", "red collar". */
export function joinNeighbours(pieces: Piece[]) {
  const wanted: Piece[] = []
  const denied: Term[] = []
  for (const piece of pieces) {
    const [first, last] = [wanted.at(-2), wanted.at(-1)]
    if (piece.role === 'deniesLast') {
      if (isKnown(last)) denied.push(...wanted.splice(-1).map(gistOf))
      // After any other word it is the note's own wording, as in 기력 없음.
      else wanted.push({ typed: piece.typed, terms: [textTerm(piece.typed.charAt(0))] })
    } else if (last?.role === 'deniesNext') {
      wanted.pop()
      denied.push(gistOf(piece))
    } else if (piece.role === 'worn' && last?.dyes) {
      const text = last.dyes.flatMap(dye => WORN_THINGS.map(thing => dye + thing))
      wanted.splice(-1, 1, { typed: last.typed, terms: [{ text }] }, piece)
    } else if (last?.role === 'or' && first?.terms.length && piece.terms.length > 0) {
      const terms = first.terms.flatMap(one => piece.terms.map(other => either([one, other])))
      wanted.splice(-2, 2, { typed: piece.typed, terms: terms.slice(0, MOST_TERMS) })
    } else wanted.push(piece)
  }
  return { wanted, without: either([...denied, ...wanted.flatMap(piece => piece.without ?? [])]) }
}
