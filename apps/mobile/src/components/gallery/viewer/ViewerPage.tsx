import { photoWidths } from '@adoption/shared'
import { useState } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import type { PhotoFailures } from '@/hooks/gallery/use-photo-failures'
import { photoUrl, type Photo } from '@/lib/gallery/photos'
import { NO_ZOOM, type Size } from '@/lib/gallery/zoom'
import { spacing, useColors } from '@/theme'
import { PhotoFailure } from '../PhotoFailure'
import { PhotoImage } from '../PhotoImage'
import { PhotoLayer } from '../PhotoLayer'
import type { Stage } from './use-stage'

const SHRINK_ON_DISMISS = 0.25

interface Props {
  readonly photo: Photo
  readonly index: number
  readonly current: boolean
  readonly stage: Stage
  readonly failures: PhotoFailures
  readonly onMeasure: (size: Size) => void
}

/** Shows the size that the carousel has loaded, then lays the full size over it. */
export function ViewerPage({ photo, index, current, stage, failures, onMeasure }: Props) {
  const { onScrim } = useColors()
  const [loaded, setLoaded] = useState(false)
  const { frame, page, position, scale, x, y, leftPage, leftZoom, pull, dismissal } = stage
  const hasSharper = (photo.info?.width ?? Infinity) > photoWidths.card

  const placed = useAnimatedStyle(() => {
    const inFront = page.get() === index
    const behind = leftPage.get() === index ? leftZoom.get() : NO_ZOOM
    const zoom = inFront ? { scale: scale.get(), x: x.get(), y: y.get() } : behind
    const pulled = inFront ? pull.get() : NO_ZOOM
    const offset = (index - position.get()) * (frame.width + spacing.lg)
    return {
      zIndex: inFront ? 1 : 0,
      transform: [
        { translateX: offset + zoom.x + pulled.x },
        { translateY: zoom.y + pulled.y },
        { scale: zoom.scale * (1 - SHRINK_ON_DISMISS * dismissal.get()) },
      ],
    }
  })

  return (
    <Animated.View
      testID={`viewer-page-${index + 1}`}
      aria-hidden={!current}
      style={[StyleSheet.absoluteFill, placed]}
    >
      {failures.has(photo) ? (
        <PhotoFailure ink="onScrim" onRetry={() => failures.retry(photo)} />
      ) : (
        <>
          {!loaded && (
            <ActivityIndicator aria-hidden color={onScrim} style={StyleSheet.absoluteFill} />
          )}
          <PhotoImage
            photo={photo}
            size="card"
            fit="contain"
            onLoad={({ source: { width, height } }) => {
              setLoaded(true)
              onMeasure({ width, height })
            }}
            onError={() => failures.add(photo)}
          />
          {loaded && hasSharper && (
            <PhotoLayer
              uri={photoUrl(photo, 'full')}
              fit="contain"
              // Scaled down to its view, it would blur under zoom.
              allowDownscaling={false}
              priority={current ? 'high' : 'low'}
            />
          )}
        </>
      )}
    </Animated.View>
  )
}
