import { useRef, type ComponentRef, type ReactNode } from 'react'
import {
  ScrollView,
  StyleSheet,
  View,
  type FocusEvent,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native'
import { spacing } from '@/theme'

/** Scrolls above the keyboard, and lets a button take the first tap while it is open. */
export function FormBody({ children }: { readonly children: ReactNode }) {
  const scroller = useRef<ScrollViewInstance>(null)
  const body = useRef<ComponentRef<typeof View>>(null)
  const focused = useRef<FocusEvent['target']>(undefined)

  /** iOS leaves the field where it was when the keyboard takes its room. */
  function keepFieldInView({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (typeof focused.current !== 'object' || !body.current) return
    focused.current.measureLayout(body.current, (_left, top, _width, height) => {
      const overflow = top + height + spacing.xxl - layout.height
      if (overflow > 0) scroller.current?.scrollTo({ y: Math.min(overflow, top) })
    })
  }

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" onLayout={keepFieldInView}>
      <View
        ref={body}
        onFocus={({ target }) => (focused.current = target)}
        onBlur={() => (focused.current = undefined)}
        style={styles.body}
      >
        {children}
      </View>
    </ScrollView>
  )
}

const styles = StyleSheet.create({ body: { gap: spacing.lg, padding: spacing.lg } })
