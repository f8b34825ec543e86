import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { usePullControl } from '@/components/ui/use-pull-control'
import { radius, spacing } from '@/theme'

const TWO_COLUMNS_FROM = 720

interface Props {
  readonly photos: ReactNode
  readonly belowPhotos: ReactNode
  readonly onPull: () => Promise<unknown>
  /** The second column of a wide window. In a narrow one it follows the first. */
  readonly children: ReactNode
}

export function DetailLayout({ photos, belowPhotos, onPull, children }: Props) {
  const { width } = useWindowDimensions()
  const pullControl = usePullControl(onPull)
  const styles = width >= TWO_COLUMNS_FROM ? twoColumns : oneColumn
  return (
    <ScrollView contentContainerStyle={styles.page} refreshControl={pullControl}>
      <View style={styles.column}>
        <View style={styles.photos}>{photos}</View>
        {belowPhotos}
      </View>
      <View style={styles.column}>{children}</View>
    </ScrollView>
  )
}

const oneColumn = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  column: { gap: spacing.lg },
  photos: { marginHorizontal: -spacing.lg },
})

const twoColumns = StyleSheet.create({
  page: {
    ...oneColumn.page,
    flexDirection: 'row',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 1200,
  },
  column: { ...oneColumn.column, flex: 1 },
  photos: { overflow: 'hidden', borderRadius: radius.card },
})
