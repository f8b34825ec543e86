import { useEffect, useEffectEvent, useLayoutEffect } from 'react'
import { Easing, useDerivedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import type { EdgeInsets } from 'react-native-safe-area-context'
import { scheduleOnRN } from 'react-native-worklets'
import { layoutOf, NO_ZOOM, type Point, type Size, type Zoom } from '@/lib/gallery/zoom'

export const GLIDE = { duration: 260, easing: Easing.out(Easing.cubic) }

/** The share of the frame's height that a pull takes to clear the backdrop. */
const CLEARING_PULL = 0.5

interface Options {
  frame: Size
  insets: EdgeInsets
  /** A size is unknown until its photo has loaded. */
  pages: { path: string; size?: Size }[]
  index: number
  onIndexChange: (index: number) => void
}

/** Where the viewer's photos are. The values live on the UI thread, which alone turns the page. */
export function useStage({ frame, insets, pages, index, onIndexChange }: Options) {
  const layouts = pages.map(({ size }) => size && layoutOf(size, frame, insets))
  const unknownLayout = layoutOf(frame, frame, insets)
  const page = useSharedValue(index)
  /** In pages, so that it stays right when the phone is turned. */
  const position = useSharedValue(index)
  const scale = useSharedValue(1)
  /** Where `scale` ends up, while it is gliding. */
  const finalScale = useSharedValue(1)
  const x = useSharedValue(0)
  const y = useSharedValue(0)
  /** The page that was last turned from, which zooms out as it goes. */
  const leftPage = useSharedValue(-1)
  const leftZoom = useSharedValue(NO_ZOOM)
  const pull = useSharedValue<Point>({ x: 0, y: 0 })
  /** From 0 at rest to 1 when the photo is pulled well away. */
  const dismissal = useDerivedValue(() =>
    Math.min(1, Math.abs(pull.get().y) / (frame.height * CLEARING_PULL))
  )

  const order = pages.map(({ path }) => path).join()
  const followPhoto = useEffectEvent(() => {
    if (page.get() === index) return
    page.set(index)
    position.set(index)
  })
  useLayoutEffect(() => followPhoto(), [order])

  const path = pages[index]?.path
  useEffect(() => {
    scale.set(1)
    finalScale.set(1)
    x.set(0)
    y.set(0)
  }, [path, frame.width, frame.height, scale, finalScale, x, y])

  function layout() {
    'worklet'
    return layouts[page.get()] ?? unknownLayout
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
  function goTo(next: number) {
    'worklet'
    const distance = Math.abs(next - page.get())
    position.set(distance > 1 ? next : withTiming(next, GLIDE))
    if (distance === 0) return
    leftPage.set(page.get())
    leftZoom.set(zoom())
    leftZoom.set(withTiming({ ...NO_ZOOM }, GLIDE))
    page.set(next)
    setZoom(NO_ZOOM)
    scheduleOnRN(onIndexChange, next)
  }

  const values = {
    frame,
    count: pages.length,
    page,
    position,
    scale,
    finalScale,
    x,
    y,
    leftPage,
    leftZoom,
    pull,
    dismissal,
  }
  return { ...values, layout, zoom, setZoom, glideZoom, fromMiddle, goTo }
}

export type Stage = ReturnType<typeof useStage>
