import type { Animal } from '@adoption/shared'
import PawPrint from 'lucide-react-native/icons/paw-print'
import { View } from 'react-native'
import { PhotoImage } from '@/components/gallery/PhotoImage'
import { Icon } from '@/components/ui/Icon'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { photosOf } from '@/lib/gallery/photos'
import { makeStyles, radius } from '@/theme'

/** An inbox that 0.1.0 saved has no animals, until it is fetched again. */
export function AlertPhoto({ animal }: { readonly animal?: Animal }) {
  const styles = useStyles()
  const failures = usePhotoFailures(animal?.noticeNo ?? '')
  const photo = animal && failures.firstWorking(photosOf(animal))
  return (
    <View style={styles.frame}>
      <Icon icon={PawPrint} size={24} color="brandText" />
      {photo && <PhotoImage photo={photo} size="thumbnail" onError={() => failures.add(photo)} />}
    </View>
  )
}

const useStyles = makeStyles(colors => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 72,
    height: 72,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.brandTint,
  },
}))
