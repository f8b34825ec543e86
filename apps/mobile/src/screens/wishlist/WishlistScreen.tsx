import type { Animal, AnimalFilter } from '@adoption/shared'
import { useNavigation, useScrollToTop } from '@react-navigation/native'
import Heart from 'lucide-react-native/icons/heart'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AnimalGrid, AnimalGridSkeleton, type AnimalGridRef } from '@/components/animal/AnimalGrid'
import { Button } from '@/components/ui/Button'
import { ErrorMessage } from '@/components/ui/ErrorMessage'
import { Message } from '@/components/ui/Message'
import { Screen } from '@/components/ui/Screen'
import { RemovalContext } from '@/components/wishlist/removal-context'
import { WishlistCard } from '@/components/wishlist/WishlistCard'
import { WishlistHeader } from '@/components/wishlist/WishlistHeader'
import { useWishlistTab } from '@/hooks/wishlist/use-wishlist-tab'
import { i18n } from '@/i18n'
import { showFailure } from '@/store/ui/toast'
import { wishlist } from '@/store/wishlist'
import { refreshWishlist } from '@/store/wishlist/animals'
import { removeWithUndo } from '@/store/wishlist/undo'

const renderCard = (animal: Animal) => <WishlistCard animal={animal} />
const removeCard = (animal: Animal) => removeWithUndo([animal], i18n.t('wishlist.removed'))

async function reload() {
  await refreshWishlist()
  const { failure } = wishlist.store.getState()
  if (failure) showFailure(failure)
}

export function WishlistScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [sort, setSort] = useState<AnimalFilter['sort']>('newest')
  const { animals, changedCount, waitingCount, complete, failure } = useWishlistTab(sort)
  const list = useRef<AnimalGridRef>(null)
  useScrollToTop(list)

  function footer() {
    if (!complete && failure) return <ErrorMessage error={failure} onRetry={refreshWishlist} />
    if (!complete) return <AnimalGridSkeleton rows={animals.length > 0 ? 1 : 2} />
    if (animals.length > 0) return null
    return (
      <Message icon={Heart} title={t('wishlist.empty.title')} text={t('wishlist.empty.text')}>
        <Button
          label={t('wishlist.empty.browse')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Animals' })}
        />
      </Message>
    )
  }

  return (
    <Screen tab wide title={t('common.tabs.Wishlist')}>
      <RemovalContext value={removeCard}>
        <AnimalGrid
          ref={list}
          data={animals}
          renderCard={renderCard}
          onPull={reload}
          ListHeaderComponent={
            <WishlistHeader
              animals={animals}
              changedCount={changedCount}
              waitingCount={waitingCount}
              sort={sort}
              onSort={setSort}
            />
          }
          ListFooterComponent={footer()}
        />
      </RemovalContext>
    </Screen>
  )
}
