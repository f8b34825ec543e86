import { useEffect, useEffectEvent } from 'react'
import { Modal } from 'react-native'
import { useTranslation } from '@/i18n'
import type { ViewerWindowProps } from './window-props'

const TURNS: Record<string, number> = { ArrowLeft: -1, ArrowRight: 1 }
const WHEEL_PIXELS_TO_DOUBLE = 250
/** A pinch on a trackpad comes as Ctrl and the wheel, in far smaller steps. */
const PINCH_PIXELS_TO_DOUBLE = 70

/** Otherwise Chrome runs an unseen fling after a swipe, and spends the next tap on stopping it. */
function claimSwipe(event: TouchEvent) {
  const onThumbnail = event.target instanceof Element && event.target.closest('button')
  if (event.cancelable && !onThumbnail) event.preventDefault()
}

/** `Modal` keeps the focus inside, gives it back afterwards, and closes on Escape. */
export function ViewerWindow({ onClose, onTurn, onZoom, children }: ViewerWindowProps) {
  const { t } = useTranslation()

  const onKey = useEffectEvent(({ key, altKey, metaKey }: KeyboardEvent) => {
    const by = TURNS[key]
    // With Alt or Command, an arrow is the browser's Back or Forward.
    if (by && !altKey && !metaKey) onTurn(by)
  })

  const onWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault()
    const toDouble = event.ctrlKey ? PINCH_PIXELS_TO_DOUBLE : WHEEL_PIXELS_TO_DOUBLE
    onZoom(2 ** (-event.deltaY / toDouble), event.clientX, event.clientY)
  })

  useEffect(() => {
    const listening = new AbortController()
    const { signal } = listening
    window.addEventListener('keydown', onKey, { signal, capture: true })
    window.addEventListener('wheel', onWheel, { signal, passive: false })
    window.addEventListener('touchmove', claimSwipe, { signal, passive: false })
    return () => listening.abort()
  }, [])

  return (
    <Modal transparent aria-label={t('gallery.viewer')} onRequestClose={onClose}>
      {children}
    </Modal>
  )
}
