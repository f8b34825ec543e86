import type { Shelter } from '@adoption/shared'
import { useTranslation } from '@/i18n'

type Hours = Shelter['weekdayHours']

const span = (hours: Hours) => hours && `${hours.opens}–${hours.closes}`

/** Where a shelter is and when, in the language shown. What is not known is empty. */
export function useShelterFacts(shelter: Shelter) {
  const { t } = useTranslation()

  function hours(open: Hours, forAdoption: Hours) {
    const differ = forAdoption && span(forAdoption) !== span(open)
    const adoption = differ && t('shelter.adoptionHours', { hours: span(forAdoption) })
    return [span(open), adoption].filter(Boolean).join('\n')
  }

  return {
    address: shelter.address,
    phone: shelter.phone,
    weekdays: hours(shelter.weekdayHours, shelter.weekdayAdoptionHours),
    weekends: hours(shelter.weekendHours, shelter.weekendAdoptionHours),
    closedOn: shelter.closedOn.map(day => t(`shelter.closedDay.${day}`)).join(', '),
  }
}
