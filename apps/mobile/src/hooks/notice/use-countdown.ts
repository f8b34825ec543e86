import { countdown, type Animal } from '@adoption/shared'
import { useTranslation } from '@/i18n'
import { useToday } from '@/store/device/today'

/** Today's countdown with its wording, to be seen and to be heard. Null for a closed animal. */
export function useCountdown(animal: Animal) {
  const { t } = useTranslation()
  const notice = countdown(animal, useToday())
  if (!notice) return null

  const { urgency, daysLeft, endEstimated } = notice
  const step = urgency === 'ended' || urgency === 'lastDay' ? urgency : 'days'
  function word(medium: 'badge' | 'spoken') {
    const text = t(`notice.${medium}.${step}`, { count: daysLeft })
    return endEstimated ? t('notice.estimated', { text }) : text
  }
  return { ...notice, label: word('badge'), spoken: word('spoken') }
}
