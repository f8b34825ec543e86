import { ENDS_SOON_DAYS, type AnimalPage } from '@adoption/shared'
import Hourglass from 'lucide-react-native/icons/hourglass'
import HouseHeart from 'lucide-react-native/icons/house-heart'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import type { FilterChange } from '@/lib/browse/choices'
import { makeStyles, radius, spacing, useLargeText } from '@/theme'

const SHORTCUTS = [
  { stage: 'endsSoon', sort: 'endingSoon', icon: Hourglass },
  { stage: 'adoptable', sort: 'longestWaiting', icon: HouseHeart },
] as const

interface Props {
  readonly counts: AnimalPage['urgent']
  readonly onChoose: FilterChange
}

export const hasShortcuts = (counts: Props['counts']) =>
  SHORTCUTS.some(({ stage }) => counts[stage] > 0)

/** "12 notices end within 3 days" and "48 open for adoption", each leading to those animals. */
export function UrgentShortcuts({ counts, onChoose }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  return (
    <View style={[styles.shortcuts, !largeText && styles.sideBySide]}>
      {SHORTCUTS.filter(({ stage }) => counts[stage] > 0).map(({ stage, sort, icon }) => (
        <Tappable
          key={stage}
          onPress={() => onChoose({ stage, sort })}
          style={[styles.shortcut, !largeText && styles.half]}
        >
          <Icon icon={icon} color="brandText" />
          <Text variant="smallStrong" style={styles.label}>
            {t(`browse.shortcut.${stage}`, { count: counts[stage], days: ENDS_SOON_DAYS })}
          </Text>
        </Tappable>
      ))}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  shortcuts: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  shortcut: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.brandTint,
  },
  half: { flex: 1 },
  label: { flexShrink: 1 },
}))
