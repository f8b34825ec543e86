import {
  isInCare,
  noticePeriod,
  placeName,
  type Animal,
  type Language,
  type Region,
} from '@adoption/shared'
import { formatDay } from '@adoption/shared/i18n'
import { translator } from '@adoption/shared/i18n/server'

function noticeOf(animal: Animal, language: Language) {
  const t = translator(language)
  const { start, end, sameDay, startEstimated, endEstimated } = noticePeriod(animal)
  const text = t(sameDay ? 'sharing.sameDayNotice' : 'sharing.notice', {
    start: formatDay(start, language),
    end: formatDay(end, language),
  })
  return startEstimated || endEstimated ? t('sharing.estimated', { text }) : text
}

/**
 * The line under an animal's title. Messengers keep it for days, so it counts nothing from today.
 * They also cut it short, so the news that the animal has gone comes first.
 */
export function summaryOf(animal: Animal, place: Region[], language: Language) {
  const t = translator(language)
  const where = placeName(place, language)
  const found = t('animal.found', { date: formatDay(animal.foundDate, language) })
  const facts = isInCare(animal)
    ? [animal.missingSince && t('sharing.missing'), where, noticeOf(animal, language)]
    : [t(`animal.status.${animal.otherOutcome ?? animal.status}`), where, found]
  return [...facts, animal.shelter.name].filter(Boolean).join(' · ')
}
