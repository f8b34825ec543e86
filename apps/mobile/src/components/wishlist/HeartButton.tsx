import type { Animal } from '@adoption/shared'
import Heart from 'lucide-react-native/icons/heart'
import { createContext, use } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import { useIsHearted, wishlist } from '@/store/wishlist'
import { makeStyles, radius, TOUCH_TARGET } from '@/theme'

/** What un-hearting does. Where it takes the card away, the screen adds an Undo. */
export const Unheart = createContext((animal: Animal) => wishlist.remove([animal.noticeNo]))

const beat = () =>
  withSequence(
    withTiming(1.3, { duration: 90 }),
    withSpring(1, { duration: 300, dampingRatio: 0.5 })
  )

export function HeartButton({ animal }: { readonly animal: Animal }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const hearted = useIsHearted(animal.noticeNo)
  const unheart = use(Unheart)
  // Only a press starts the beat: a recycled row that comes back hearted must stay still.
  const scale = useSharedValue(1)
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  function toggle() {
    if (hearted) return unheart(animal)
    wishlist.add([{ animal }])
    scale.set(beat())
  }

  return (
    <Tappable
      aria-label={t(hearted ? 'wishlist.remove' : 'wishlist.add')}
      shrink={0.12}
      onPress={toggle}
      style={styles.button}
    >
      <Animated.View style={beating}>
        <Icon icon={Heart} size={22} filled={hearted} color={hearted ? 'brandText' : 'text'} />
      </Animated.View>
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
    backgroundColor: colors.card,
  },
}))
