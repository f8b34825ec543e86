import { removeLastCharacter } from 'es-hangul'
import { literalPattern } from '../texts'
import { completionsOf, outlineOf } from './completions'
import { continuationsOf, isHangul } from './hangul'
import { splitsOf, type Lexicon, type Piece } from './lexicon'
import type { Term } from './reading'
import { nearestTo } from './slips'
import { either, textTerm } from './terms'

export interface Clues {
  lexicon: Lexicon
  /** Whether the text of any listed animal has this word. */
  occurs: (word: string) => boolean
  /** The last word may be half typed. */
  isLast: boolean
}

function begunText(word: string): Term {
  const [head, last] = [literalPattern(word.slice(0, -1)), word.slice(-1)]
  return isHangul(last) ? { text: continuationsOf(last).map(rest => head + rest) } : textTerm(word)
}

function asText(typed: string, { isLast, occurs }: Clues, others: Term[] = []): Piece[] {
  const text = isLast && !occurs(typed) ? begunText(typed) : textTerm(typed)
  return [{ typed, terms: [either([...others, text])], isUnknown: true }]
}

function asBegun(typed: string, clues: Clues) {
  const completions = completionsOf(typed, clues.lexicon, clues.isLast)
  const outlines = completions.flatMap(outlineOf)
  if (outlines.length > 0) return asText(typed, clues, outlines)
  if (!clues.isLast || clues.occurs(typed)) return undefined
  if (completions.length > 0) return [{ typed, terms: [] }]
  // The first key of the next word joins the syllable before it: 새끽, on the way to 새끼고양이.
  const lessOneKey = isHangul(typed) ? removeLastCharacter(typed) : ''
  const isJoined = lessOneKey.length === typed.length && typed.length > 1
  return isJoined ? splitsOf(clues.lexicon, lessOneKey)[typed.length] : undefined
}

function asSlip(typed: string, { lexicon, occurs }: Clues): Piece[] | undefined {
  const meant = nearestTo(typed, lexicon)
  if (!meant || outlineOf(meant).length === 0) return undefined
  // A whole syllable more is the start of another word.
  if (isHangul(typed) && typed.startsWith(meant.spelling)) return undefined
  const piece = { ...meant, typed, meant: meant.name }
  if (!occurs(typed)) return [piece]
  // A word in the notes is no slip, unless it is a breed's long name: shelters misspell those too.
  const [term] = meant.terms
  const isBreed = term?.breed && !term.text && typed.length > 2
  return isBreed ? [{ ...piece, terms: [either([term, textTerm(typed)])] }] : undefined
}

/** Known words run together with one that is not: `검은고양ㅇ`, `흰색말티스`, `서울공원`. */
function asCompound(typed: string, clues: Clues) {
  const cuts = splitsOf(clues.lexicon, typed).flatMap((head = [], at) =>
    at > 1 ? { head, rest: typed.slice(at) } : []
  )
  for (const { head, rest } of cuts.slice(-3)) {
    const tail = asBegun(rest, clues) ?? asSlip(rest, clues)
    if (tail) return [...head, ...tail]
  }
  const cut = cuts.pop()
  return cut && [...cut.head, ...asText(cut.rest, clues)]
}

/** The likeliest reading of a word that the lexicon lacks. */
export const guess = (typed: string, clues: Clues): Piece[] =>
  asBegun(typed, clues) ??
  asSlip(typed, clues) ??
  (clues.occurs(typed) ? undefined : asCompound(typed, clues)) ??
  asText(typed, clues)
