import {
  isInCare,
  noticePeriod,
  placeName,
  type AlertReason,
  type Animal,
  type Day,
  type Language,
  type Region,
} from '@adoption/shared'
import { animalTitle, formatDay } from '@adoption/shared/i18n'
import { translator } from '@adoption/shared/i18n/server'
import type { Wording } from '../../db/schema/alerts'

interface Facts {
  reason: AlertReason
  animal: Animal
  /** The province, then the district if there is one. */
  place: Region[]
  today: Day
}

// Either death reads the same. The animal's page says which it was, for those who go on to look.
const outcomeOf = ({ status, otherOutcome }: Animal) =>
  status === 'euthanised' || status === 'deceased' ? 'died' : (otherOutcome ?? status)

function word({ reason, animal, place, today }: Facts, language: Language) {
  const t = translator(language)
  const title = animalTitle(animal, t, language, today)
  const about = (news: string, body: string) => ({
    title: t('alerts.about', { news, title }),
    body,
  })
  // A date, since "in 2 days" would be wrong by the time that it is read again.
  const date = (day: Day) => formatDay(day, language, today)

  switch (reason) {
    case 'arrived': {
      const found = { place: placeName(place, language) || animal.shelter.name }
      return {
        title,
        body: t(`alerts.arrived.${isInCare(animal) ? animal.kind : 'closed'}`, found),
      }
    }
    case 'statusChanged': {
      const key = `alerts.outcome.${outcomeOf(animal)}` as const
      return about(t(`${key}.news`), t(`${key}.body`))
    }
    default: {
      const { end, endEstimated } = noticePeriod(animal)
      const dates = {
        end: endEstimated ? t('alerts.estimated', { day: date(end) }) : date(end),
        formerEnd: date(animal.noticeChanges.at(-1)?.from ?? end),
      }
      return about(t(`alerts.${reason}.news`), t(`alerts.${reason}.body`, dates))
    }
  }
}

export const wordingOf = (facts: Facts): Wording => ({
  en: word(facts, 'en'),
  ko: word(facts, 'ko'),
})
