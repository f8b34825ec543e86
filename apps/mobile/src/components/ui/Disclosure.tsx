import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { cardSurface, makeStyles, radius, spacing } from '@/theme'
import { Icon } from './Icon'
import { Tappable } from './Tappable'
import { Text } from './Text'

interface Props {
  readonly label: string
  /** What is chosen inside. */
  readonly summary?: string
  readonly open: boolean
  readonly onToggle: () => void
  readonly children: ReactNode
}

/** A row that unfolds its content below it. */
export function Disclosure({ label, summary, open, onToggle, children }: Props) {
  const styles = useStyles()
  return (
    <View style={styles.disclosure}>
      <Tappable aria-expanded={open} shrink={0.01} onPress={onToggle} style={styles.row}>
        <View style={styles.words}>
          <Text variant="bodyStrong">{label}</Text>
          <Text variant="bodyStrong" color="brandText">
            {summary}
          </Text>
        </View>
        <Icon icon={open ? ChevronUp : ChevronDown} color="textSecondary" />
      </Tappable>
      {open && children}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  disclosure: { gap: spacing.md },
  row: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.control,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}))
