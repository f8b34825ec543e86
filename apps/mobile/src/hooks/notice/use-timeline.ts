import type { Animal, Day } from '@adoption/shared'
import { statusKey } from '@/hooks/animal/use-animal-words'
import { useShelterDay } from '@/hooks/shelter/use-shelter-day'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { timeline, type Milestone } from '@/lib/notice/timeline'
import { useToday } from '@/store/device/today'

/** An animal's timeline, in words. */
export function useTimeline(animal: Animal) {
  const { t, language } = useTranslation()
  const shelterDay = useShelterDay()
  const isAbroad = useToday() !== shelterDay
  const short = (day: Day) => formatDay(day, language, shelterDay)

  function nameOf(step: Milestone) {
    if (step.type === 'status') return t(statusKey(step.standing))
    return t(`notice.timeline.${step.type === 'today' && isAbroad ? 'todayThere' : step.type}`)
  }

  function dateOf(step: Milestone) {
    const text = formatDay(step.day, language)
    if ('atLatest' in step) return t('notice.timeline.atLatest', { date: text })
    return 'estimated' in step && step.estimated ? t('notice.estimated', { text }) : text
  }

  function noteOn(step: Milestone) {
    if ('from' in step) {
      return t('notice.timeline.moved', { from: short(step.from), to: short(step.to) })
    }
    if ('impossible' in step && step.impossible) {
      return t('notice.timeline.impossibleDate', { date: formatDay(step.impossible, language) })
    }
    if (step.type === 'end' && step.day < animal.foundDate) return t('notice.timeline.beforeFound')
    return step.type === 'adoption' ? t('notice.timeline.shortNotice') : null
  }

  return timeline(animal, shelterDay).map(step => ({
    name: nameOf(step),
    date: dateOf(step),
    note: noteOn(step),
    isToday: step.type === 'today',
    isPassed: step.day <= shelterDay,
  }))
}
