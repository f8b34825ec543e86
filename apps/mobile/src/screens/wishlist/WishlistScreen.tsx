import { Screen } from '@/components/ui/Screen'
import { TextButton } from '@/components/ui/TextButton'
import { SelectionBar } from '@/components/wishlist/selection/SelectionBar'
import { WishlistGrid } from '@/components/wishlist/WishlistGrid'
import { SelectionContext, useSelection } from '@/hooks/wishlist/use-selection'
import { useWishlistTab } from '@/hooks/wishlist/use-wishlist-tab'
import { useTranslation } from '@/i18n'
import { useMember } from '@/store/account/session'

/** The scroll position, the order and the selection do not pass from one member to the next. */
export function WishlistScreen() {
  return <Wishlist key={useMember()?.id} />
}

function Wishlist() {
  const { t } = useTranslation()
  const tab = useWishlistTab()
  const { selection, toggleMode } = useSelection()
  const selected = selection && tab.animals.filter(it => selection.noticeNos.includes(it.noticeNo))

  return (
    <Screen
      tab
      wide
      title={t('common.tabs.Wishlist')}
      actions={
        (selection !== null || tab.animals.length > 1) && (
          <TextButton
            label={t(`wishlist.selection.${selection ? 'done' : 'start'}`)}
            onPress={toggleMode}
          />
        )
      }
      footer={selected && <SelectionBar animals={selected} />}
    >
      <SelectionContext value={selection}>
        <WishlistGrid {...tab} />
      </SelectionContext>
    </Screen>
  )
}
