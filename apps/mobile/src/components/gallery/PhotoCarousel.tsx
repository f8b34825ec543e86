import type { Kind, PhotoSet } from '@adoption/shared'
import { NavigationRouteContext, useNavigation } from '@react-navigation/native'
import { use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, StyleSheet, View } from 'react-native'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { isNear, photosOf } from '@/lib/gallery/photos'
import { useViewing } from '@/store/gallery/photo-viewer'
import { CAROUSEL_ASPECT_RATIO, spacing, useColors } from '@/theme'
import { PageDots } from './PageDots'
import { Pager } from './Pager'
import { PhotoCounter } from './PhotoCounter'
import { PhotoFailure } from './PhotoFailure'
import { FADE_MS, PhotoImage } from './PhotoImage'
import { PhotoPlaceholder } from './PhotoPlaceholder'

interface Props {
  readonly photos: PhotoSet
  /** Chooses the placeholder. */
  readonly kind?: Kind
  /** Replaces opening the viewer. */
  readonly onPress?: () => void
}

export function PhotoCarousel(props: Props) {
  const { t } = useTranslation()
  const backgroundColor = useColors().muted
  const [first] = props.photos.imageUrls
  return (
    <View testID="photo-carousel" style={[styles.frame, { backgroundColor }]}>
      {first ? (
        // A recycled row starts afresh, while a set that gains a photo keeps its page.
        <Pages key={first} {...props} />
      ) : (
        <PhotoPlaceholder kind={props.kind} caption={t('gallery.none')} />
      )}
    </View>
  )
}

function Pages({ photos: photoSet, kind, onPress }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const route = use(NavigationRouteContext)
  const failures = usePhotoFailures()
  const [chosen, setChosen] = useState<number>()
  // The page that took a failed cover's place stays when the cover gets another try.
  const [standIn, setStandIn] = useState<number>()
  const photos = photosOf(photoSet)
  const count = photos.length
  const cover = failures.firstWorking(photos, standIn ?? photoSet.coverIndex)
  const coverPage = cover && photos.indexOf(cover)
  if (failures.anyFailed && standIn !== coverPage) setStandIn(coverPage)
  const index = Math.min(chosen ?? coverPage ?? 0, count - 1)
  const paging = { index, count, onIndexChange: setChosen }

  function openViewer(initialIndex: number) {
    function onIndexChange(next: number) {
      setChosen(next)
      // A browser's Forward reopens the viewer, which then starts where it was left.
      useViewing.setState({ initialIndex: next })
    }
    setChosen(initialIndex)
    useViewing.setState({ photos, initialIndex, onIndexChange })
    navigation.navigate('PhotoViewer', { ...route?.params })
  }

  function renderPage(page: number) {
    const photo = photos[page]
    if (!photo) return null
    if (failures.has(photo)) {
      return <PhotoFailure ink="textSecondary" onRetry={() => failures.retry(photo)} />
    }
    return (
      <Pressable
        role="button"
        aria-label={t('gallery.position', { number: page + 1, total: count })}
        accessibilityHint={onPress ? undefined : t('gallery.openHint')}
        onPress={() => (onPress ? onPress() : openViewer(page))}
        style={styles.page}
      >
        {!photo.info && <PhotoPlaceholder kind={kind} />}
        {isNear(page, index) && (
          <PhotoImage
            photo={photo}
            size="card"
            transition={FADE_MS}
            priority={page === index ? 'high' : 'low'}
            onError={() => failures.add(photo)}
          />
        )}
      </Pressable>
    )
  }

  return (
    <>
      <Pager {...paging} renderPage={renderPage} />
      {count > 1 && <PageDots index={index} count={count} />}
      {count > 1 && <PhotoCounter {...paging} style={styles.counter} />}
    </>
  )
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: CAROUSEL_ASPECT_RATIO },
  page: { flex: 1 },
  counter: { position: 'absolute', right: spacing.md, bottom: spacing.md },
})
