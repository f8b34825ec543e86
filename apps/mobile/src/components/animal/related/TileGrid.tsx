import type { Animal } from '@adoption/shared'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton'
import { TextButton } from '@/components/ui/TextButton'
import { useTranslation } from '@/i18n'
import { spacing, useLargeText } from '@/theme'
import { AnimalTile } from './AnimalTile'

const NARROWEST = { usual: 100, large: 200 }
const MAX_COLUMNS = 5
const ROWS_AT_FIRST = 2

interface Props {
  readonly animals: Animal[]
  readonly loading: boolean
  readonly factOf: (animal: Animal) => string
}

/** Two rows of related animals, and the rest on request. */
export function TileGrid({ animals, loading, factOf }: Props) {
  const { t } = useTranslation()
  const narrowest = NARROWEST[useLargeText() ? 'large' : 'usual']
  const [width, setWidth] = useState(3 * NARROWEST.usual)
  const [showsAll, setShowsAll] = useState(false)
  const columns = Math.min(MAX_COLUMNS, Math.floor(width / narrowest) || 1)
  const shown = showsAll ? animals : animals.slice(0, ROWS_AT_FIRST * columns)
  // Just short of a whole row, which rounding could else push onto the next.
  const share = { width: `${99.9 / columns}%` } as const

  if (loading) {
    return (
      <Skeleton>
        <SkeletonBlock height={1.5 * narrowest} />
      </Skeleton>
    )
  }
  return (
    <>
      <View
        style={styles.grid}
        // A browser gives a covered screen no width.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      >
        {shown.map(animal => (
          <View key={animal.noticeNo} style={[styles.cell, share]}>
            <AnimalTile animal={animal} fact={factOf(animal)} />
          </View>
        ))}
      </View>
      {shown.length < animals.length && (
        <TextButton
          label={t('detail.related.more', { count: animals.length - shown.length })}
          onPress={() => setShowsAll(true)}
          style={styles.more}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.xs,
  },
  cell: { paddingHorizontal: spacing.xs },
  more: { marginVertical: -spacing.sm },
})
