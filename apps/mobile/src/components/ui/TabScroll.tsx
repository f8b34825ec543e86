import { useScrollToTop } from '@react-navigation/native'
import { useRef, type ComponentRef, type ReactNode } from 'react'
import { ScrollView } from 'react-native'

/** A tab's content that is not a list. A tap on the tab leads to its top. */
export function TabScroll({ children }: { readonly children: ReactNode }) {
  const ref = useRef<ComponentRef<typeof ScrollView>>(null)
  useScrollToTop(ref)
  return <ScrollView ref={ref}>{children}</ScrollView>
}
