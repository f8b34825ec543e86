import { isInCare, type Animal } from '@adoption/shared'
import History from 'lucide-react-native/icons/history'
import { memo, use } from 'react'
import { useTranslation } from 'react-i18next'
import { AnimalCard } from '@/components/animal/AnimalCard'
import { Note } from '@/components/ui/Note'
import { useHasChanged } from '@/store/wishlist'
import { makeStyles, spacing } from '@/theme'
import { RemovalContext } from './removal-context'
import { SwipeToRemove } from './SwipeToRemove'

function ChangeMark({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Note
      icon={History}
      text={t(isInCare(animal) ? 'wishlist.backInCare' : 'wishlist.changed')}
      variant="smallStrong"
      color="onHighlight"
      style={styles.mark}
    />
  )
}

export const WishlistCard = memo(function WishlistCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const changed = useHasChanged(animal.noticeNo)
  const removeAnimal = use(RemovalContext)
  const remove = () => removeAnimal(animal)

  return (
    <SwipeToRemove itemKey={animal.noticeNo} onRemove={remove}>
      <AnimalCard
        animal={animal}
        footer={changed && <ChangeMark animal={animal} />}
        accessibilityActions={[{ name: 'remove', label: t('wishlist.remove') }]}
        onAccessibilityAction={({ nativeEvent }) => {
          if (nativeEvent.actionName === 'remove') remove()
        }}
      />
    </SwipeToRemove>
  )
})

const useStyles = makeStyles(colors => ({
  mark: {
    marginTop: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.highlight,
  },
}))
