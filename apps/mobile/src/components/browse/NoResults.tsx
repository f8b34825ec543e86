import { regionName, type AnimalFilter } from '@adoption/shared'
import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { useTotals } from '@/hooks/browse/use-animals'
import { useRegions } from '@/hooks/browse/use-regions'
import { useFilterLabels } from '@/hooks/browse/use-filter-labels'
import { useLanguage } from '@/i18n'
import { NO_FILTER, widerSearches } from '@/lib/browse/filter'
import { findRegion } from '@/lib/browse/regions'

interface Props {
  readonly filter: AnimalFilter
  readonly onChange: (filter: AnimalFilter) => void
}

/** Offers the nearest wider search that finds something. */
export function NoResults({ filter, onChange }: Props) {
  const { t } = useTranslation()
  const language = useLanguage()
  const labels = useFilterLabels(filter)
  const regions = useRegions().data
  const searches = widerSearches(filter, regions)
  const totals = useTotals(searches.map(search => search.filter))
  // One still loading holds its place, so that the offer does not change under the finger.
  const index = totals.findIndex(total => total !== 0)
  const [nearest, count] = [searches[index], totals[index]]

  function describe({ field, filter: wider }: (typeof searches)[number]) {
    if (field === 'stage' && wider.stage === 'any') return t('browse.empty.closed', { count })
    if (field !== 'region') return t('browse.empty.without', { label: labels[field], count })
    const province = findRegion(regions, wider.region[0])
    const place = province ? regionName(province, language) : t('browse.empty.korea')
    return t('browse.empty.across', { place, count })
  }

  return (
    <Message icon={SearchX} title={t('browse.empty.title')} text={t('browse.empty.text')}>
      {nearest && count !== undefined && (
        <Button label={describe(nearest)} onPress={() => onChange(nearest.filter)} />
      )}
      {searches.length > 0 && (
        <Button
          variant="quiet"
          label={t('browse.empty.reset')}
          onPress={() => onChange(NO_FILTER)}
        />
      )}
    </Message>
  )
}
