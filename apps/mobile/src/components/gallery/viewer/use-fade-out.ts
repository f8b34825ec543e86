import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { GLIDE } from './use-stage'

/** Longer than a double tap. It is not the fade's length, which Reduce Motion makes nothing. */
const CLOSING_MS = 400

/** Close lies over the Back button behind it, so the fading viewer stays to take a second tap. */
export function useFadeOut(onGone: () => void) {
  const [closing, setClosing] = useState(false)
  const faded = useAnimatedStyle(() => ({ opacity: withTiming(closing ? 0 : 1, GLIDE) }))

  useEffect(() => {
    if (!closing) return
    const timer = setTimeout(onGone, CLOSING_MS)
    return () => clearTimeout(timer)
  }, [closing, onGone])

  return {
    start: () => setClosing(true),
    style: [StyleSheet.absoluteFill, closing && styles.deaf, faded],
  }
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'box-only' } })
