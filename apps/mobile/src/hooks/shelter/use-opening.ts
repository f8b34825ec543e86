import { daysBetween, type Day, type Shelter } from '@adoption/shared'
import { openingAt, type Opening } from '@adoption/shared/shelter'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { useNow } from '@/store/device/today'
import { useShelterDay } from './use-shelter-day'

const WEEK_DAYS = 7
const KOREA_OFFSET_MINUTES = -9 * 60

/** Whether the shelter is open this minute, in words. Null where its hours are unknown. */
export function useOpening(shelter: Shelter) {
  const { t, language } = useTranslation()
  const shelterDay = useShelterDay()
  const now = new Date(useNow())
  const isAbroad = now.getTimezoneOffset() !== KOREA_OFFSET_MINUTES

  function nameOf(day: Day) {
    const ahead = daysBetween(shelterDay, day)
    if (ahead >= WEEK_DAYS) return formatDay(day, language, shelterDay)
    // Abroad, the shelter's tomorrow may not be the reader's.
    if (ahead <= 1 && !isAbroad) return t(`shelter.opening.${ahead ? 'tomorrow' : 'today'}`)
    return new Date(day).toLocaleDateString(language, { weekday: 'long', timeZone: 'UTC' })
  }

  function describe(opening: Opening) {
    const hours = opening.isOpen ? opening.hours : opening.next
    if (!hours) return t('shelter.opening.closed')
    // Small pounds give these hours too, so they are no promise of an answer at night.
    const isAllDay = hours.opens === '00:00' && hours.closes === '24:00'
    if (opening.isOpen && isAllDay) return t('shelter.opening.allDay')
    const words = `shelter.opening.${hours.forAdoption ? 'adoption' : 'general'}` as const
    return opening.isOpen
      ? t(`${words}.until`, { time: hours.closes })
      : t(`${words}.from`, { day: nameOf(hours.day), time: hours.opens })
  }

  const opening = openingAt(shelter, now)
  if (!opening) return null
  const text = describe(opening)
  return { isOpen: opening.isOpen, text: isAbroad ? t('shelter.opening.inKorea', { text }) : text }
}
