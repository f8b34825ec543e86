import type { Animal } from '@adoption/shared'
import Images from 'lucide-react-native/icons/images'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { photosOf } from '@/lib/gallery/photos'
import { spacing } from '@/theme'
import { FADE_MS, PhotoImage } from './PhotoImage'
import { PhotoPlaceholder } from './PhotoPlaceholder'

interface Props {
  readonly animal: Animal
  /** For a frame with no room for a count or a caption. */
  readonly bare?: boolean
}

/** Fills the card's photo frame, inside its button: it holds no control of its own. */
export function CardPhoto({ animal, bare }: Props) {
  const { t } = useTranslation()
  const failures = usePhotoFailures(animal.noticeNo)
  const { kind, coverIndex } = animal
  const photos = photosOf(animal)
  const photo = failures.firstWorking(photos, coverIndex)

  if (!photo) {
    const caption = t(photos.length > 0 ? 'gallery.failed' : 'gallery.none')
    return <PhotoPlaceholder kind={kind} caption={bare ? undefined : caption} />
  }
  return (
    <>
      {!photo.info && <PhotoPlaceholder kind={kind} />}
      <PhotoImage
        photo={photo}
        size="card"
        transition={FADE_MS}
        onError={() => failures.add(photo)}
      />
      {photos.length > 1 && !bare && (
        <View testID="photo-count" style={styles.count}>
          <Badge icon={Images} label={String(photos.length)} fill="scrim" ink="onScrim" />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: spacing.sm, left: spacing.sm },
})
