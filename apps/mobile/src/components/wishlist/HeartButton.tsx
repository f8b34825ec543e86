import type { Animal } from '@adoption/shared'
import Heart from 'lucide-react-native/icons/heart'
import { use } from 'react'
import { useTranslation } from 'react-i18next'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated'
import { IconButton } from '@/components/ui/IconButton'
import { useIsHearted, wishlist } from '@/store/wishlist'
import { RemovalContext } from './removal-context'

const beat = () =>
  withSequence(
    withTiming(1.2, { duration: 90 }),
    withSpring(1, { duration: 300, dampingRatio: 0.5 })
  )

interface Props {
  readonly animal: Animal
  /** Over a photo, it needs a disc behind it. */
  readonly onPhoto?: boolean
}

export function HeartButton({ animal, onPhoto }: Props) {
  const { t } = useTranslation()
  const hearted = useIsHearted(animal.noticeNo)
  const removeAnimal = use(RemovalContext)
  // Only a press starts the beat: a recycled row that comes back hearted must stay still.
  const scale = useSharedValue(1)
  const beating = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  function toggle() {
    if (hearted) return removeAnimal(animal)
    wishlist.add([{ animal }])
    scale.set(beat())
  }

  return (
    <Animated.View style={beating}>
      <IconButton
        icon={Heart}
        label={t(hearted ? 'wishlist.remove' : 'wishlist.add')}
        filled={hearted}
        color={hearted ? 'brandText' : 'text'}
        disc={onPhoto ? 'card' : undefined}
        onPress={toggle}
      />
    </Animated.View>
  )
}
