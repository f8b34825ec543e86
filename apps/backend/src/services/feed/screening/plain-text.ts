const SPELT_OUT = /(?<![\p{L}\d'])\p{L}(?:[ ._*-]\p{L}(?![\p{L}\d']))+/gu

/** Lower case and composed, without invisible characters. Lines are kept. */
export const plainText = (text: string) =>
  text
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .normalize('NFKC')
    .toLowerCase()
    .replaceAll('’', "'")
    .replace(/[^\S\n]+/g, ' ')

/** Closes up a word that is s p e l t out. */
export const closeUp = (text: string) =>
  text.replace(SPELT_OUT, letters => letters.replace(/\P{L}/gu, ''))

/** Matches plain text, in which lone Hangul letters have another form than a keyboard gives them. */
export const anyOf = (...patterns: RegExp[]) =>
  new RegExp(patterns.map(({ source }) => source.normalize('NFKC')).join('|'), 'u')

/** Blanks the phrases, in a way that makes no neighbours of the words around them. */
export const without = (phrases: RegExp, text: string) =>
  text.replace(new RegExp(phrases, 'gu'), ' ø ')
