import { isInCare, type Animal } from '@adoption/shared'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { PhotoImage } from '@/components/gallery/PhotoImage'
import { Icon } from '@/components/ui/Icon'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { photosOf } from '@/lib/gallery/photos'
import { makeStyles, radius } from '@/theme'

interface Props {
  readonly animal: Animal
  readonly size: 'thumbnail' | 'grid'
  readonly style: StyleProp<ViewStyle>
}

/** A square photo that is too small for a card's badges and captions. */
export function Portrait({ animal, size, style }: Props) {
  const styles = useStyles()
  const failures = usePhotoFailures(animal.noticeNo)
  const photo = failures.firstWorking(photosOf(animal))
  return (
    <View aria-hidden style={[styles.frame, !isInCare(animal) && styles.greyed, style]}>
      <Icon icon={PawPrint} color="textSecondary" />
      {photo && <PhotoImage photo={photo} size={size} onError={() => failures.add(photo)} />}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.muted,
  },
  greyed: { opacity: 0.5, filter: 'grayscale(1)' },
}))
