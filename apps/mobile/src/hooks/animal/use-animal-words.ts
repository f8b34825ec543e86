import {
  ageGroupsOf,
  distanceTo,
  isInCare,
  monthsSince,
  type Animal,
  type Day,
  type Standing,
} from '@adoption/shared'
import { animalTitle, weightText } from '@adoption/shared/i18n'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useTranslation } from '@/i18n'
import { useToday } from '@/store/device/today'

const GROWN_MONTHS = 12
const COUNTED_MONTHS = 24

export const statusKey = ({ status, otherOutcome }: Standing) =>
  `animal.status.${otherOutcome ?? status}` as const

/** The note's age at intake, plus the time since. */
const monthsOn = (today: Day, { ageMonths, foundDate }: Animal) =>
  (ageMonths ?? Infinity) + monthsSince(foundDate, today)

/** No line breaks between a weight and its unit. */
const keepingUnit = (title: string) => title.replace(/ (?=k?g$)/, '\u00a0')

/** An animal's facts in the language shown. A fact that is not known is empty. */
export function useAnimalWords(animal: Animal) {
  const { t, language } = useTranslation()
  const today = useToday()
  const english = language === 'en'
  const kind = t(`animal.kind.${animal.kind}`)
  const months = monthsOn(today, animal)
  const isGrowing = months < GROWN_MONTHS || ageGroupsOf(animal, today).includes('baby')
  return {
    title: keepingUnit(animalTitle(animal, t, language, today)),
    kind,
    breed: (english && animal.breedEn) || animal.breed || kind,
    colour: (english && animal.colourEn) || animal.colour,
    sex: t(`animal.sex.${animal.sex}`),
    born: animal.birthYear === null ? '' : t('animal.born', { year: animal.birthYear }),
    months: months < COUNTED_MONTHS ? t('browse.card.months', { count: months }) : '',
    /** A puppy's weight says little about the dog that it will be. */
    growing: animal.kind === 'dog' && isGrowing && isInCare(animal) ? t('browse.card.growing') : '',
    weight: weightText(animal, t),
    status: t(statusKey(animal)),
  }
}

export type AnimalWords = ReturnType<typeof useAnimalWords>

/** Both ends are rough, so a long way is told in fives. */
const roughly = (km: number) => (km < 50 ? Math.max(1, Math.round(km)) : Math.round(km / 5) * 5)

/** How far the animal's shelter is from a region. Empty if that is not known. */
export function useDistanceText(animal: Animal, near: string | undefined) {
  const { t } = useTranslation()
  const km = distanceTo(animal, near, useAtlas())
  return km === undefined ? '' : t('browse.card.away', { km: roughly(km) })
}
