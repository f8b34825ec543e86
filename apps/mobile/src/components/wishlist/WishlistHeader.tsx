import { isInCare, type Animal } from '@adoption/shared'
import { StyleSheet, View } from 'react-native'
import { ChoiceGroup } from '@/components/ui/ChoiceGroup'
import { Text } from '@/components/ui/Text'
import { TextButton } from '@/components/ui/TextButton'
import { arrangements, type Arrangement } from '@/hooks/wishlist/use-arranged'
import { useTranslation } from '@/i18n'
import { removeWithUndo } from '@/store/wishlist/undo'
import { spacing, TOUCH_TARGET } from '@/theme'
import { WaitingSign } from './WaitingSign'

interface Props {
  readonly animals: Animal[]
  readonly changedCount: number
  readonly waitingCount: number
  readonly sort: Arrangement
  readonly onSort: (sort: Arrangement) => void
}

export function WishlistHeader({ animals, changedCount, waitingCount, sort, onSort }: Props) {
  const { t } = useTranslation()
  const closed = animals.filter(animal => !isInCare(animal))
  const sign = waitingCount > 0 && <WaitingSign count={waitingCount} />
  if (animals.length === 0) return <View style={styles.header}>{sign}</View>

  return (
    <View style={styles.header}>
      <ChoiceGroup
        hideLabel
        label={t('wishlist.sortBy')}
        choices={arrangements.map(value => ({ value, label: t(`wishlist.sort.${value}`) }))}
        value={sort}
        onChange={onSort}
      />
      <View style={styles.summary}>
        <View style={styles.counts}>
          <Text variant="small" color="textSecondary">
            {t('wishlist.count', { count: animals.length })}
            {changedCount > 0 && ` · ${t('wishlist.changedCount', { count: changedCount })}`}
          </Text>
          {sign}
        </View>
        {closed.length > 0 && (
          <TextButton
            label={t('wishlist.clearClosed', { count: closed.length })}
            onPress={() => removeWithUndo(closed, t('wishlist.cleared', { count: closed.length }))}
          />
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.sm },
  counts: { flexShrink: 1 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    minHeight: TOUCH_TARGET,
  },
})
