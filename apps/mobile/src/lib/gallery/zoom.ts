export interface Size {
  width: number
  height: number
}

/** Measured from the middle of the frame. */
export interface Point {
  x: number
  y: number
}

/** The photo is scaled about its middle, then moved by `x` and `y`. At 1 it just fits the frame. */
export interface Zoom extends Point {
  scale: number
}

export interface Layout {
  frame: Size
  /** The photo's size at a scale of 1. */
  fitted: Size
}

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }

const LEAST_DOUBLE_TAP_SCALE = 2.5

// A worklet captures its helpers where it is defined, so each comes after those that it calls.

export function clamp(value: number, least: number, most: number) {
  'worklet'
  return Math.min(Math.max(value, least), most)
}

export function layoutOf(photo: Size, frame: Size): Layout {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height)
  return { frame, fitted: { width: photo.width * scale, height: photo.height * scale } }
}

export function isZoomed({ scale }: Zoom) {
  'worklet'
  return scale > 1.01
}

/** Enough to fill the frame. It ignores the photo's pixels, so that a small one zooms in too. */
function doubleTapScale({ frame, fitted }: Layout) {
  'worklet'
  return Math.max(LEAST_DOUBLE_TAP_SCALE, frame.width / fitted.width, frame.height / fitted.height)
}

export function maxScale(layout: Layout) {
  'worklet'
  return 2 * doubleTapScale(layout)
}

/** How far the photo can move each way before its edge comes inside the frame. */
export function panLimits({ frame, fitted }: Layout, scale: number): Point {
  'worklet'
  return {
    x: Math.max(0, fitted.width * scale - frame.width) / 2,
    y: Math.max(0, fitted.height * scale - frame.height) / 2,
  }
}

/** Changes the scale, keeping the part of the photo that is at `focus` there. */
export function zoomAbout(zoom: Zoom, focus: Point, scale: number): Zoom {
  'worklet'
  const growth = scale / zoom.scale
  return {
    scale,
    x: focus.x - (focus.x - zoom.x) * growth,
    y: focus.y - (focus.y - zoom.y) * growth,
  }
}

/** As near to this scale about `focus` as the limits of scale and pan allow. */
export function zoomWithin(layout: Layout, zoom: Zoom, focus: Point, wanted: number): Zoom {
  'worklet'
  const { scale, x, y } = zoomAbout(zoom, focus, clamp(wanted, 1, maxScale(layout)))
  const limits = panLimits(layout, scale)
  return { scale, x: clamp(x, -limits.x, limits.x), y: clamp(y, -limits.y, limits.y) }
}

export function afterDoubleTap(layout: Layout, zoom: Zoom, tap: Point): Zoom {
  'worklet'
  return isZoomed(zoom) ? NO_ZOOM : zoomWithin(layout, zoom, tap, doubleTapScale(layout))
}
