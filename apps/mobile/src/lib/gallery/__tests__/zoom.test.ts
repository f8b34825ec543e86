import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { dismisses, pageAfterSwipe, withResistance } from '../swipe'
import { afterDoubleTap, canPan, isZoomed, layoutOf, NO_ZOOM, zoomAbout, zoomWithin } from '../zoom'

const holds = (...property) => fc.assert(fc.property(...property), { seed: 3, numRuns: 500 })
const number = (min, max) => fc.double({ min, max, noNaN: true })
const size = (min, max) =>
  fc.record({ width: fc.integer({ min, max }), height: fc.integer({ min, max }) })

const insets = max =>
  fc.record({ top: fc.nat(max), bottom: fc.nat(max), left: fc.nat(max), right: fc.nat(max) })
const [photos, frames] = [size(1, 20_000), size(300, 1400)]
const layouts = fc.tuple(photos, frames, insets(0)).map(parts => layoutOf(...parts))
const points = fc.record({ x: number(-700, 700), y: number(-700, 700) })
const zooms = fc.record({ scale: number(0.5, 30), x: number(-9e3, 9e3), y: number(-9e3, 9e3) })

test('zooming keeps the same part of the photo at the focus', () => {
  holds(zooms, points, number(0.5, 30), (before, focus, scale) => {
    const after = zoomAbout(before, focus, scale)
    for (const axis of ['x', 'y']) {
      const partAt = zoom => (focus[axis] - zoom[axis]) / zoom.scale
      expect(partAt(after)).toBeCloseTo(partAt(before))
    }
  })
})

test('at rest, a photo of any shape covers the frame or is centred, on each axis', () => {
  holds(layouts, zooms, points, number(0, 99), (layout, from, focus, wanted) => {
    const zoom = zoomWithin(layout, from, focus, wanted)
    expect(zoom.scale).toBeGreaterThanOrEqual(1)
    for (const [axis, side] of [
      ['x', 'width'],
      ['y', 'height'],
    ]) {
      const [photo, frame] = [layout.fitted[side] * zoom.scale, layout.frame[side]]
      const nearEdge = photo / 2 - Math.abs(zoom[axis])
      expect(nearEdge).toBeGreaterThanOrEqual(Math.min(photo, frame) / 2 - 1e-6)
    }
  })
})

test('every edge of a zoomed photo pans out from under a cut-out, and only there does it page', () => {
  holds(photos, frames, insets(70), number(1.1, 5), (photo, frame, covered, scale) => {
    const layout = layoutOf(photo, frame, covered)
    const pannedTo = (far, to = scale) => zoomWithin(layout, { scale, x: far, y: far }, NO_ZOOM, to)
    for (const [way, across, down] of [
      [1, 'left', 'top'],
      [-1, 'right', 'bottom'],
    ]) {
      const zoom = pannedTo(way * 1e6)
      const gap = (side, axis) => (frame[side] - layout.fitted[side] * scale) / 2 + way * zoom[axis]
      expect(gap('width', 'x')).toBeGreaterThanOrEqual(covered[across] - 1e-6)
      expect(gap('height', 'y')).toBeGreaterThanOrEqual(covered[down] - 1e-6)
      expect(canPan(layout, zoom, way)).toBe(false)
      expect(canPan(layout, zoom, -way)).toBe(Math.abs(zoom.x) > 0.5)
    }
    expect(pannedTo(1e6, 1)).toEqual(NO_ZOOM)
  })
})

test('a double tap fills the frame with any photo, and a second one undoes it', () => {
  holds(layouts, points, (layout, tap) => {
    const zoom = afterDoubleTap(layout, NO_ZOOM, tap)
    expect(isZoomed(zoom)).toBe(true)
    for (const side of ['width', 'height']) {
      expect(layout.fitted[side] * zoom.scale).toBeGreaterThanOrEqual(layout.frame[side] - 1e-6)
    }
    expect(afterDoubleTap(layout, zoom, tap)).toEqual(NO_ZOOM)
  })
})

test('a swipe turns at most one page, the way that the finger went', () => {
  holds(fc.nat(4), number(-2, 2), number(-30, 30), (page, distance, velocity) => {
    const next = pageAfterSwipe(page, 5, distance, velocity)
    expect([page, page + Math.sign(distance)]).toContain(next)
    expect([0, 1, 2, 3, 4]).toContain(next)
  })
})

test.each([
  ['a short slow drag', 0.1, 0, false],
  ['a long slow drag', 0.5, 0, true],
  ['a short flick', 0.1, 3, true],
  ['a long drag flicked back', 0.5, -9, false],
])('%s', (_, distance, velocity, acts) => {
  expect(pageAfterSwipe(1, 3, distance, velocity)).toBe(acts ? 2 : 1)
  expect(dismisses(distance * 400, velocity * 400)).toBe(acts)
})

test('the pages resist only past either end', () => {
  expect([-1, 0.5, 3].map(position => withResistance(position, 3))).toEqual([-0.3, 0.5, 2.3])
})
