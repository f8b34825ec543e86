import type { Suggestion } from '@adoption/shared'
import Plus from 'lucide-react-native/icons/plus'
import { View } from 'react-native'
import { OptionRow } from '@/components/ui/OptionRow'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { useSuggestions } from '@/hooks/browse/use-suggestions'
import { useAtlas } from '@/hooks/browse/use-regions'
import { isNamed, keepName } from '@/hooks/browse/value-names'
import { useTranslation } from '@/i18n'
import { withChoice } from '@/lib/browse/choices'
import { rememberSearch } from '@/store/browse/recent-searches'
import { saveSearch } from '@/store/browse/saved-search'
import { Dropdown } from './Dropdown'
import type { PanelProps } from './props'

/** As many as fit above a keyboard. */
const SHOWN = 5

export function Suggestions({ filter, onDone }: PanelProps) {
  const { t } = useTranslation()
  const atlas = useAtlas()
  const suggestions = useSuggestions(filter).slice(0, SHOWN)
  const labelOf = useChoiceLabel(suggestions.filter(isNamed))
  if (suggestions.length === 0) return null

  function pick(suggestion: Suggestion) {
    const { facet: field, value } = suggestion
    const q = suggestion.rest || undefined
    if (isNamed(suggestion)) keepName(field, suggestion)
    rememberSearch({ field, value })
    saveSearch({ ...withChoice(filter, { field, value }, atlas), q })
    onDone(q)
  }

  return (
    <Dropdown>
      <View role="group" aria-label={t('browse.suggestions')}>
        {suggestions.map(suggestion => (
          <OptionRow
            key={`${suggestion.facet}=${suggestion.value}`}
            icon={Plus}
            label={labelOf({ field: suggestion.facet, value: suggestion.value })}
            detail={t(`facets.${suggestion.facet}.title`)}
            count={suggestion.count}
            onPress={() => pick(suggestion)}
          />
        ))}
      </View>
    </Dropdown>
  )
}
