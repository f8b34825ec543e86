import type { Animal } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { Text } from '@/components/ui/Text'
import { useCountdown } from '@/hooks/notice/use-countdown'
import { useLanguage } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useToday } from '@/store/device/today'

/** One sentence on what the reader can do now. */
export function Advice({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const today = useToday()
  const notice = useCountdown(animal)

  function sentence() {
    if (!notice) return t('notice.advice.closed')
    const mark = (text: string) => (notice.endEstimated ? t('notice.estimated', { text }) : text)
    if (notice.daysWaiting > 0) {
      return t('notice.advice.waiting', {
        days: mark(t('notice.days', { count: notice.daysWaiting })),
      })
    }
    return t(animal.shelter.phone === null ? 'notice.advice.noPhone' : 'notice.advice.askAhead', {
      date: mark(formatDay(notice.adoptionOpensAfter, language, today)),
    })
  }

  return <Text variant="small">{sentence()}</Text>
}
