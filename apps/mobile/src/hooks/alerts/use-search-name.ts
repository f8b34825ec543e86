import type { AnimalFilter } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { activeFields } from '@/lib/browse/filter'
import { useFilterLabels } from '../browse/use-filter-labels'

/** A search in the words of its chips. */
export function useSearchName(filter: AnimalFilter) {
  const { t } = useTranslation()
  const labels = useFilterLabels(filter)
  const chosen = activeFields(filter).map(field => labels[field])
  return chosen.join(' · ') || t('alerts.searches.everything')
}
