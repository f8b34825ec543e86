import type { Kind } from '@adoption/shared'
import { useEffect, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import type { Photo } from '@/lib/gallery/photos'
import { radius, spacing, useColors } from '@/theme'
import { PhotoPlaceholder } from './PhotoPlaceholder'

/** Most photos come sooner, and a list that flashed spinners would look restless. */
const SLOW_AFTER_MS = 500

interface Props {
  readonly photo: Photo
  readonly kind?: Kind
}

/** Lies over a photo's blurred preview, or takes its place. */
export function PhotoLoading({ photo: { path, info }, kind }: Props) {
  const { scrim, onScrim } = useColors()
  const [slow, setSlow] = useState<string>()

  useEffect(() => {
    const timer = setTimeout(() => setSlow(path), SLOW_AFTER_MS)
    return () => clearTimeout(timer)
  }, [path])

  if (slow !== path) return info ? null : <PhotoPlaceholder kind={kind} />
  return (
    <View testID="photo-loading" aria-hidden style={[StyleSheet.absoluteFill, styles.centre]}>
      <ActivityIndicator color={onScrim} style={[styles.disc, { backgroundColor: scrim }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  disc: { padding: spacing.md, borderRadius: radius.round },
})
