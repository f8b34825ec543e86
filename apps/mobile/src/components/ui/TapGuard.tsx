import { useLayoutEffect, type ReactNode } from 'react'
import { StyleSheet, View, type GestureResponderEvent } from 'react-native'
import { ignoreSecondTap, noteTouch, useGuardedSpot } from '@/store/ui/second-tap'

/** How far a second tap strays from the first. */
const REACH = 36

function watch({ nativeEvent }: GestureResponderEvent) {
  noteTouch({ left: nativeEvent.pageX, top: nativeEvent.pageY })
  return false
}

/**
 * Keeps a double tap from reaching what its first tap opened or uncovered. It fills a window, and
 * each modal needs its own, since that lies above the app's.
 */
export function TapGuard({ children }: { readonly children: ReactNode }) {
  const spot = useGuardedSpot()
  useLayoutEffect(() => {
    ignoreSecondTap()
    return ignoreSecondTap
  }, [])

  return (
    <View onStartShouldSetResponderCapture={watch} style={styles.window}>
      {children}
      {spot && (
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <View testID="tap-guard" collapsable={false} style={[styles.patch, spot]} />
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  window: { flex: 1 },
  clip: { overflow: 'hidden', pointerEvents: 'box-none' },
  patch: { position: 'absolute', width: 2 * REACH, height: 2 * REACH, margin: -REACH },
})
