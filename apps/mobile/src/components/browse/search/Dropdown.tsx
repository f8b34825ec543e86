import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Text } from '@/components/ui/Text'
import { cardSurface, makeStyles, radius, spacing } from '@/theme'

export function Dropdown({ children }: { readonly children: ReactNode }) {
  const styles = useStyles()
  return (
    <View style={styles.dropdown}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.rows}>
        {children}
      </ScrollView>
    </View>
  )
}

interface GroupProps {
  readonly title: string
  /** Goes at the end of the title's row. */
  readonly action?: ReactNode
  readonly children: ReactNode
}

export function DropdownGroup({ title, action, children }: GroupProps) {
  const styles = useStyles()
  return (
    <View role="group" aria-label={title}>
      <View style={styles.heading}>
        <Text variant="smallStrong" color="textSecondary">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  dropdown: {
    ...cardSurface(colors),
    flexShrink: 1,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radius.control,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.2)',
  },
  rows: { padding: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    minHeight: spacing.xxl,
    paddingHorizontal: spacing.sm,
  },
}))
