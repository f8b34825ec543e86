import History from 'lucide-react-native/icons/history'
import { OptionRow } from '@/components/ui/OptionRow'
import { TextButton } from '@/components/ui/TextButton'
import { useChoiceLabel } from '@/hooks/browse/use-choice-label'
import { useAtlas } from '@/hooks/browse/use-regions'
import { useValueNames } from '@/hooks/browse/value-names'
import { useTranslation } from '@/i18n'
import { withChoice } from '@/lib/browse/choices'
import {
  forgetRecentSearches,
  rememberSearch,
  useRecentSearches,
} from '@/store/browse/recent-searches'
import { saveSearch } from '@/store/browse/saved-search'
import { DropdownGroup } from './Dropdown'
import type { PanelProps } from './props'

export function RecentSearches({ filter, onDone }: PanelProps) {
  const { t } = useTranslation()
  const atlas = useAtlas()
  const { recent } = useRecentSearches()
  const labelOf = useChoiceLabel(useValueNames(recent))

  function repeat(choice: (typeof recent)[number]) {
    const next = withChoice(filter, choice, atlas)
    rememberSearch(choice)
    saveSearch(next)
    onDone(next.q)
  }

  return (
    <DropdownGroup
      title={t('browse.recent.title')}
      action={<TextButton label={t('browse.recent.clear')} onPress={forgetRecentSearches} />}
    >
      {recent.map(choice => (
        <OptionRow
          key={`${choice.field}=${choice.value}`}
          icon={History}
          label={labelOf(choice)}
          detail={choice.field === 'q' ? undefined : t(`facets.${choice.field}.title`)}
          onPress={() => repeat(choice)}
        />
      ))}
    </DropdownGroup>
  )
}
