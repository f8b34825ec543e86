import type { Animal } from '@adoption/shared'
import { useCallback, useEffect, useRef, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { removeWithUndo } from '@/store/wishlist/undo'
import { RemovalContext } from './removal-context'

const DOUBLE_TAP_MS = 500

/**
 * For a list that a removal reflows. The second tap of a double tap would land on whatever slid
 * under the finger, so the list takes none for a moment.
 */
export function RemovalGuard({ children }: { readonly children: ReactNode }) {
  const [shielded, setShielded] = useState(false)
  // A phone can deliver a tap before it has drawn the shield.
  const isSettling = useRef(false)

  const remove = useCallback((animal: Animal) => {
    if (isSettling.current) return
    isSettling.current = true
    setShielded(true)
    removeWithUndo([animal])
  }, [])

  useEffect(() => {
    isSettling.current = shielded
    if (!shielded) return
    const timer = setTimeout(() => setShielded(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [shielded])

  return (
    <RemovalContext value={remove}>
      {children}
      {shielded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </RemovalContext>
  )
}
