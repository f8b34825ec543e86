import { keepOpen } from './completions'
import { guess, type Clues } from './guess'
import { lookUp, splitsOf, type Lexicon, type Piece } from './lexicon'
import { remembered } from './remembered'

const LONGEST_PHRASE = 6

function cut(tokens: string[], clues: Clues): Piece[] {
  const [word, ...rest] = tokens
  if (word === undefined) return []
  for (let length = Math.min(tokens.length, LONGEST_PHRASE); length > 1; length--) {
    const typed = tokens.slice(0, length).join('')
    const entry = lookUp(clues.lexicon, typed)
    if (entry) return [{ ...entry, typed }, ...cut(tokens.slice(length), clues)]
  }
  const known = splitsOf(clues.lexicon, word)[word.length]
  return [...(known ?? guess(word, { ...clues, isLast: rest.length === 0 })), ...cut(rest, clues)]
}

/** Cuts a search into its meanings, wherever its spaces fall: `golden retriever`, `검은고양이`. */
export function piecesOf(tokens: string[], lexicon: Lexicon, occurs: Clues['occurs']) {
  const clues = { lexicon, occurs: remembered(occurs), isLast: true }
  return keepOpen(cut(tokens, clues), lexicon)
}
