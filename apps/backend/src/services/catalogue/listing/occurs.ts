import { literalPattern, sharedTexts } from '@adoption/shared/filter'
import type { Listing } from '.'
import { numbersOf } from './rows'

/** Whether any animal's text has this word, which is then no slip of the finger. */
export function occursIn({ rows, texts, columnOf }: Listing, word: string) {
  const hasWord = (text: unknown) => String(text).includes(word)
  return (
    sharedTexts.some(trait => columnOf(trait).distinct.some(hasWord)) ||
    numbersOf(texts.sift(rows, literalPattern(word))).some(row => hasWord(texts.at(row)))
  )
}
