import { useCallback, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_MS = 500

/**
 * For an action that moves what is around it. The second tap of a double tap would land on whatever
 * slid under the finger, so the view that holds `shield` takes none for a moment.
 */
export function useTapShield() {
  const [shielded, setShielded] = useState(false)
  // A phone can deliver a tap before it has drawn the shield.
  const isSettling = useRef(false)

  const once = useCallback((action: () => void) => {
    if (isSettling.current) return
    isSettling.current = true
    setShielded(true)
    action()
  }, [])

  useEffect(() => {
    isSettling.current = shielded
    if (!shielded) return
    const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [shielded])

  return { once, shield: shielded && <View collapsable={false} style={StyleSheet.absoluteFill} /> }
}
