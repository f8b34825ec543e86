import { Image, type ImageProps } from 'expo-image'
import { useEffect, useEffectEvent } from 'react'
import { StyleSheet } from 'react-native'
import { usePhotoDownload } from '@/hooks/gallery/use-photo-download'
import { photoUrl, type Photo, type PhotoSize } from '@/lib/gallery/photos'

export const FADE_MS = 150

interface Props extends Pick<ImageProps, 'onLoad' | 'transition' | 'priority'> {
  readonly photo: Photo
  readonly size: PhotoSize
  readonly fit?: 'cover' | 'contain'
  readonly onError?: () => void
}

/** Fills its parent, which has the size and the label. */
export function PhotoImage({ photo, size, fit = 'cover', priority, ...onArrival }: Props) {
  const uri = photoUrl(photo, size)
  // The full size is laid over a smaller one, which a preview would hide.
  const preview = size === 'full' ? undefined : photo.info?.preview
  const download = usePhotoDownload(uri, priority)

  const fail = useEffectEvent(() => onArrival.onError?.())
  useEffect(() => {
    if (download === 'error') fail()
  }, [download])

  return (
    <Image
      // A view that is given another source shows the old one until the new one has loaded.
      key={uri}
      // Without a source, the preview would pass for the photo: it would fade, and call `onLoad`.
      {...(download === 'success' && { source: { uri }, ...onArrival })}
      placeholder={preview && { uri: preview }}
      contentFit={fit}
      placeholderContentFit={fit}
      // Scaled down to its view, the full size would blur under zoom.
      allowDownscaling={size !== 'full'}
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
