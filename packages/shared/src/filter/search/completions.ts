import { isHangul, keysOf } from './hangul'
import type { Lexicon, Piece, Sense } from './lexicon'
import type { Term } from './reading'
import { startingLike } from './slips'
import { either } from './terms'

/** The words that this one could be the start of. Before the last word, only a breed is cut short. */
export function completionsOf(word: string, lexicon: Lexicon, isLast: boolean) {
  if (/^\d+$/.test(word) || (!isLast && word.length < (isHangul(word) ? 2 : 3))) return []
  const keys = keysOf(word)
  return startingLike(word, lexicon).filter(entry =>
    isLast ? entry.keys.startsWith(keys) : entry.terms[0]?.breed && entry.spelling.startsWith(word)
  )
}

/** Terms of which one holds for every animal that the word would find. */
export const outlineOf = ({ terms, places }: Sense): Term[] => [
  ...terms.slice(0, 1),
  ...(places ? [{ region: places.map(({ code }) => code) }] : []),
]

/**
 * A last word may be whole and still on the way to another. 골드 is one key short of 골든, and in
 * `검은 고양` a cat is likelier than the city.
 */
export function keepOpen(pieces: Piece[], lexicon: Lexicon): Piece[] {
  const [others, last] = [pieces.slice(0, -1), pieces.at(-1)]
  if (!last || last.isUnknown) return pieces
  const { typed, terms, places } = last
  const isDoubtfulPlace = terms.length === 0 && others.some(other => !other.places)
  const outlines = completionsOf(typed, lexicon, true)
    .filter(
      entry => !entry.places && (places ? isDoubtfulPlace : !entry.spelling.startsWith(typed))
    )
    .flatMap(outlineOf)
  if (outlines.length === 0) return pieces
  const widened = (places ? outlineOf(last) : terms).map(term => either([term, ...outlines]))
  return [...others, { ...last, places: undefined, terms: widened }]
}
