import type { Animal } from '@adoption/shared'
import { useScrollToTop } from '@react-navigation/native'
import { useMemo, useRef, useState } from 'react'
import { AnimalGrid, type AnimalGridRef } from '@/components/animal/AnimalGrid'
import { ChosenCardSize } from '@/components/browse/ChosenCardSize'
import { useArranged, type Arrangement } from '@/hooks/wishlist/use-arranged'
import type { useWishlistTab } from '@/hooks/wishlist/use-wishlist-tab'
import type { ShelterGroup } from '@/lib/wishlist/groups'
import { showFailure } from '@/store/ui/toast'
import { wishlist } from '@/store/wishlist'
import { refreshWishlist } from '@/store/wishlist/animals'
import { notebook } from '@/store/wishlist/notes'
import { GroupCallSheet } from './groups/GroupCallSheet'
import { GroupHeading } from './groups/GroupHeading'
import { RemovalGuard } from './RemovalGuard'
import { WishlistCard } from './WishlistCard'
import { WishlistFooter } from './WishlistFooter'
import { WishlistHeader } from './WishlistHeader'

const renderCard = (animal: Animal) => <WishlistCard animal={animal} />

async function reload() {
  await Promise.all([refreshWishlist(), notebook.refresh()])
  const failure = wishlist.store.getState().failure ?? notebook.store.getState().failure
  if (failure) showFailure(failure)
}

export function WishlistGrid(tab: ReturnType<typeof useWishlistTab>) {
  const [sort, setSort] = useState<Arrangement>('newest')
  const { animals, groups } = useArranged(tab.animals, sort)
  // Not a heading's own state, since the list recycles its rows.
  const [callingKey, setCallingKey] = useState<string>()
  const calling = groups?.find(group => group.key === callingKey)
  if (callingKey && !calling) setCallingKey(undefined)
  const list = useRef<AnimalGridRef>(null)
  useScrollToTop(list)

  const headings = useMemo(() => {
    const headingOf = (group: ShelterGroup) => (
      <GroupHeading group={group} onPrompt={() => setCallingKey(group.key)} />
    )
    return groups && new Map(groups.map(group => [group.animals[0].noticeNo, headingOf(group)]))
  }, [groups])

  return (
    <ChosenCardSize>
      <RemovalGuard>
        <AnimalGrid
          ref={list}
          data={animals}
          headings={headings}
          renderCard={renderCard}
          onPull={reload}
          ListHeaderComponent={<WishlistHeader {...tab} sort={sort} onSort={setSort} />}
          ListFooterComponent={<WishlistFooter {...tab} />}
        />
      </RemovalGuard>
      {calling && <GroupCallSheet group={calling} onClose={() => setCallingKey(undefined)} />}
    </ChosenCardSize>
  )
}
