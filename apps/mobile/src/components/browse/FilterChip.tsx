import type { LucideIcon } from 'lucide-react-native'
import X from 'lucide-react-native/icons/x'
import { View } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { Text } from '@/components/ui/Text'
import { useTranslation } from '@/i18n'
import { makeStyles, radius, spacing, TOUCH_TARGET } from '@/theme'

interface Props {
  readonly label: string
  readonly icon?: LucideIcon
  readonly onOpen?: () => void
  readonly onRemove?: () => void
}

/** One condition of a search. */
export function FilterChip({ label, icon, onOpen, onRemove }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const style = [styles.part, !onRemove && styles.alone]
  const words = (
    <>
      {icon && <Icon icon={icon} size={16} color="brandText" />}
      <Text variant="smallStrong" color="brandText" style={styles.label}>
        {label}
      </Text>
    </>
  )
  return (
    <View style={styles.chip}>
      {onOpen ? (
        <Tappable onPress={onOpen} style={style}>
          {words}
        </Tappable>
      ) : (
        <View style={style}>{words}</View>
      )}
      {onRemove && (
        <Tappable
          aria-label={t('browse.removeChip', { label })}
          onPress={onRemove}
          style={styles.remove}
        >
          <Icon icon={X} size={16} color="brandText" />
        </Tappable>
      )}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    borderRadius: radius.chip,
    backgroundColor: colors.brandTint,
  },
  part: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingLeft: spacing.lg,
  },
  alone: { paddingRight: spacing.lg },
  label: { flexShrink: 1 },
  remove: {
    width: TOUCH_TARGET,
    marginLeft: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
}))
