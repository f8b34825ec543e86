import type { AnimalFilter } from '@adoption/shared'
import SearchX from 'lucide-react-native/icons/search-x'
import { Button } from '@/components/ui/Button'
import { Message } from '@/components/ui/Message'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { useFilterChips } from '@/hooks/browse/use-filter-chips'
import { useWiderSearch } from '@/hooks/browse/use-wider-search'
import { useTranslation } from '@/i18n'
import { cleared, type FilterChange } from '@/lib/browse/choices'

interface Props {
  readonly filter: AnimalFilter
  readonly onChange: FilterChange
}

/** Offers the nearest wider search that finds something. */
export function NoResults({ filter, onChange }: Props) {
  const { t } = useTranslation()
  const chips = useFilterChips(filter)
  const labelOf = useChoiceLabel()
  const wider = useWiderSearch(filter)

  function describe({ how, field, filter: eased, count }: NonNullable<typeof wider>) {
    const places = eased.region.map(value => labelOf({ field: 'region', value }))
    const givenUp = chips.filter(chip => chip.field === field).map(chip => chip.label)
    return t(`browse.empty.${how}`, {
      count,
      km: eased.withinKm,
      place: places.join(', ') || t('browse.empty.korea'),
      label: givenUp.join(', '),
    })
  }

  return (
    <Message icon={SearchX} title={t('browse.empty.title')} text={t('browse.empty.text')}>
      {wider && <Button label={describe(wider)} onPress={() => onChange(wider.filter)} />}
      {chips.length > 0 && (
        <Button
          variant="quiet"
          label={t('browse.empty.reset')}
          onPress={() => onChange(cleared(filter))}
        />
      )}
    </Message>
  )
}
