import type { Day, Language } from '@adoption/shared'
import { format } from 'date-fns/format'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { enUS } from 'date-fns/locale/en-US'
import { ko } from 'date-fns/locale/ko'
import { parseISO } from 'date-fns/parseISO'

const styles = {
  en: { locale: enUS, short: 'd MMM', full: 'd MMM yyyy' },
  ko: { locale: ko, short: 'M월 d일', full: 'yyyy년 M월 d일' },
}

/** Given today's date, it leaves out the year where that is the current one. */
export function formatDay(day: Day, language: Language, today?: Day) {
  const { locale, short, full } = styles[language]
  return format(parseISO(day), today?.slice(0, 4) === day.slice(0, 4) ? short : full, { locale })
}

/** "5 minutes ago". A device whose clock is behind the server's never reads "in 2 seconds". */
export function formatAgo(instant: string, language: Language) {
  const now = Date.now()
  const then = Math.min(Date.parse(instant), now - 60_000)
  return formatDistanceStrict(then, now, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: styles[language].locale,
  })
}
