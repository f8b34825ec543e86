import type { Animal } from '@adoption/shared'
import Heart from 'lucide-react-native/icons/heart'
import { use } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { MovingView, useBeat } from '@/components/ui/motion'
import { useTranslation } from '@/i18n'
import { useIsHearted, wishlist } from '@/store/wishlist'
import { RemovalContext } from './removal-context'

interface Props {
  readonly animal: Animal
  /** Over a photo, it needs a disc behind it. */
  readonly onPhoto?: boolean
  readonly style?: StyleProp<ViewStyle>
}

export function HeartButton({ animal, onPhoto, style }: Props) {
  const { t } = useTranslation()
  const hearted = useIsHearted(animal.noticeNo)
  const removeAnimal = use(RemovalContext)
  // Only a press starts the beat: a recycled row that comes back hearted must stay still.
  const [beating, beat] = useBeat()

  function toggle() {
    if (hearted) return removeAnimal(animal)
    wishlist.add([{ animal }])
    beat()
  }

  return (
    <MovingView style={[style, beating]}>
      <IconButton
        icon={Heart}
        label={t(hearted ? 'wishlist.remove' : 'wishlist.add')}
        filled={hearted}
        color={hearted ? 'brandText' : 'text'}
        disc={onPhoto ? 'card' : undefined}
        onPress={toggle}
      />
    </MovingView>
  )
}
