import ArrowDown from 'lucide-react-native/icons/arrow-down'
import { useRef, useState, type CSSProperties, type TouchEvent } from 'react'
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native'
import { useTranslation } from '@/i18n'
import { cardSurface, makeStyles, radius, TOUCH_TARGET, useColors } from '@/theme'
import { Icon } from './Icon'

const FAR_ENOUGH = 100

/** react-native-web's own control does nothing. A scroll view passes itself as the child. */
export function PullControl({ refreshing, onRefresh, children }: RefreshControlProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { brandText } = useColors()
  const start = useRef<{ x: number; y: number }>(null)
  const [share, setShare] = useState(0)

  function begin({ currentTarget, target, touches }: TouchEvent) {
    // React also passes on the touches of a sheet that the list has opened.
    const inList = target instanceof Node && currentTarget.contains(target)
    const atTop = inList && (currentTarget.firstElementChild?.scrollTop ?? 0) <= 0
    const finger = touches[0]
    start.current = atTop && finger && !refreshing ? { x: finger.clientX, y: finger.clientY } : null
  }

  function move({ touches }: TouchEvent) {
    const finger = touches[0]
    if (!start.current || !finger) return
    const down = finger.clientY - start.current.y
    const sideways = Math.abs(finger.clientX - start.current.x)
    setShare(down > sideways ? Math.min(1, down / FAR_ENOUGH) : 0)
  }

  function rest() {
    start.current = null
    setShare(0)
  }

  function release() {
    if (share === 1) void onRefresh?.()
    rest()
  }

  const shown = refreshing ? 1 : share
  return (
    <div
      style={frame}
      onTouchStart={begin}
      onTouchMove={move}
      onTouchEnd={release}
      onTouchCancel={rest}
    >
      {children}
      {shown > 0 && (
        <View style={[styles.disc, { opacity: shown, top: (shown - 0.5) * TOUCH_TARGET }]}>
          {refreshing ? (
            <ActivityIndicator aria-label={t('common.loading')} color={brandText} />
          ) : (
            <Icon icon={ArrowDown} color={share === 1 ? 'brandText' : 'textSecondary'} />
          )}
        </View>
      )}
    </div>
  )
}

const frame: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
}

const useStyles = makeStyles(colors => ({
  disc: {
    ...cardSurface(colors),
    position: 'absolute',
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: radius.round,
    pointerEvents: 'none',
  },
}))
