import type { Animal } from '@adoption/shared'
import { useCallback, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { PullList, type PullListProps } from '@/components/ui/PullList'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { CARD_PHOTO_HEIGHT, spacing } from '@/theme'
import { AnimalCard } from './AnimalCard'

const NARROWEST_CARD = 320

const useColumns = () => Math.max(1, Math.floor(useWindowDimensions().width / NARROWEST_CARD))

interface Props extends Omit<PullListProps<Animal>, 'renderItem' | 'numColumns'> {
  readonly renderCard?: (animal: Animal) => ReactElement
}

const plainCard = (animal: Animal) => <AnimalCard animal={animal} />
const keyOf = (animal: Animal) => animal.noticeNo

/** Animal cards, in as many columns as the window has room for. */
export function AnimalGrid({ renderCard = plainCard, ...props }: Props) {
  const renderItem = useCallback(
    ({ item }: { item: Animal }) => <View style={styles.cell}>{renderCard(item)}</View>,
    [renderCard]
  )
  return (
    <PullList
      keyExtractor={keyOf}
      renderItem={renderItem}
      numColumns={useColumns()}
      drawDistance={2 * CARD_PHOTO_HEIGHT}
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      {...props}
    />
  )
}

export function AnimalGridSkeleton({ rows = 2 }: { readonly rows?: number }) {
  const columns = useColumns()
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: rows * columns }, (_, index) => (
        <View key={index} style={[styles.skeletonCell, { width: `${100 / columns}%` }]}>
          <SkeletonBlock height={CARD_PHOTO_HEIGHT} />
          <SkeletonBlock height={24} width="50%" />
          <SkeletonBlock height={16} width="80%" />
          <SkeletonBlock height={16} width="65%" />
        </View>
      ))}
    </Skeleton>
  )
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.sm, paddingBottom: spacing.sm },
  cell: { flexGrow: 1, padding: spacing.sm },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { gap: spacing.sm, padding: spacing.sm, paddingBottom: spacing.xl },
})
