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
  /** The middle of the frame, which no camera cut-out or system bar covers. */
  clear: Size
}

type Insets = Record<'top' | 'bottom' | 'left' | 'right', number>

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 }

const LEAST_DOUBLE_TAP_SCALE = 2.5

// A worklet captures its helpers where it is defined, so each comes after those that it calls.

export function clamp(value: number, least: number, most: number) {
  'worklet'
  return Math.min(Math.max(value, least), most)
}

export function layoutOf(photo: Size, frame: Size, insets: Insets): Layout {
  const scale = Math.min(frame.width / photo.width, frame.height / photo.height)
  return {
    frame,
    fitted: { width: photo.width * scale, height: photo.height * scale },
    clear: {
      width: frame.width - 2 * Math.max(insets.left, insets.right),
      height: frame.height - 2 * Math.max(insets.top, insets.bottom),
    },
  }
}

export function isZoomed({ scale }: Pick<Zoom, 'scale'>) {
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

/** How far a zoomed photo can move each way before its edge comes inside the clear area. */
export function panLimits({ clear, fitted }: Layout, scale: number): Point {
  'worklet'
  if (!isZoomed({ scale })) return { x: 0, y: 0 }
  return {
    x: Math.max(0, fitted.width * scale - clear.width) / 2,
    y: Math.max(0, fitted.height * scale - clear.height) / 2,
  }
}

/** Whether a finger that moves sideways by this much brings more of the photo into view. */
export function canPan(layout: Layout, { scale, x }: Zoom, by: number) {
  'worklet'
  return by !== 0 && x * Math.sign(by) < panLimits(layout, scale).x - 1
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
