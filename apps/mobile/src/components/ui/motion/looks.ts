export const PRESS_MS = 180
export const FOLD_MS = 160
export const BEAT = { scale: 1.2, swellMs: 90, settleMs: 300 }

/** The pressure runs from 0, at rest, to 1. */
export function pressedLook(pressure: number, shrink: number, disabled: boolean) {
  'worklet'
  return {
    transform: [{ scale: 1 - shrink * pressure }],
    opacity: disabled ? 0.45 : 1 - 0.2 * pressure,
  }
}
