const NUMERALS = new Map([
  ['한두달', '1.5달'],
  ['한달', '1달'],
  ['두달', '2달'],
  ['세달', '3달'],
  ['석달', '3달'],
  ['네달', '4달'],
  ['넉달', '4달'],
  ['일주일', '1주'],
  ['하루', '1일'],
  ['이틀', '2일'],
  ['사흘', '3일'],
  ['열흘', '10일'],
  ['보름', '15일'],
])
const NUMERAL =
  /(?<![가-힣](?<!생후|약))(?:(?:한두|[한두세석네넉]) ?달|일주일|하루|이틀|사흘|열흘|보름)/g

const NUMBER = String.raw`\d{1,3}(?:\.\d)?`
const SPAN = new RegExp(
  String.raw`(?<![\d.])(?:(?<years>\d\d?) ?[년살세] ?)?(?:(?<from>${NUMBER})[-~])?` +
    String.raw`(?<to>${NUMBER}) ?(?<unit>개월|달|주일?|일)`,
  'g'
)

/** A span is also how long it strayed, was kept or has been pregnant, or is a date. */
const OTHER_BEFORE = /(?:임신|[한된온본은간진] ?지|최근|\d월|보호|입원|출산|배회) ?약? ?$/
const OTHER_AFTER =
  /^ ?반? ?(?:정도|가량|쯤|여|이상|넘게)? ?(?:째|간(?!식)|동안|전(?![후신체])|후(?!지)|뒤|부터|까지|에|마다|배회|떠돌|돌아|돌보|돌봄|보호|임보|임시|방치|치료|입원|데리|밥을? ?[주줌])/
const AGE_BEFORE = /(?:생후|태어난 ?지) ?약? ?$/
const AGE_AFTER = /^ ?(?:령|차|추정|정도|가량|미만|이내|전후|내외|된|됨|로 ?(?:추정|보))/

function monthsOf(note: string, match: RegExpExecArray) {
  const { years = 0, to, from = to, unit = '' } = match.groups ?? {}
  const [before, after] = [note.slice(0, match.index), note.slice(match.index + match[0].length)]
  if (!AGE_BEFORE.test(before)) {
    if (OTHER_BEFORE.test(before) || OTHER_AFTER.test(after)) return null
    if (unit === '일' && !AGE_AFTER.test(after)) return null
  }
  const perMonth = unit === '일' ? 30 : unit.startsWith('주') ? 4 : 1
  const middle = (Math.min(Number(from), Number(to)) + Number(to)) / 2
  const months = Number(years) * 12 + middle / perMonth
  return /^ ?미만/.test(after) ? Math.max(Math.ceil(months) - 1, 0) : Math.floor(months)
}

/** Whole months at intake, from the first age that the notes give in months, weeks or days. */
export function readAgeMonths(...notes: string[]) {
  const note = notes
    .join('|')
    .replace(/(?<!\d)\./g, ' ')
    .replace(NUMERAL, word => NUMERALS.get(word.replace(' ', '')) ?? word)
  for (const match of note.matchAll(SPAN)) {
    const months = monthsOf(note, match)
    if (months !== null) return months
  }
  return null
}
