/** Splits a table of phrases at its commas. */
export const phrases = (text: string) => text.trim().split(/,\s+/)
