import { clamp } from './zoom'

/** A release counts as ending where the finger would have been this much later. */
const COASTING_SECONDS = 0.2
const TURNING_SHARE = 0.3
const DISMISSING_DISTANCE = 140
const RESISTANCE = 0.3

/** Distance and velocity are in page widths, and positive towards the later pages. */
export function pageAfterSwipe(page: number, count: number, distance: number, velocity: number) {
  'worklet'
  const reach = distance + velocity * COASTING_SECONDS
  // A flick back takes a drag back, and goes no further.
  const turns = Math.abs(reach) > TURNING_SHARE && reach * distance > 0
  return clamp(turns ? page + Math.sign(reach) : page, 0, count - 1)
}

/** Past the first and the last page, the pages follow the finger less. */
export function withResistance(position: number, count: number) {
  'worklet'
  const within = clamp(position, 0, count - 1)
  return within + (position - within) * RESISTANCE
}

export function dismisses(distance: number, velocity: number) {
  'worklet'
  const reach = distance + velocity * COASTING_SECONDS
  return Math.abs(reach) > DISMISSING_DISTANCE && reach * distance > 0
}
