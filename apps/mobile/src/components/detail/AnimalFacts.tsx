import type { Animal } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { usePlaceName } from '@/hooks/api/use-regions'
import { useAnimalWords } from '@/hooks/use-animal-words'
import { useLanguage } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { healthTermsInEnglish } from '@/i18n/health-terms'
import { useToday } from '@/store/today'
import { Facts } from './Facts'

export function AnimalFacts({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const words = useAnimalWords(animal)
  const region = usePlaceName(animal.regionCode)
  const unknown = t('detail.unknown')

  const today = useToday()

  function age() {
    if (animal.birthYear === null)
      return animal.ageText ? t('detail.asWritten', { text: animal.ageText }) : unknown
    // A birth year alone leaves two ages possible.
    const to = Number(today.slice(0, 4)) - animal.birthYear
    const years = to <= 1 ? t('animal.upToOneYear') : t('animal.years', { from: to - 1, to })
    return `${animal.under60Days ? t('animal.under60Days') : years}\n${words.born}`
  }
  const healthTerms = (terms: string[]) =>
    terms.map(term => (language === 'en' && healthTermsInEnglish.get(term)) || term).join(', ')

  return (
    <>
      <Facts
        title={t('detail.about')}
        facts={{
          kind: words.kind,
          breed: words.breed,
          colour: words.colour || unknown,
          sex: animal.sex === 'U' ? unknown : words.sex,
          neutered: t(`detail.neutered.${animal.neutered}`),
          age: age(),
          weight:
            words.weight ||
            (animal.weightText ? t('detail.asWritten', { text: animal.weightText }) : unknown),
          foundDate: formatDay(animal.foundDate, language),
          foundPlace: animal.foundPlace || unknown,
          region,
        }}
      />
      <Facts
        title={t('detail.notes')}
        facts={{
          specialMarks: animal.specialMarks,
          temperament: animal.temperament,
          healthNotes: animal.healthNotes,
          vaccinations: healthTerms(animal.vaccinations),
          healthChecks: healthTerms(animal.healthChecks),
        }}
      />
    </>
  )
}
