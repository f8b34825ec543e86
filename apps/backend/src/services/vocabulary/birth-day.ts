import { daySchema, type Day } from '@adoption/shared'

/** With no year, 5-3 is the third of a litter of five. */
const DATE = String.raw`(?<![\d.-])(?:(?:20)?(\d\d) ?[년./-] ?)?(\d\d?) ?(?:[월./]|(?<=-\d+)-) ?(\d\d?)(?!\d)[일.]?`
const BORN = [
  new RegExp(`${DATE} ?(?:경|쯤)?에? ?(?:출생|태어|생(?![가-힣])|생 ?추정)`),
  new RegExp(`(?:생년월일|생일|출생일?) ?:? ?${DATE}`),
]

/** The day of birth that the notes give, if any. One with no year is the last before the intake. */
export function readBirthDay(foundDate: Day, ...notes: string[]): Day | null {
  const match = BORN.map(pattern => pattern.exec(notes.join('|'))).find(Boolean)
  if (!match) return null
  const [, year, month = '', day = ''] = match
  const foundYear = Number(foundDate.slice(0, 4))
  const days = (year ? [`20${year}`] : [foundYear, foundYear - 1]).map(
    each => `${each}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
  )
  return days.find(born => daySchema.safeParse(born).success && born <= foundDate) ?? null
}
