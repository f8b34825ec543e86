import { noticePeriod, type Animal } from '@adoption/shared'
import Globe from 'lucide-react-native/icons/globe'
import { Caveat } from '@/components/ui/Caveat'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { Text } from '@/components/ui/Text'
import { useCountdown } from '@/hooks/notice/use-countdown'
import { useShelterDay } from '@/hooks/shelter/use-shelter-day'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { noticeProgress } from '@/lib/notice/timeline'
import { useToday } from '@/store/device/today'

/** How far the notice has run. For a closed animal, whose timeline stops early, its dates. */
export function NoticeSummary({ animal }: { readonly animal: Animal }) {
  const { t, language } = useTranslation()
  const today = useToday()
  const shelterDay = useShelterDay()
  const notice = useCountdown(animal)

  if (!notice) {
    const { start, end, endEstimated } = noticePeriod(animal)
    const text = t('notice.wasSetFor', {
      start: formatDay(start, language, today),
      end: formatDay(end, language, today),
    })
    return (
      <Text variant="small" color="textSecondary">
        {endEstimated ? t('notice.estimated', { text }) : text}
      </Text>
    )
  }

  return (
    <>
      <Text variant="smallStrong" color={notice.urgency === 'ended' ? 'danger' : 'text'}>
        {notice.spoken}
      </Text>
      <ProgressBar aria-hidden share={noticeProgress(notice, today)} />
      {notice.sameDay && (
        <Text variant="small" color="textSecondary">
          {t('notice.sameDay')}
        </Text>
      )}
      {shelterDay !== today && (
        <Caveat
          icon={Globe}
          text={t('notice.shelterDay', { date: formatDay(shelterDay, language, today) })}
        />
      )}
    </>
  )
}
