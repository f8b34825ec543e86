import type { Kind, PhotoSet } from '@adoption/shared'
import { useMemo } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { useCarouselPage } from '@/hooks/gallery/use-carousel-page'
import { useOpenViewer } from '@/hooks/gallery/use-open-viewer'
import { usePhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { useTranslation } from '@/i18n'
import { bookmarkAt } from '@/lib/gallery/bookmark'
import { isNear, photosOf } from '@/lib/gallery/photos'
import { CAROUSEL_ASPECT_RATIO, spacing, useColors } from '@/theme'
import { PageDots } from './PageDots'
import { Pager } from './Pager'
import { PhotoCounter } from './PhotoCounter'
import { PhotoFailure } from './PhotoFailure'
import { PhotoImage } from './PhotoImage'
import { PhotoLoading } from './PhotoLoading'
import { PhotoPlaceholder } from './PhotoPlaceholder'

interface Props {
  /** An animal or a post. */
  readonly photos: PhotoSet & ({ noticeNo: string } | { id: string })
  /** Chooses the placeholder. */
  readonly kind?: Kind
  /** Replaces opening the viewer. */
  readonly onPress?: () => void
}

export function PhotoCarousel(props: Props) {
  const backgroundColor = useColors().muted
  const { photos: owner } = props
  return (
    <View testID="photo-carousel" style={[styles.frame, { backgroundColor }]}>
      {/* A recycled row starts afresh, while an owner whose photos change keeps its page. */}
      <Pages key={'id' in owner ? owner.id : owner.noticeNo} {...props} />
    </View>
  )
}

function Pages({ photos: owner, kind, onPress }: Props) {
  const { t } = useTranslation()
  const failures = usePhotoFailures()
  const photos = useMemo(() => photosOf(owner), [owner])
  const { index, moveTo } = useCarouselPage(photos, failures)
  const openViewer = useOpenViewer(photos, moveTo)
  const count = photos.length
  const paging = { index, count, onIndexChange: (page: number) => moveTo(bookmarkAt(photos, page)) }

  if (count === 0) return <PhotoPlaceholder kind={kind} caption={t('gallery.none')} />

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
        {isNear(page, index) ? (
          <PhotoImage
            photo={photo}
            size="card"
            fades
            waiting={<PhotoLoading photo={photo} kind={kind} />}
            priority={page === index ? 'high' : 'low'}
            onError={() => failures.add(photo)}
          />
        ) : (
          <PhotoPlaceholder kind={kind} />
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
