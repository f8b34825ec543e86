import { usePanGesture } from 'react-native-gesture-handler'
import { useSharedValue, withDecay, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { dismisses, pageAfterSwipe, withResistance } from '@/lib/gallery/swipe'
import { canPan, isZoomed, panLimits, zoomWithin, type Point } from '@/lib/gallery/zoom'
import { GLIDE, type Stage } from './use-stage'

const ORIGIN = { x: 0, y: 0 }
/** On the web, a finger that has stopped still reports its last speed. */
const AT_REST_MS = 100

/**
 * One finger pages sideways and dismisses up or down. A zoomed photo it pans, and pages only from
 * its edge.
 */
export function useDrag(stage: Stage, onDismiss: () => void) {
  const { frame, count, page, position, finalScale, x, y, pull, layout, zoom, setZoom, goTo } =
    stage
  const job = useSharedValue<'pan' | 'page' | 'dismiss' | null>(null)
  const touched = useSharedValue<Point>(ORIGIN)
  const startPosition = useSharedValue(0)
  const movedAt = useSharedValue(0)

  function staysZoomed() {
    'worklet'
    return isZoomed({ ...zoom(), scale: finalScale.get() })
  }

  /** Puts back whatever the finger has moved, and ignores it from here on. */
  function abandon() {
    'worklet'
    if (job.get() === 'page') goTo(page.get())
    if (job.get() === 'dismiss') pull.set(withTiming(ORIGIN, GLIDE))
    job.set(null)
  }

  function coast(velocityX: number, velocityY: number) {
    'worklet'
    const limits = panLimits(layout(), zoom().scale)
    x.set(withDecay({ velocity: velocityX, clamp: [-limits.x, limits.x] }))
    y.set(withDecay({ velocity: velocityY, clamp: [-limits.y, limits.y] }))
  }

  function leave() {
    'worklet'
    const away = { x: pull.get().x, y: Math.sign(pull.get().y) * frame.height }
    pull.set(withTiming(away, GLIDE, () => scheduleOnRN(onDismiss)))
  }

  const gesture = usePanGesture({
    testID: 'viewer-drag',
    onBegin: event => {
      'worklet'
      touched.set({ x: event.x, y: event.y })
    },
    onActivate: event => {
      'worklet'
      if (event.numberOfPointers > 1) return
      const from = touched.get()
      const sideways = Math.abs(event.x - from.x) >= Math.abs(event.y - from.y)
      const pans = staysZoomed() && (!sideways || canPan(layout(), zoom(), event.x - from.x))
      job.set(pans ? 'pan' : sideways ? 'page' : 'dismiss')
      startPosition.set(position.get())
    },
    onUpdate: ({ changeX, changeY, translationX, translationY, numberOfPointers }) => {
      'worklet'
      if (numberOfPointers > 1) return
      // A finger that left a zoomed photo's edge may come back into the photo.
      if (job.get() === 'page' && staysZoomed() && canPan(layout(), zoom(), translationX)) abandon()
      // It then pans, as does the finger that is left after a pinch.
      if (job.get() === null && staysZoomed()) job.set('pan')
      movedAt.set(Date.now())
      if (job.get() === 'pan') {
        const moved = { scale: finalScale.get(), x: x.get() + changeX, y: y.get() + changeY }
        setZoom(zoomWithin(layout(), moved, ORIGIN, moved.scale))
      } else if (job.get() === 'page') {
        position.set(withResistance(startPosition.get() - translationX / frame.width, count))
      } else if (job.get() === 'dismiss') {
        pull.set({ x: translationX, y: translationY })
      }
    },
    onDeactivate: ({ canceled, translationX, translationY, ...speed }) => {
      'worklet'
      const { width } = frame
      if (canceled) return abandon()
      const moving = Date.now() - movedAt.get() < AT_REST_MS
      const { velocityX, velocityY } = moving ? speed : { velocityX: 0, velocityY: 0 }
      if (job.get() === 'pan') coast(velocityX, velocityY)
      else if (job.get() === 'page') {
        goTo(pageAfterSwipe(page.get(), count, -translationX / width, -velocityX / width))
      } else if (job.get() === 'dismiss' && dismisses(translationY, velocityY)) leave()
      else abandon()
      job.set(null)
    },
  })

  return { gesture, abandon }
}
