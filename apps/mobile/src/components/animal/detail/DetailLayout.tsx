import type { ReactNode } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import { usePullControl } from '@/components/ui/use-pull-control'
import { radius, spacing } from '@/theme'

const TWO_COLUMNS_FROM = 720

/** A narrow window shows the parts in this order. A wide one sets the first four in pairs. */
interface Props {
  readonly photos: ReactNode
  readonly lead: ReactNode
  readonly animal: ReactNode
  readonly adoption: ReactNode
  readonly children: ReactNode
  readonly onPull: () => Promise<unknown>
}

export function DetailLayout({ photos, lead, animal, adoption, children, onPull }: Props) {
  const { width } = useWindowDimensions()
  const pullControl = usePullControl(onPull)
  const styles = width >= TWO_COLUMNS_FROM ? twoColumns : oneColumn
  return (
    <ScrollView contentContainerStyle={styles.page} refreshControl={pullControl}>
      <View style={styles.pair}>
        <View style={styles.photos}>{photos}</View>
        <View style={styles.lead}>{lead}</View>
      </View>
      <View style={styles.pair}>
        <View style={styles.column}>{animal}</View>
        <View style={styles.column}>{adoption}</View>
      </View>
      {children}
    </ScrollView>
  )
}

const oneColumn = StyleSheet.create({
  page: { gap: spacing.lg, padding: spacing.lg, paddingTop: 0 },
  pair: { gap: spacing.lg },
  photos: { marginHorizontal: -spacing.lg, marginBottom: -spacing.xs },
  lead: { gap: spacing.md },
  column: { gap: spacing.lg },
})

const twoColumns = StyleSheet.create({
  page: { ...oneColumn.page, alignSelf: 'center', width: '100%', maxWidth: 1200 },
  pair: { ...oneColumn.pair, flexDirection: 'row', alignItems: 'flex-start' },
  photos: { flex: 1, overflow: 'hidden', borderRadius: radius.card },
  lead: { ...oneColumn.lead, flex: 1 },
  column: { ...oneColumn.column, flex: 1 },
})
