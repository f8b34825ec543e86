import { guess, type Clues } from './guess'
import { lookUp, splitsOf, type Piece } from './lexicon'

const LONGEST_PHRASE = 6

/** Cuts a search into its meanings, wherever its spaces fall: `golden retriever`, `검은고양이`. */
export function piecesOf(tokens: string[], clues: Omit<Clues, 'isLast'>): Piece[] {
  const [word, ...rest] = tokens
  if (word === undefined) return []
  for (let length = Math.min(tokens.length, LONGEST_PHRASE); length > 1; length--) {
    const typed = tokens.slice(0, length).join('')
    const entry = lookUp(clues.lexicon, typed)
    if (entry) return [{ ...entry, typed }, ...piecesOf(tokens.slice(length), clues)]
  }
  const pieces =
    splitsOf(clues.lexicon, word)[word.length] ??
    guess(word, { ...clues, isLast: rest.length === 0 })
  return [...pieces, ...piecesOf(rest, clues)]
}
