import { regionName, type AnimalFilter } from '@adoption/shared'
import { useTranslation } from '@/i18n'
import { choicesOf, type Choice } from '@/lib/browse/choices'
import { useChoiceLabel } from './use-choice-label'
import { useAtlas } from './use-regions'
import { useValueNames } from './value-names'

/** Each choice of a filter, with its words. */
export function useFilterChips(filter: AnimalFilter) {
  const { t, language } = useTranslation()
  const home = useAtlas().find(filter.near)
  const choices = choicesOf(filter)
  const labelOf = useChoiceLabel(useValueNames(choices))

  const chipLabel = (choice: Choice) =>
    choice.field === 'withinKm' && home
      ? t('browse.distance.withinOf', { km: choice.value, home: regionName(home, language) })
      : labelOf(choice)

  return choices.map(choice => ({
    ...choice,
    key: `${choice.field}=${choice.value}`,
    label: chipLabel(choice),
  }))
}

/** A filter in the words of its chips. Empty if it takes every animal in care. */
export function useFilterName(filter: AnimalFilter) {
  const { t } = useTranslation()
  return useFilterChips(filter)
    .map(({ field, label }) => (field === 'q' ? t('browse.quoted', { text: label }) : label))
    .join(' · ')
}
