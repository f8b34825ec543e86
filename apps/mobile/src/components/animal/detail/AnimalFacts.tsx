import type { Animal } from '@adoption/shared'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { usePlaceName } from '@/hooks/browse/use-regions'
import { useAnimalWords } from '@/hooks/animal/use-animal-words'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import { healthTermsInEnglish } from '@/i18n/health-terms'
import { Facts } from './Facts'

export function AnimalFacts({ animal }: { readonly animal: Animal }) {
  const { t, language } = useTranslation()
  const words = useAnimalWords(animal)
  const region = usePlaceName(animal.regionCode)
  const unknown = t('detail.unknown')
  const healthTerms = (terms: string[]) =>
    terms.map(term => (language === 'en' && healthTermsInEnglish.get(term)) || term).join(', ')

  return (
    <Facts
      title={t('detail.about')}
      icon={PawPrint}
      facts={{
        kind: words.kind,
        breed: words.breed,
        colour: words.colour || unknown,
        neutered: t(`detail.neutered.${animal.neutered}`),
        foundDate: formatDay(animal.foundDate, language),
        foundPlace: animal.foundPlace || unknown,
        region,
        vaccinations: healthTerms(animal.vaccinations),
        healthChecks: healthTerms(animal.healthChecks),
      }}
    />
  )
}
