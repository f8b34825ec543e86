// The browser's own transitions, so that the first screen waits for neither Reanimated nor Gesture
// Handler, which needs no root here.
import { useState } from 'react'
import { Pressable, View } from 'react-native'
import { BEAT, FOLD_MS, PRESS_MS, pressedLook } from './looks'

export const GestureRoot = View
export const MovingView = View
export const MovingPressable = Pressable

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)')

const transition = (transitionProperty: string, milliseconds: number) =>
  !reducedMotion.matches && { transitionProperty, transitionDuration: `${milliseconds}ms` }

export function usePress(shrink: number, disabled: boolean) {
  const [pressure, press] = useState(0)
  const look = pressedLook(pressure, shrink, disabled)
  return [[look, transition('transform', PRESS_MS)], press] as const
}

export function useFold(folded: boolean) {
  const [distance, setDistance] = useState(0)
  const look = { marginTop: folded ? -distance : 0 }
  return [[look, transition('margin-top', FOLD_MS)], setDistance] as const
}

export function useBeat() {
  const [swollen, setSwollen] = useState(false)
  const look = { transform: [{ scale: swollen ? BEAT.scale : 1 }] }
  function beat() {
    setSwollen(true)
    setTimeout(() => setSwollen(false), BEAT.swellMs)
  }
  return [[look, transition('transform', swollen ? BEAT.swellMs : BEAT.settleMs)], beat] as const
}
