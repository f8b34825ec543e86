import type { Animal } from '@adoption/shared'
import NotebookPen from 'lucide-react-native/icons/notebook-pen'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '@/i18n'
import { healthTermsInEnglish } from '@/i18n/health-terms'
import { Facts } from './Facts'

export function ShelterNotes({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const english = useLanguage() === 'en'
  const healthTerms = (terms: string[]) =>
    terms.map(term => (english && healthTermsInEnglish.get(term)) || term).join(', ')

  return (
    <Facts
      prose
      title={t('detail.notes')}
      icon={NotebookPen}
      facts={{
        specialMarks: animal.specialMarks,
        temperament: animal.temperament,
        healthNotes: animal.healthNotes,
        vaccinations: healthTerms(animal.vaccinations),
        healthChecks: healthTerms(animal.healthChecks),
      }}
    />
  )
}
