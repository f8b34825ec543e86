import type { Animal } from '@adoption/shared'
import Images from 'lucide-react-native/icons/images'
import { use, useEffect, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { CompactCards } from '@/components/animal/card/compact'
import { Badge } from '@/components/ui/Badge'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { useTranslation } from '@/i18n'
import { photosOf, type Photo } from '@/lib/gallery/photos'
import { onPhotoRetry } from '@/store/gallery/pulls'
import { spacing } from '@/theme'
import { PhotoImage } from './PhotoImage'
import { PhotoLoading } from './PhotoLoading'
import { PhotoPlaceholder } from './PhotoPlaceholder'

interface Props {
  readonly animal: Animal
  /** For a frame with no room for a count or a caption. */
  readonly bare?: boolean
}

/** Fills the card's photo frame, inside its button: it holds no control of its own. */
export function CardPhoto({ animal, bare }: Props) {
  const { t } = useTranslation()
  const { kind, noticeNo } = animal
  const size = use(CompactCards) || bare ? 'grid' : 'card'
  const failures = usePhotoFailures(noticeNo)
  const [pulledFor, setPulledFor] = useState<string>()
  const photos = photosOf(animal)
  const cover = failures.firstWorking(photos)
  const dead = photos.filter(failures.isDead)
  const count = photos.length - dead.length
  // Those that only this device missed may have been unlucky. The rest wait for a pull.
  const retried = dead.filter(
    photo => photo !== cover && !failures.has(photo) && (!photo.dead || pulledFor === noticeNo)
  )

  useEffect(() => onPhotoRetry(() => setPulledFor(noticeNo)), [noticeNo])

  if (!cover) {
    const caption = t(photos.length > 0 ? 'gallery.failed' : 'gallery.none')
    return <PhotoPlaceholder kind={kind} caption={bare ? undefined : caption} />
  }

  const loading = (photo: Photo) => ({ photo, size, onError: () => failures.add(photo) }) as const

  return (
    <>
      {retried.map(photo => (
        <View key={photo.path} style={[StyleSheet.absoluteFill, styles.unseen]}>
          <PhotoImage {...loading(photo)} priority="low" />
        </View>
      ))}
      <PhotoImage {...loading(cover)} fades waiting={<PhotoLoading photo={cover} kind={kind} />} />
      {count > 1 && !bare && (
        <Badge
          testID="photo-count"
          icon={Images}
          label={String(count)}
          fill="scrim"
          ink="onScrim"
          style={styles.count}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  count: { position: 'absolute', top: spacing.sm, left: spacing.sm },
})
