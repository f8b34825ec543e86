import type { Animal, Standing } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '@/i18n'

export const statusKey = ({ status, otherOutcome }: Standing) =>
  `animal.status.${otherOutcome ?? status}` as const

/** An animal's facts in the language shown. A fact that is not known is empty. */
export function useAnimalWords(animal: Animal) {
  const { t } = useTranslation()
  const english = useLanguage() === 'en'
  const kind = t(`animal.kind.${animal.kind}`)
  return {
    kind,
    breed: (english && animal.breedEn) || animal.breed || kind,
    colour: (english && animal.colourEn) || animal.colour,
    sex: t(`animal.sex.${animal.sex}`),
    born: animal.birthYear === null ? '' : t('animal.born', { year: animal.birthYear }),
    weight: animal.weightKg === null ? '' : t('animal.weight', { kg: animal.weightKg }),
    status: t(statusKey(animal)),
  }
}
