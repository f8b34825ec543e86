import Check from 'lucide-react-native/icons/check'
import { cardSurface, makeStyles, radius, spacing, TOUCH_TARGET, useLargeText } from '@/theme'
import { Icon } from './Icon'
import { Option, type OptionProps } from './Option'
import { Text } from './Text'

interface Props extends Omit<OptionProps, 'style' | 'children'> {
  /** Takes half a row, so that it stays in place when its count changes. */
  readonly tile?: boolean
}

export function Chip({ tile, ...props }: Props) {
  const styles = useStyles()
  const width = useLargeText() ? styles.whole : styles.half
  const { label, chosen, count } = props
  return (
    <Option {...props} style={[styles.chip, chosen && styles.chosen, tile && [styles.tile, width]]}>
      {chosen && <Icon icon={Check} size={16} color="brandText" />}
      <Text
        variant="smallStrong"
        color={chosen ? 'brandText' : count === 0 ? 'textSecondary' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
    </Option>
  )
}

const useStyles = makeStyles(colors => ({
  chip: {
    ...cardSurface(colors),
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.chip,
  },
  chosen: {
    paddingLeft: spacing.md,
    borderColor: colors.brandText,
    backgroundColor: colors.brandTint,
  },
  // Two lines fit its height, so a tick that wraps the label moves nothing either.
  tile: {
    paddingLeft: spacing.md,
    paddingRight: spacing.md,
    paddingVertical: 1,
    borderRadius: radius.control,
  },
  half: { width: '49%' },
  whole: { width: '100%' },
  label: { flexGrow: 1, flexShrink: 1 },
}))
