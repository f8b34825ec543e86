import { placeName, type KindChoice, type NamedValue, type Stage } from '@adoption/shared'
import { useTranslation } from '@/i18n'
import { formatDay } from '@/i18n/dates'
import type { Choice } from '@/lib/browse/choices'
import { useToday } from '@/store/device/today'
import { useAtlas } from './use-regions'

/** Gives what a choice is called. One whose name has not arrived goes by its facet's. */
export function useChoiceLabel(names: NamedValue[] = []) {
  const { t, language } = useTranslation()
  const atlas = useAtlas()
  const today = useToday()

  return ({ field, value }: Choice): string => {
    switch (field) {
      case 'q':
        return value
      case 'kind':
        return t(`animal.kind.${value as KindChoice}`)
      case 'stage':
        return t(`browse.stage.${value as Stage}`)
      case 'withinKm':
        return t('browse.distance.within', { km: value })
      case 'foundFrom':
        return t('browse.foundFrom', { date: formatDay(value, language, today) })
      case 'region':
        return placeName(atlas.lineage(value), language) || t('facets.region.title')
      default: {
        const named = names.find(each => each.value === value)
        if (named) return language === 'ko' ? named.name : named.nameEn
        return t(`facets.${field}.values.${value}`, { defaultValue: t(`facets.${field}.title`) })
      }
    }
  }
}
