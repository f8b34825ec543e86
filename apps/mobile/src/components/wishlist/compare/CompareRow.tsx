import type { Animal } from '@adoption/shared'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { makeStyles, spacing } from '@/theme'

interface Props {
  /** Goes above the cells, since a phone has no room for a column of labels. */
  readonly label?: string
  readonly action?: ReactNode
  readonly animals: Animal[]
  readonly children: (animal: Animal) => ReactNode
}

export function CompareRow({ label, action, animals, children }: Props) {
  const styles = useStyles()
  return (
    <View style={[styles.row, label !== undefined && styles.ruled]}>
      {label !== undefined && (
        <Text variant="captionStrong" color="brandText" level={2}>
          {label}
        </Text>
      )}
      <View style={styles.cells}>
        {animals.map(animal => (
          <View key={animal.noticeNo} style={styles.cell}>
            {children(animal)}
          </View>
        ))}
      </View>
      {action}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  row: { gap: 2, paddingBottom: spacing.sm, backgroundColor: colors.page },
  ruled: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  cells: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1, minWidth: 0 },
}))
