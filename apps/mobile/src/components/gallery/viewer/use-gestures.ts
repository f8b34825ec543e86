import {
  useCompetingGestures,
  useExclusiveGestures,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler'
import { useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import {
  afterDoubleTap,
  clamp,
  maxScale,
  zoomAbout,
  zoomWithin,
  type Point,
} from '@/lib/gallery/zoom'
import { useDrag } from './use-drag'
import type { Stage } from './use-stage'

/** How far a pinch can pass either limit of scale before it springs back. */
const OVERSHOOT = 1.4
const TAP_SLOP = 10
const DOUBLE_TAP_SLOP = 40
const DOUBLE_TAP_MS = 250

interface Options {
  /** False for a failed photo. On the web, disabling a gesture would hand swipes to the browser. */
  zoomable: boolean
  onTap: () => void
  onDismiss: () => void
}

export function useGestures(stage: Stage, { zoomable, onTap, onDismiss }: Options) {
  const { layout, zoom, setZoom, glideZoom, fromMiddle } = stage
  const { gesture: drag, abandon: abandonDrag } = useDrag(stage, onDismiss)
  const focus = useSharedValue<Point>({ x: 0, y: 0 })

  const pinch = usePinchGesture({
    testID: 'viewer-pinch',
    onActivate: ({ focalX, focalY }) => {
      'worklet'
      abandonDrag()
      focus.set(fromMiddle(focalX, focalY))
    },
    onUpdate: ({ focalX, focalY, scaleChange, numberOfPointers }) => {
      'worklet'
      // When one finger lifts first, the focus jumps to the other.
      if (!zoomable || numberOfPointers === 1) return
      const [from, to] = [focus.get(), fromMiddle(focalX, focalY)]
      const scale = clamp(zoom().scale * scaleChange, 1 / OVERSHOOT, maxScale(layout()) * OVERSHOOT)
      const { x, y } = zoomAbout(zoom(), from, scale)
      setZoom({ scale, x: x + to.x - from.x, y: y + to.y - from.y })
      focus.set(to)
    },
    onDeactivate: () => {
      'worklet'
      glideZoom(zoomWithin(layout(), zoom(), focus.get(), zoom().scale))
    },
  })

  const doubleTap = useTapGesture({
    testID: 'viewer-double-tap',
    numberOfTaps: 2,
    maxDelay: DOUBLE_TAP_MS,
    maxDistance: DOUBLE_TAP_SLOP,
    onActivate: ({ x, y }) => {
      'worklet'
      if (zoomable) glideZoom(afterDoubleTap(layout(), zoom(), fromMiddle(x, y)))
    },
  })

  // A press on Retry has already made the page zoomable by the time its tap is recognised.
  const tapCounts = useSharedValue(false)
  const tap = useTapGesture({
    testID: 'viewer-tap',
    maxDistance: TAP_SLOP,
    onBegin: () => {
      'worklet'
      tapCounts.set(zoomable)
    },
    onActivate: () => {
      'worklet'
      if (tapCounts.get()) scheduleOnRN(onTap)
    },
  })

  return useCompetingGestures(
    useSimultaneousGestures(drag, pinch),
    useExclusiveGestures(doubleTap, tap)
  )
}
