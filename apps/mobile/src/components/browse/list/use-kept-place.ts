import type { FlashListProps, FlashListRef } from '@shopify/flash-list'
import { useEffect, useRef, useState, type RefObject } from 'react'
import { keysOf } from '@/store/animal/copies'
import type { AnimalList } from '@/store/animal/list'

/** Rows are measured again over the few frames after a change. */
const SETTLES_IN_MS = 500

const rowKeys = <Item>({ props }: FlashListRef<Item>) =>
  Array.from(props.data ?? [], (item, index) => props.keyExtractor?.(item, index) ?? '')

function topOf<Item>(grid: FlashListRef<Item>, key: string) {
  const layout = grid.getLayout(rowKeys(grid).indexOf(key))
  return layout && layout.y + grid.getFirstItemOffset()
}

/**
 * Holds the first card in view still while the list changes. FlashList's own way lets go when that
 * card is the one to leave, and also holds at the top, where it would hide what is new.
 */
export function useKeptPlace<Item>(ref: RefObject<FlashListRef<Item> | null>, list: AnimalList) {
  const offset = useRef(0)
  const anchor = useRef<{ key: string; top: number; until?: number }>(null)
  /** Empty cells before the first card, in place of those that left, so that no card changes column. */
  const [gaps, setGaps] = useState(0)

  useEffect(() => {
    anchor.current = null
    ref.current?.scrollToOffset({ offset: 0, animated: false })
    return list.store.subscribe((state, before) => {
      const grid = ref.current
      if (!grid || offset.current <= 0) return
      const [was, is] = [keysOf(before.animals), keysOf(state.animals)]
      const key = rowKeys(grid)
        .slice(Math.max(0, grid.getFirstVisibleIndex()))
        .find(each => was.includes(each) && is.includes(each))
      const top = key === undefined ? undefined : topOf(grid, key)
      if (key === undefined || top === undefined) return
      anchor.current = { key, top }
      const columns = grid.props.numColumns ?? 1
      const left = (was.indexOf(key) - is.indexOf(key)) % columns
      setGaps(count => (count + left + columns) % columns)
    })
  }, [list, ref])

  const props = {
    onScroll({ nativeEvent }) {
      const grid = ref.current
      offset.current = nativeEvent.contentOffset.y
      if (grid && offset.current > 0) {
        const index = grid.computeVisibleIndices().endIndex
        const item = grid.props.data?.[index]
        return item && list.reach(grid.props.keyExtractor?.(item, index) ?? '')
      }
      anchor.current = null
      setGaps(0)
      list.reachTop()
    },
    onCommitLayoutEffect() {
      const [grid, held] = [ref.current, anchor.current]
      if (!grid || !held || performance.now() > (held.until ?? Infinity)) return
      const top = topOf(grid, held.key) ?? held.top
      anchor.current = { until: performance.now() + SETTLES_IN_MS, ...held, top }
      if (top === held.top) return
      offset.current += top - held.top
      grid.scrollToOffset({ offset: offset.current, animated: false })
    },
  } satisfies Partial<FlashListProps<Item>>

  return { gaps, ...props }
}
