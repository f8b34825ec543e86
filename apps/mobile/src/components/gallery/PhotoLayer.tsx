import { Image, type ImageProps } from 'expo-image'
import { useEffect, useEffectEvent, useState } from 'react'
import { StyleSheet } from 'react-native'
import { usePhotoDownload } from '@/hooks/gallery/use-photo-download'

/** A third of the shelters' photos are upright, and a centred crop cuts the head off most of them. */
const POSITIONS = { cover: { top: '28%', left: '50%' }, contain: 'center' } as const
const FADE = { duration: 150, skipOnCacheHit: 'all' } as const

export interface LayerProps extends Pick<ImageProps, 'onLoad' | 'priority' | 'allowDownscaling'> {
  /** It may not change: a view that is given another source shows the old one meanwhile. */
  readonly uri: string
  readonly fit?: 'cover' | 'contain'
  readonly preview?: string
  readonly fades?: boolean
  readonly onError?: () => void
}

/** One file of a photo, filling its parent. */
export function PhotoLayer({ uri, fit = 'cover', onLoad, onError, ...manner }: LayerProps) {
  // On iOS any changed prop cancels the download and starts it again.
  const [{ preview, fades, priority, allowDownscaling }] = useState(manner)
  const download = usePhotoDownload(uri, priority)
  const arrival = { source: { uri }, transition: fades ? FADE : null, onLoad, onError }

  const fail = useEffectEvent(() => onError?.())
  useEffect(() => {
    if (download === 'error') fail()
  }, [download])

  return (
    <Image
      // Without a source, the preview would pass for the photo: it would fade, and call `onLoad`.
      {...(download === 'success' && arrival)}
      placeholder={preview && { uri: preview }}
      contentFit={fit}
      contentPosition={POSITIONS[fit]}
      placeholderContentFit={fit}
      allowDownscaling={allowDownscaling}
      priority={priority}
      cachePolicy="memory-disk"
      loading="eager"
      draggable={false}
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  )
}
