// The browser's own transitions, so that the first screen waits for neither Reanimated nor Gesture
// Handler, which needs no root here.
import { useState } from 'react'
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native'
import { BEAT, FOLD_MS, PRESS_MS, pressedLook } from './looks'

export const GestureRoot = View
export const MovingView = View
export const MovingPressable = Pressable

const reducedMotion = matchMedia('(prefers-reduced-motion: reduce)')

const easing = (transitionProperty: string, milliseconds: number) =>
  ({ transitionProperty, transitionDuration: `${milliseconds}ms` }) as ViewStyle

const transitions = StyleSheet.create({
  press: easing('transform', PRESS_MS),
  fold: easing('margin-top', FOLD_MS),
  swell: easing('transform', BEAT.swellMs),
  settle: easing('transform', BEAT.settleMs),
})

const transition = (name: keyof typeof transitions) => !reducedMotion.matches && transitions[name]

export function usePress(shrink: number, disabled: boolean) {
  const [pressure, press] = useState(0)
  // Even a transform that changes nothing costs the browser time in every frame.
  const look = (pressure > 0 || disabled) && pressedLook(pressure, shrink, disabled)
  return [[look, transition('press')], press] as const
}

export function useFold(folded: boolean) {
  const [distance, setDistance] = useState(0)
  const look = { marginTop: folded ? -distance : 0 }
  return [[look, transition('fold')], setDistance] as const
}

export function useBeat() {
  const [swollen, setSwollen] = useState(false)
  const look = swollen && { transform: [{ scale: BEAT.scale }] }
  function beat() {
    setSwollen(true)
    setTimeout(() => setSwollen(false), BEAT.swellMs)
  }
  return [[look, transition(swollen ? 'swell' : 'settle')], beat] as const
}
