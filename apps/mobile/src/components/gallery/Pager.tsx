import { useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import PagerView from 'react-native-pager-view'
import type { PagerProps } from './paging'

export function Pager({ index, count, onIndexChange, renderPage }: PagerProps) {
  const pager = useRef<PagerView>(null)
  const shown = useRef(index)
  const [initialPage] = useState(index)
  // On its way to `initialPage` the pager may draw and report page 0, or report nothing at all.
  const [arrived, setArrived] = useState(initialPage === 0)

  useEffect(() => {
    if (shown.current === index) return
    shown.current = index
    pager.current?.setPageWithoutAnimation(index)
  }, [index])

  function onSelected(page: number) {
    if (!arrived && page === 0) return
    setArrived(true)
    if (shown.current === page) return
    shown.current = page
    onIndexChange(page)
  }

  return (
    <PagerView
      ref={pager}
      testID="pager"
      initialPage={initialPage}
      onPageSelected={({ nativeEvent }) => onSelected(nativeEvent.position)}
      onPageScrollStateChanged={({ nativeEvent }) => {
        if (nativeEvent.pageScrollState === 'dragging') setArrived(true)
      }}
      style={styles.pager}
    >
      {Array.from({ length: count }, (_, page) => (
        <View key={page} collapsable={false}>
          {(arrived || page > 0 || index === 0) && renderPage(page)}
        </View>
      ))}
    </PagerView>
  )
}

const styles = StyleSheet.create({ pager: { flex: 1 } })
