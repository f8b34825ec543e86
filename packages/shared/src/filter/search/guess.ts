import { removeLastCharacter } from 'es-hangul'
import { continuationsOf, isHangul, keysOf } from './hangul'
import { splitsOf, type Entry, type Lexicon, type Piece } from './lexicon'
import type { Term } from './reading'
import { nearestTo } from './slips'
import { either, literal, textTerm } from './terms'

export interface Clues {
  lexicon: Lexicon
  /** Whether the text of any listed animal has this word. */
  occurs: (word: string) => boolean
  /** The last word may be half typed. */
  isLast: boolean
}

function completionsOf(word: string, { lexicon, isLast }: Clues) {
  if (/^\d+$/.test(word) || (!isLast && word.length < (isHangul(word) ? 2 : 3))) return []
  const keys = keysOf(word)
  return [...lexicon.values()].filter(entry =>
    isLast ? entry.keys.startsWith(keys) : entry.terms[0]?.breed && entry.spelling.startsWith(word)
  )
}

/** Terms of which one holds for every animal that the word would find. */
const outlineOf = ({ terms, places }: Entry): Term[] => [
  ...terms.slice(0, 1),
  ...(places ? [{ region: places.map(({ code }) => code) }] : []),
]

function begunText(word: string): Term {
  const [head, last] = [literal(word.slice(0, -1)), word.slice(-1)]
  return isHangul(last) ? { text: continuationsOf(last).map(rest => head + rest) } : textTerm(word)
}

/** The likeliest reading of a word that the lexicon lacks. */
export function guess(typed: string, clues: Clues): Piece[] {
  const { lexicon, isLast } = clues
  const isText = clues.occurs(typed)
  const text = isLast && !isText ? begunText(typed) : textTerm(typed)
  const unknown = (...terms: Term[]) => [
    { typed, terms: [either([...terms, text])], isUnknown: true },
  ]

  const completions = completionsOf(typed, clues)
  const outlines = completions.flatMap(outlineOf)
  if (outlines.length > 0) return unknown(...outlines)
  if (completions.length > 0 && !isText) return [{ typed, terms: [] }]

  const meant = nearestTo(typed, lexicon.values())
  // A word in the notes is no slip, unless it is a breed's long name: shelters misspell those too.
  if (isText && !(meant?.terms[0]?.breed && typed.length > 2)) return unknown()

  // The first key of the next word joins the syllable before it: 새끽, on the way to 새끼고양이.
  const lessOneKey = isLast && isHangul(typed) ? removeLastCharacter(typed) : ''
  const finished = lessOneKey.length > 1 && splitsOf(lexicon, lessOneKey)[lessOneKey.length]
  if (finished) return finished

  if (meant && outlineOf(meant).length > 0) {
    const terms = isText ? meant.terms.map(term => either([term, text])) : meant.terms
    return [{ ...meant, terms, typed, meant: meant.name }]
  }

  const splits = splitsOf(lexicon, typed)
  const known = splits.length - 1
  return known > 1 ? [...(splits[known] ?? []), ...guess(typed.slice(known), clues)] : unknown()
}
