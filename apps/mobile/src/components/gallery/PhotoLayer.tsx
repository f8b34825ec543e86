import { Image } from 'expo-image'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { ANCHORS, FADE_MS, type LayerProps } from './layer'

const FADE = { duration: FADE_MS, skipOnCacheHit: 'all' } as const

/** One file of a photo, filling its parent. */
export function PhotoLayer({ uri, fit = 'cover', onLoad, onError, ...manner }: LayerProps) {
  // On iOS any changed prop cancels the download and starts it again.
  const [{ preview, fades, priority, allowDownscaling }] = useState(manner)
  return (
    <Image
      source={{ uri }}
      transition={fades ? FADE : null}
      onLoad={onLoad}
      onError={onError}
      placeholder={preview && { uri: preview }}
      contentFit={fit}
      contentPosition={ANCHORS[fit]}
      placeholderContentFit={fit}
      allowDownscaling={allowDownscaling}
      priority={priority}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      accessibilityIgnoresInvertColors
      style={StyleSheet.absoluteFill}
    />
  )
}
