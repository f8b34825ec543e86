import { countGraphemes } from 'unicode-segmenter/grapheme'

/** Length as a reader counts it. Hermes has no `Intl.Segmenter`. */
export const countCharacters = countGraphemes

/** One spelling for text that differs only in case, width, Unicode form or spacing. */
export const foldText = (text: string) =>
  text.normalize('NFKC').toLowerCase().replace(/\s+/g, ' ').trim()
