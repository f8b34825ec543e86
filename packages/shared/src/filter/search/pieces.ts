import { keepOpen } from './completions'
import { guess, type Clues } from './guess'
import { lookUp, splitsOf, type Lexicon, type Piece } from './lexicon'
import { either, textTerm } from './terms'
import { memoise } from '../../rules/memoise'

const LONGEST_PHRASE = 6

function knownWordsIn(word: string, { lexicon, occurs }: Clues) {
  const pieces = splitsOf(lexicon, word)[word.length]
  // Shelters are named after towns: 부산동물보호소 is not all of Busan.
  const isOnlyPlace = pieces?.[1] && pieces.every(({ terms }) => terms.length === 0)
  if (isOnlyPlace && !pieces.every(({ places }) => places) && occurs(word)) return undefined
  // And after animals: 하얀비둘기 is a white pigeon, and one of them.
  const mayBeName = pieces?.[1] && pieces.some(({ terms }) => terms[0]?.breed) && occurs(word)
  if (!mayBeName) return pieces
  return pieces.map(piece => ({
    ...piece,
    terms: piece.terms.map(term => either([term, textTerm(word)])),
  }))
}

function cut(tokens: string[], clues: Clues): Piece[] {
  const [word, ...rest] = tokens
  if (word === undefined) return []
  for (let length = Math.min(tokens.length, LONGEST_PHRASE); length > 1; length--) {
    const typed = tokens.slice(0, length).join('')
    const entry = lookUp(clues.lexicon, typed)
    if (entry) return [{ ...entry, typed }, ...cut(tokens.slice(length), clues)]
  }
  const known = knownWordsIn(word, clues)
  return [...(known ?? guess(word, { ...clues, isLast: rest.length === 0 })), ...cut(rest, clues)]
}

/** Cuts a search into its meanings, wherever its spaces fall: `golden retriever`, `검은고양이`. */
export function piecesOf(tokens: string[], lexicon: Lexicon, occurs: Clues['occurs']) {
  const clues = { lexicon, occurs: memoise(occurs), isLast: true }
  return keepOpen(cut(tokens, clues), lexicon)
}
