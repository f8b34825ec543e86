import type { AnimalFilter } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import { useFilterName } from '../browse/use-filter-chips'

/** A search in the words of its chips. */
export function useSearchName(filter: AnimalFilter) {
  const { t } = useTranslation()
  return useFilterName(filter) || t('alerts.searches.everything')
}
