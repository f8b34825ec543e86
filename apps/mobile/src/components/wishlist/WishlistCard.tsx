import type { Animal } from '@adoption/shared'
import { memo, use } from 'react'
import { AnimalCard } from '@/components/animal/AnimalCard'
import { CompactCards } from '@/components/animal/card/compact'
import { useTranslation } from '@/i18n'
import { useHome } from '@/store/browse/saved-search'
import { removeWithUndo } from '@/store/wishlist/undo'
import { makeStyles, spacing } from '@/theme'
import { ChangeMark } from './ChangeMark'
import { NoteButton } from './notes/NoteButton'
import { Selectable } from './selection/Selectable'
import { SwipeToRemove } from './SwipeToRemove'

export const WishlistCard = memo(function WishlistCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const home = useHome()
  const inset = use(CompactCards) ? styles.compact : styles.large
  const remove = () => removeWithUndo([animal])

  return (
    <Selectable animal={animal}>
      <SwipeToRemove itemKey={animal.noticeNo} onRemove={remove}>
        <AnimalCard
          animal={animal}
          near={home}
          footer={
            <>
              <ChangeMark animal={animal} style={inset} />
              <NoteButton noticeNo={animal.noticeNo} lines={2} style={[styles.note, inset]} />
            </>
          }
          accessibilityActions={[{ name: 'remove', label: t('wishlist.remove') }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === 'remove') remove()
          }}
        />
      </SwipeToRemove>
    </Selectable>
  )
})

const useStyles = makeStyles(colors => ({
  compact: { paddingHorizontal: 10 },
  large: { paddingHorizontal: spacing.lg },
  note: { borderTopWidth: 1, borderTopColor: colors.border },
}))
