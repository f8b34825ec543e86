import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import type { Language } from '../api/common'
import type { Day } from '../rules/day'

const patterns = {
  en: { short: 'd MMM', full: 'd MMM yyyy' },
  ko: { short: 'M월 d일', full: 'yyyy년 M월 d일' },
}

/** Given today's date, it leaves out the year where that is the current one. */
export function formatDay(day: Day, language: Language, today?: Day) {
  const { short, full } = patterns[language]
  return format(parseISO(day), today?.slice(0, 4) === day.slice(0, 4) ? short : full)
}
