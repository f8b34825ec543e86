import type { LucideIcon } from 'lucide-react-native'
import { makeStyles, radius, TOUCH_TARGET, type ColorName } from '@/theme'
import { Icon } from './Icon'
import { Tappable, type TappableProps } from './Tappable'

interface Props extends TappableProps {
  readonly icon: LucideIcon
  readonly label: string
  readonly color?: ColorName
  readonly filled?: boolean
  /** The colour of a disc behind the icon. */
  readonly disc?: 'card' | 'brand' | 'scrim'
}

export function IconButton({ icon, label, color, filled, disc, style, ...props }: Props) {
  const styles = useStyles()
  return (
    <Tappable
      aria-label={label}
      shrink={0.12}
      {...props}
      style={[styles.button, disc && styles[disc], style]}
    >
      <Icon icon={icon} size={22} color={color} filled={filled} />
    </Tappable>
  )
}

const useStyles = makeStyles(colors => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  card: { backgroundColor: colors.card },
  brand: { backgroundColor: colors.brand },
  scrim: { backgroundColor: colors.scrim },
}))
