import { toQueryString, type AnimalFilter } from '@adoption/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { useEffect, useState } from 'react'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n'
import { choicesOf } from '@/lib/browse/choices'
import { useListings } from '@/store/animal/list/listings'
import { markSeen, useNamedSearch } from '@/store/browse/named-searches'
import { NameDialog } from '../sheet'

/** The bookmark that names a search. It appears once there is something to keep. */
export function KeepSearch({ filter }: { readonly filter: AnimalFilter }) {
  const { t } = useTranslation()
  const kept = useNamedSearch(filter)
  const [naming, setNaming] = useState(false)
  const shownAsOf = useListings(listings => listings.get(toQueryString(filter))?.syncedAt)

  useEffect(() => {
    if (kept && shownAsOf && kept.seenUntil !== shownAsOf) markSeen(kept, shownAsOf)
  }, [kept, shownAsOf])

  if (choicesOf(filter).length === 0) return null

  return (
    <>
      <IconButton
        icon={Bookmark}
        filled={kept !== undefined}
        color={kept && 'brandText'}
        label={kept ? t('browse.named.kept', { name: kept.name }) : t('browse.named.keep')}
        onPress={() => setNaming(true)}
      />
      {naming && <NameDialog filter={filter} onClose={() => setNaming(false)} />}
    </>
  )
}
