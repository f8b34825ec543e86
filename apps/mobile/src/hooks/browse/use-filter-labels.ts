import type { AnimalFilter } from '@adoption/shared'
import { useTranslation } from 'react-i18next'
import type { NarrowingField } from '@/lib/browse/filter'
import { usePlaceName } from './use-regions'

/** What each field of a filter is called on its chip. */
export function useFilterLabels(filter: AnimalFilter): Record<NarrowingField, string> {
  const { t } = useTranslation()
  const { kind, q, stage } = filter
  const [[region], [sex], [age]] = [filter.region, filter.sex, filter.age]
  const [[size], [neutered]] = [filter.size, filter.neutered]
  const place = usePlaceName(region ?? null)
  return {
    region: region ? place || t('detail.fact.region') : t('browse.allRegions'),
    kind: t(`animal.kind.${kind}`),
    stage: t(`browse.stage.${stage}`),
    q: q ?? '',
    sex: sex ? t(`animal.sex.${sex}`) : '',
    age: age ? t(`browse.age.${age}`) : '',
    size: size ? t(`browse.size.${size}`) : '',
    neutered: neutered ? t(`browse.neutered.${neutered}`) : '',
  }
}
