import { create } from 'zustand'

/** The longest pause within a double tap, as Android counts it. */
const DOUBLE_TAP_MS = 300

interface Spot {
  left: number
  top: number
}

let touched: Spot | null = null
let timer: ReturnType<typeof setTimeout> | undefined

/** The spot of the window that takes no touch just now. */
export const useGuardedSpot = create<Spot | null>(() => null)

export function noteTouch(spot: Spot) {
  touched = spot
}

/** Something else has come to lie under the finger, and its second tap was not meant for that. */
export function ignoreSecondTap() {
  if (!touched) return
  useGuardedSpot.setState(touched, true)
  clearTimeout(timer)
  timer = setTimeout(() => useGuardedSpot.setState(null, true), DOUBLE_TAP_MS)
}
