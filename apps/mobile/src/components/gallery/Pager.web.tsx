import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useLayoutEffect, useRef, type CSSProperties, type FocusEvent } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from '@/components/ui/IconButton'
import { useTranslation } from '@/i18n'
import { spacing, TOUCH_TARGET } from '@/theme'
import { turnPage, type PagerProps } from './paging'

const pageIn = ({ scrollLeft, clientWidth }: Element) => Math.round(scrollLeft / clientWidth)

/** A mouse cannot drag a scroller, so it gets arrows. */
const hasMouse = window.matchMedia('(hover: hover)').matches

export function Pager({ renderPage, ...paging }: PagerProps) {
  const { t } = useTranslation()
  const { index, count, onIndexChange } = paging
  const scroller = useRef<HTMLDivElement>(null)
  // Remembered, since reading it from the element at mount would force a layout.
  const shown = useRef(0)

  useLayoutEffect(() => {
    const element = scroller.current
    if (element && shown.current !== index) element.scrollLeft = index * element.clientWidth
    shown.current = index
  }, [index])

  function onScroll(element: Element) {
    if (element.clientWidth === 0 || pageIn(element) === shown.current) return
    shown.current = pageIn(element)
    onIndexChange(shown.current)
  }

  /** A closing viewer gives the focus back to the page that opened it, which would scroll there. */
  function onFocus({ currentTarget, relatedTarget }: FocusEvent) {
    if (!relatedTarget) currentTarget.children[index]?.querySelector('button')?.focus()
  }

  const arrow = (by: number) => (
    <IconButton
      icon={by < 0 ? ChevronLeft : ChevronRight}
      label={t(by < 0 ? 'gallery.previous' : 'gallery.next')}
      color="onScrim"
      disc="scrim"
      onPress={() => turnPage(paging, by)}
      style={[styles.arrow, by < 0 ? styles.previous : styles.next]}
    />
  )

  return (
    <>
      <div
        ref={scroller}
        style={track}
        onFocus={onFocus}
        onScroll={event => onScroll(event.currentTarget)}
      >
        {Array.from({ length: count }, (_, page) => (
          <div key={page} style={slide}>
            {renderPage(page)}
          </div>
        ))}
      </div>
      {hasMouse && index > 0 && arrow(-1)}
      {hasMouse && index < count - 1 && arrow(1)}
    </>
  )
}

const track: CSSProperties = {
  display: 'flex',
  height: '100%',
  overflowX: 'auto',
  overscrollBehaviorX: 'contain',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
}

const slide: CSSProperties = {
  display: 'flex',
  flex: '0 0 100%',
  scrollSnapAlign: 'start',
  scrollSnapStop: 'always',
}

const styles = StyleSheet.create({
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_TARGET / 2 },
  previous: { left: spacing.sm },
  next: { right: spacing.sm },
})
