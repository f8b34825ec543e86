import type { Animal } from '@adoption/shared'
import type { FlashListRef } from '@shopify/flash-list'
import { use, useCallback, useMemo, type ReactElement } from 'react'
import { Keyboard, Platform, StyleSheet, useWindowDimensions, View } from 'react-native'
import { PullList, type PullListProps } from '@/components/ui/PullList'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { CARD_PHOTO_HEIGHT, spacing } from '@/theme'
import { AnimalCard } from './AnimalCard'
import { CompactCards, photoFrame } from './card/compact'

const NARROWEST = { compact: 190, large: 320 }
const ROWS_BEFORE_INTERLUDE = 2

function useColumns() {
  const { width } = useWindowDimensions()
  return use(CompactCards)
    ? Math.max(2, Math.floor(width / NARROWEST.compact))
    : Math.max(1, Math.floor(width / NARROWEST.large))
}

type Cell = Animal | { interlude: true; above?: string; heading?: ReactElement }

export type AnimalGridRef = FlashListRef<Cell>

export interface AnimalGridProps extends Omit<
  PullListProps<Cell>,
  'data' | 'renderItem' | 'numColumns'
> {
  readonly data: readonly Animal[] | undefined
  readonly renderCard?: (animal: Animal) => ReactElement
  /** Takes a row of its own below the first screen of cards. */
  readonly interlude?: ReactElement
  /** Each takes a row of its own, above the animal with that key. */
  readonly headings?: ReadonlyMap<string, ReactElement>
}

const plainCard = (animal: Animal) => <AnimalCard animal={animal} />
const keyOf = (cell: Cell) => ('interlude' in cell ? `interlude${cell.above ?? ''}` : cell.noticeNo)
const typeOf = (cell: Cell) => ('interlude' in cell ? 'interlude' : 'card')

const underHeading = (animal: Animal, heading?: ReactElement): Cell[] =>
  heading ? [{ interlude: true, above: animal.noticeNo, heading }, animal] : [animal]

function spanOf(layout: { span?: number }, cell: Cell, _index: number, columns: number) {
  layout.span = 'interlude' in cell ? columns : 1
}

// The web build takes any scroll for a drag, also the one to the top while a search is typed.
const dismissingKeyboard =
  Platform.OS === 'web'
    ? { onTouchMove: () => Keyboard.dismiss() }
    : ({ keyboardDismissMode: 'on-drag' } as const)

/** Animal cards, in as many columns as the window has room for. */
export function AnimalGrid({
  data,
  renderCard = plainCard,
  interlude,
  headings,
  ...props
}: AnimalGridProps) {
  const columns = useColumns()
  const hasInterlude = Boolean(interlude)
  // FlashList reports the end again for every new array, which would retry a failed page for ever.
  const cells = useMemo(() => {
    if (headings) return data?.flatMap(it => underHeading(it, headings.get(it.noticeNo)))
    if (!data?.length || !hasInterlude) return data
    const at = ROWS_BEFORE_INTERLUDE * columns
    return [...data.slice(0, at), { interlude: true } as const, ...data.slice(at)]
  }, [data, hasInterlude, headings, columns])
  const renderItem = useCallback(
    ({ item }: { item: Cell }) => (
      <View style={styles.cell}>
        {'interlude' in item ? (item.heading ?? interlude) : renderCard(item)}
      </View>
    ),
    [interlude, renderCard]
  )
  return (
    <PullList<Cell>
      data={cells}
      keyExtractor={keyOf}
      getItemType={typeOf}
      overrideItemLayout={spanOf}
      renderItem={renderItem}
      numColumns={columns}
      drawDistance={2 * CARD_PHOTO_HEIGHT}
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
  cell: { flexGrow: 1, padding: GUTTER },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { gap: spacing.sm, padding: GUTTER, paddingBottom: spacing.xl },
})
