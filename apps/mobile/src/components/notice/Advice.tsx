import type { Animal } from '@adoption/shared'
import CalendarClock from 'lucide-react-native/icons/calendar-clock'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { StyleSheet } from 'react-native'
import { Note } from '@/components/ui/Note'
import { useCountdown } from '@/hooks/notice/use-countdown'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useToday } from '@/store/device/today'
import { radius, spacing, useColors } from '@/theme'

const CLOSED = { icon: Info, fill: 'muted', color: 'text' } as const
const MISSING = { icon: TriangleAlert, fill: 'highlight', color: 'onHighlight' } as const
const AHEAD = { icon: CalendarClock, fill: 'brandTint', color: 'text' } as const
const OPEN = { icon: HouseHeart, fill: 'successTint', color: 'success' } as const

/** One line on what the reader can do now. */
export function Advice({ animal }: { readonly animal: Animal }) {
  const { t, language } = useTranslation()
  const colors = useColors()
  const today = useToday()
  const notice = useCountdown(animal)

  function advise() {
    if (!notice) return { ...CLOSED, text: t('notice.advice.closed') }
    if (animal.missingSince) return { ...MISSING, text: t('notice.advice.missing') }

    const mark = (text: string) => (notice.endEstimated ? t('notice.estimated', { text }) : text)
    if (notice.adoption === 'askAhead') {
      const date = mark(formatDay(notice.adoptionOpensAfter, language, today))
      const key = animal.shelter.phone === null ? 'noPhone' : 'askAhead'
      return { ...AHEAD, text: t(`notice.advice.${key}`, { date }) }
    }
    if (notice.daysWaiting === 0) return { ...OPEN, text: t('notice.advice.justFound') }
    const days = mark(t('notice.days', { count: notice.daysWaiting }))
    return { ...OPEN, text: t(`notice.advice.${notice.adoption}`, { days }) }
  }

  const { fill, ...note } = advise()
  return <Note testID="advice" {...note} style={[styles.box, { backgroundColor: colors[fill] }]} />
}

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radius.control },
})
