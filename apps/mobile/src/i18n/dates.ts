import type { Language } from '@adoption/shared'
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { enUS } from 'date-fns/locale/en-US'
import { ko } from 'date-fns/locale/ko'

export { formatDay } from '@adoption/shared/i18n'

const locales = { en: enUS, ko }

/** "5 minutes ago". A device whose clock is behind the server's never reads "in 2 seconds". */
export function formatAgo(instant: string, language: Language) {
  const now = Date.now()
  const then = Math.min(Date.parse(instant), now - 60_000)
  return formatDistanceStrict(then, now, {
    addSuffix: true,
    roundingMethod: 'floor',
    locale: locales[language],
  })
}
