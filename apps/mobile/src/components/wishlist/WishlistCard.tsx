import { isInCare, type Animal } from '@adoption/shared'
import History from 'lucide-react-native/icons/history'
import { memo, use } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AnimalCard } from '@/components/animals/AnimalCard'
import { Icon } from '@/components/ui/Icon'
import { Text } from '@/components/ui/Text'
import { useHasChanged } from '@/store/wishlist'
import { makeStyles, spacing } from '@/theme'
import { Unheart } from './HeartButton'
import { SwipeToRemove } from './SwipeToRemove'

function ChangeMark({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.mark}>
      <Icon icon={History} size={16} color="onHighlight" />
      <Text variant="smallStrong" color="onHighlight" style={styles.markText}>
        {t(isInCare(animal) ? 'wishlist.backInCare' : 'wishlist.changed')}
      </Text>
    </View>
  )
}

export const WishlistCard = memo(function WishlistCard({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const changed = useHasChanged(animal.noticeNo)
  const unheart = use(Unheart)
  const remove = () => unheart(animal)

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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.highlight,
  },
  markText: { flexShrink: 1 },
}))
