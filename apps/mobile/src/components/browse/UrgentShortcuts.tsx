import { ENDS_SOON_DAYS, type AnimalFilter, type AnimalPage } from '@adoption/shared'
import Hourglass from 'lucide-react-native/icons/hourglass'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { SkeletonBlock } from '@/components/ui/Skeleton'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { cardSurface, makeStyles, radius, spacing, TOUCH_TARGET, useLargeText } from '@/theme'

const SHORTCUTS = [
  { stage: 'endsSoon', icon: Hourglass },
  { stage: 'noticeEnded', icon: TriangleAlert },
] as const

interface Props {
  /** Without them it holds their place, so that the list does not jump when they arrive. */
  readonly counts?: AnimalPage['urgent']
  readonly onChoose: (change: Partial<AnimalFilter>) => void
}

/** "12 notices end within 3 days" and "48 past their notice", each leading to those animals. */
export function UrgentShortcuts({ counts, onChoose }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const largeText = useLargeText()
  if (!counts)
    return (
      <View style={styles.shortcuts}>
        <SkeletonBlock height={TOUCH_TARGET} />
      </View>
    )
  const shortcuts = SHORTCUTS.filter(({ stage }) => counts[stage] > 0)
  if (shortcuts.length === 0) return null
  return (
    <View style={[styles.shortcuts, !largeText && styles.sideBySide]}>
      {shortcuts.map(({ stage, icon }) => (
        <Tappable
          key={stage}
          onPress={() => onChoose({ stage, sort: 'endingSoon' })}
          style={[styles.shortcut, !largeText && styles.half]}
        >
          <Icon icon={icon} size={16} color="brandText" />
          <Text variant="captionStrong" style={styles.label}>
            {t(`notice.urgent.${stage}`, { count: counts[stage], days: ENDS_SOON_DAYS })}
          </Text>
        </Tappable>
      ))}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  shortcuts: { gap: spacing.sm, maxWidth: 480, marginTop: spacing.sm },
  sideBySide: { flexDirection: 'row' },
  shortcut: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
  half: { flex: 1 },
  label: { flexShrink: 1 },
}))
