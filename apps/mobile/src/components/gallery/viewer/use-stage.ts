import { useEffect } from 'react'
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { layoutOf, NO_ZOOM, type Point, type Size, type Zoom } from '@/lib/gallery/zoom'

export const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) }

/** The share of the frame's height that a pull takes to clear the backdrop. */
const CLEARING_PULL = 0.5

interface Options {
  frame: Size
  /** By page; unknown until a photo has loaded. */
  sizes: (Size | undefined)[]
  initialIndex: number
  onIndexChange: (index: number) => void
}

/** Where the viewer's photos are. The values live on the UI thread, which alone decides the page. */
export function useStage({ frame, sizes, initialIndex, onIndexChange }: Options) {
  const layouts = sizes.map(size => size && layoutOf(size, frame))
  const page = useSharedValue(initialIndex)
  /** In pages, so that it stays right when the phone is turned. */
  const position = useSharedValue(initialIndex)
  const scale = useSharedValue(1)
  /** Where `scale` ends up, while it is gliding. */
  const finalScale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  const pull = useSharedValue<Point>({ x: 0, y: 0 })
  /** From 0 at rest to 1 when the photo is pulled well away. */
  const dismissal = useDerivedValue(() =>
    Math.min(1, Math.abs(pull.get().y) / (frame.height * CLEARING_PULL))
  )

  useEffect(() => {
    scale.set(1)
    finalScale.set(1)
    x.set(0)
    y.set(0)
  }, [frame.width, frame.height, scale, finalScale, x, y])

  function layout() {
    'worklet'
    return layouts[page.get()] ?? { frame, fitted: frame }
  }

  function zoom(): Zoom {
    'worklet'
    return { scale: scale.get(), x: x.get(), y: y.get() }
  }

  function setZoom(to: Zoom) {
    'worklet'
    finalScale.set(to.scale)
    scale.set(to.scale)
    x.set(to.x)
    y.set(to.y)
  }

  function glideZoom(to: Zoom) {
    'worklet'
    finalScale.set(to.scale)
    scale.set(withTiming(to.scale, GLIDE))
    x.set(withTiming(to.x, GLIDE))
    y.set(withTiming(to.y, GLIDE))
  }

  function fromMiddle(left: number, top: number): Point {
    'worklet'
    return { x: left - frame.width / 2, y: top - frame.height / 2 }
  }

  /** Glides to a neighbour, and jumps to any page further off. */
  function goTo(index: number) {
    'worklet'
    const distance = Math.abs(index - page.get())
    position.set(distance > 1 ? index : withTiming(index, GLIDE))
    if (distance === 0) return
    page.set(index)
    setZoom(NO_ZOOM)
    scheduleOnRN(onIndexChange, index)
  }

  const values = {
    frame,
    count: sizes.length,
    page,
    position,
    scale,
    finalScale,
    x,
    y,
    pull,
    dismissal,
  }
  return { ...values, layout, zoom, setZoom, glideZoom, fromMiddle, goTo }
}

export type Stage = ReturnType<typeof useStage>
