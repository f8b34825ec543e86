import { literalPattern, sharedTexts } from '@adoption/shared/filter'
import type { Listing } from '.'

/** Whether any animal's text has this word, which is then no slip of the finger. */
export function occursIn({ rows, texts, columnOf }: Listing, word: string) {
  for (const row of texts.sift(rows, literalPattern(word))) {
    if (texts.at(row).includes(word)) return true
  }
  return sharedTexts.some(it => columnOf(it).distinct.some(text => String(text).includes(word)))
}
