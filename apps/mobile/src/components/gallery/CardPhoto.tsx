import type { Animal } from '@adoption/shared'
import Images from 'lucide-react-native/icons/images'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Badge } from '@/components/ui/Badge'
import { usePhotoFailures } from '@/hooks/use-photo-failures'
import { photosOf } from '@/lib/photos'
import { spacing } from '@/theme'
import { FADE_MS, PhotoImage } from './PhotoImage'
import { PhotoPlaceholder } from './PhotoPlaceholder'

interface Props {
  readonly animal: Animal
}

/** Fills the card's photo frame, inside its button: it holds no control of its own. */
export function CardPhoto({ animal }: Props) {
  // The list hands a card to one animal after another, and nothing of the last may stay.
  return <FirstWorkingPhoto key={animal.noticeNo} animal={animal} />
}

function FirstWorkingPhoto({ animal }: Props) {
  const { t } = useTranslation()
  const failures = usePhotoFailures()
  const [loaded, setLoaded] = useState(false)
  const { kind, coverIndex } = animal
  const photos = photosOf(animal)
  const photo = failures.firstWorking(photos, coverIndex)

  if (!photo) {
    const caption = t(photos.length > 0 ? 'gallery.failed' : 'gallery.none')
    return <PhotoPlaceholder kind={kind} caption={caption} />
  }
  return (
    <>
      {!loaded && !photo.info && <PhotoPlaceholder kind={kind} />}
      <PhotoImage
        photo={photo}
        size="card"
        transition={FADE_MS}
        onLoad={() => setLoaded(true)}
        onError={() => failures.add(photo)}
      />
      {photos.length > 1 && (
        <View testID="photo-count" style={styles.count}>
          <Badge icon={Images} label={String(photos.length)} fill="scrim" ink="onScrim" />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  count: { position: 'absolute', right: spacing.md, bottom: spacing.md },
})
