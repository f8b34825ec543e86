import ImageOff from 'lucide-react-native/icons/image-off'
import { useEffect, useRef } from 'react'
import { ScrollView, useWindowDimensions, type ScrollViewInstance } from 'react-native'
import { Icon } from '@/components/ui/Icon'
import { Tappable } from '@/components/ui/Tappable'
import type { PhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { useTranslation } from '@/i18n'
import type { Photo } from '@/lib/gallery/photos'
import { makeStyles, radius, spacing } from '@/theme'
import type { Paging } from '../paging'
import { PhotoImage } from '../PhotoImage'

const SIDE = 52

interface Props extends Paging {
  readonly photos: Photo[]
  readonly failures: PhotoFailures
}

export function ThumbnailStrip({ photos, failures, index, count, onIndexChange }: Props) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { width } = useWindowDimensions()
  const strip = useRef<ScrollViewInstance>(null)

  useEffect(() => {
    const middle = spacing.lg + index * (SIDE + spacing.sm) + SIDE / 2
    strip.current?.scrollTo({ x: Math.max(0, middle - width / 2) })
  }, [index, width])

  return (
    <ScrollView
      ref={strip}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.row}
    >
      {photos.map((photo, page) => (
        <Tappable
          key={photo.path}
          aria-label={t('gallery.position', { number: page + 1, total: count })}
          aria-current={page === index}
          accessibilityState={{ selected: page === index }}
          onPress={() => onIndexChange(page)}
          style={[styles.thumbnail, page === index && styles.current]}
        >
          {failures.has(photo) || failures.isDead(photo) ? (
            <Icon icon={ImageOff} color="onScrim" />
          ) : (
            <PhotoImage photo={photo} size="thumbnail" />
          )}
        </Tappable>
      ))}
    </ScrollView>
  )
}

const useStyles = makeStyles(colors => ({
  strip: { flexGrow: 0, alignSelf: 'center', maxWidth: '100%' },
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  thumbnail: {
    width: SIDE,
    height: SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.scrim,
  },
  current: {
    outlineWidth: 2,
    outlineOffset: 2,
    outlineStyle: 'solid',
    outlineColor: colors.onScrim,
  },
}))
