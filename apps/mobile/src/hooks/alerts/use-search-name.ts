import type { AnimalFilter } from '@adoption/shared'
import { useTranslation } from '@/i18n'
import { useFilterName } from '../browse/use-filter-chips'
import { usePlaceName } from '../browse/use-regions'

const REGIONS_NAMED = 3

/** A search in the words of its chips. A district with all its neighbours would fill a screen. */
export function useSearchName(filter: AnimalFilter) {
  const { t } = useTranslation()
  const { region, near } = filter
  const hasMany = region.length > REGIONS_NAMED
  const place = usePlaceName(region.find(code => code === near) ?? region[0])
  const places = hasMany && t('alerts.searches.regions', { place, others: region.length - 1 })
  const rest = useFilterName(hasMany ? { ...filter, region: [] } : filter)
  return [places, rest].filter(Boolean).join(' · ') || t('alerts.searches.everything')
}
