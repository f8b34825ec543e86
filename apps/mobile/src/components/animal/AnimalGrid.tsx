import type { Animal } from '@adoption/shared'
import type { FlashListRef } from '@shopify/flash-list'
import { use, useCallback, useMemo, type ReactElement } from 'react'
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { PullList, type PullListProps } from '@/components/ui/PullList'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { useDrawDistance } from '@/hooks/ui/use-draw-distance'
import { spacing } from '@/theme'
import { AnimalCard } from './AnimalCard'
import { CompactCards, photoFrame } from './card/compact'
import { rowsOf, type Row } from './grid-rows'

const NARROWEST = { compact: 190, large: 320 }

export function useColumns() {
  const { width } = useWindowDimensions()
  return use(CompactCards)
    ? Math.max(2, Math.floor(width / NARROWEST.compact))
    : Math.max(1, Math.floor(width / NARROWEST.large))
}

export type AnimalGridRef = FlashListRef<Row>

export interface AnimalGridProps extends Omit<
  PullListProps<Row>,
  'data' | 'renderItem' | 'numColumns'
> {
  readonly data: readonly Animal[] | undefined
  readonly renderCard?: (animal: Animal) => ReactElement
  /** Takes a row of its own below the first screen of cards. */
  readonly interlude?: ReactElement
  /** Each takes a row of its own, above the animal with that key. */
  readonly headings?: ReadonlyMap<string, ReactElement>
  /** How many places of the first row stay empty. */
  readonly gaps?: number
}

const plainCard = (animal: Animal) => <AnimalCard animal={animal} />
const keyOf = (row: Row) => row.key
const typeOf = (row: Row) => (row.animals.length > 0 ? 'cards' : 'other')

// The web build takes any scroll for a drag, also the one to the top while a search is typed.
const dismissingKeyboard =
  Platform.OS === 'web'
    ? { onTouchMove: () => Keyboard.dismiss() }
    : ({ keyboardDismissMode: 'on-drag' } as const)

/**
 * Animal cards, in as many columns as the window has room for. FlashList is given whole rows, since
 * its own columns keep old heights when cards move, and then overlap.
 */
export function AnimalGrid({
  data,
  renderCard = plainCard,
  interlude,
  headings,
  gaps = 0,
  ...props
}: AnimalGridProps) {
  const columns = useColumns()
  const drawDistance = useDrawDistance()
  const hasInterlude = Boolean(interlude)
  // FlashList reports the end again for every new array, which would retry a failed page for ever.
  const rows = useMemo(
    () => data && rowsOf(data, { columns, gaps, hasInterlude, headings }),
    [data, columns, gaps, hasInterlude, headings]
  )
  const renderItem = useCallback(
    ({ item: { animals, heading } }: { item: Row }) =>
      animals.length === 0 ? (
        <View style={styles.cell}>{heading ?? interlude}</View>
      ) : (
        <View style={styles.row}>
          {animals.map((animal, column) => (
            <View key={column} style={[styles.cell, { width: `${100 / columns}%` }]}>
              {renderCard(animal)}
            </View>
          ))}
        </View>
      ),
    [columns, interlude, renderCard]
  )
  return (
    <PullList<Row>
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderItem}
      drawDistance={drawDistance}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      {...dismissingKeyboard}
      {...props}
    />
  )
}

export function AnimalGridSkeleton({ rows = 2 }: { readonly rows?: number }) {
  const columns = useColumns()
  const photo = photoFrame(use(CompactCards))
  return (
    <Skeleton style={styles.skeleton}>
      {Array.from({ length: rows * columns }, (_, index) => (
        <View key={index} style={[styles.skeletonCell, { width: `${100 / columns}%` }]}>
          <SkeletonBlock {...photo} />
          <SkeletonBlock height={24} width="50%" />
          <SkeletonBlock height={16} width="80%" />
          <SkeletonBlock height={16} width="65%" />
        </View>
      ))}
    </Skeleton>
  )
}

/** Half of the gap between two cards. */
const GUTTER = spacing.md / 2

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - GUTTER, paddingBottom: spacing.sm },
  // A header lines up with the cards when it has a padding of `spacing.sm`.
  header: { marginHorizontal: GUTTER - spacing.sm },
  row: { flexDirection: 'row' },
  cell: { padding: GUTTER },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { gap: spacing.sm, padding: GUTTER, paddingBottom: spacing.xl },
})
