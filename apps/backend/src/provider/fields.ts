import { daySchema, type Day } from '@adoption/shared'

const LONGEST_TEXT = 2000
const LONGEST_PASSAGE = 4000
/** Nearly every field is, and a sync reads over a million. */
const ALREADY_CLEAN = /^[!-~가-힣]+(?: [!-~가-힣]+)*$/

export const fieldsOf = (row: unknown) =>
  (typeof row === 'object' && row !== null ? row : {}) as Record<string, unknown>

/** One clean line. Anything but a string or a number reads as empty. */
export function textOf(value: unknown) {
  if (typeof value === 'number') return String(value)
  if (typeof value !== 'string') return ''
  if (value.length <= LONGEST_TEXT && ALREADY_CLEAN.test(value)) return value
  return value
    .slice(0, LONGEST_TEXT)
    .replace(/[\p{Cs}\u200b\u202a-\u202e\u2066-\u2069]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFC')
}

/** For a value whose form matters, so that full-width digits and signs read as plain ones. */
export const tokenOf = (value: unknown) => textOf(value).normalize('NFKC').replaceAll(' ', '')

/** Shelters fill a required note with a dot or a dash when they have nothing to say. */
export function noteOf(value: unknown) {
  const text = textOf(value)
  return /^[\s.,_-]*$/.test(text) ? '' : text
}

/** A long text with its line breaks, since steps are written one to a line. */
export function linesOf(value: unknown) {
  const lines = typeof value === 'string' ? value.slice(0, LONGEST_PASSAGE).split(/[\r\n]+/) : []
  return lines.map(noteOf).filter(Boolean).join('\n')
}

export function dayOf(value: unknown): Day | null {
  const parts = /^(20\d\d)[-./]?(\d\d)[-./]?(\d\d)$/.exec(tokenOf(value))
  if (!parts) return null
  const day = `${parts[1]}-${parts[2]}-${parts[3]}`
  return daySchema.safeParse(day).success ? day : null
}

const PHONE = /(?<![\d*-])(?:(02|050\d|0\d\d)[-.) ]*(\d{3,4})|(1[5-8]\d\d))[-. ]*(\d{4})(?![\d*])/

/** The first number that can be dialled. The provider masks some with asterisks. */
export function phoneOf(value: unknown) {
  const parts = PHONE.exec(textOf(value).normalize('NFKC'))
  const phone = parts?.slice(1).filter(Boolean).join('-')
  return phone && /[1-9]/.test(phone) ? phone : null
}
