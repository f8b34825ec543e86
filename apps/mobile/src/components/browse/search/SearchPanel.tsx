import { useNamedSearches } from '@/store/browse/named-searches'
import { useRecentSearches } from '@/store/browse/recent-searches'
import { Dropdown } from './Dropdown'
import { NamedSearches } from './NamedSearches'
import type { PanelProps } from './props'
import { RecentSearches } from './RecentSearches'
import { Suggestions } from './Suggestions'

/** Suggestions while text is typed, and before that the searches to come back to. */
export function SearchPanel({ typing, ...props }: PanelProps & { readonly typing: boolean }) {
  const hasNamed = useNamedSearches(({ searches }) => searches.length > 0)
  const hasRecent = useRecentSearches(({ recent }) => recent.length > 0)
  if (typing) return <Suggestions {...props} />
  if (!hasNamed && !hasRecent) return null
  return (
    <Dropdown>
      {hasNamed && <NamedSearches onDone={props.onDone} />}
      {hasRecent && <RecentSearches {...props} />}
    </Dropdown>
  )
}
