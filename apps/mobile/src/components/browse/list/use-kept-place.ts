import { useEffect, useRef, useState, type RefObject } from 'react'
import {
  useColumns,
  type AnimalGridProps,
  type AnimalGridRef,
} from '@/components/animal/AnimalGrid'
import { keysOf } from '@/store/animal/copies'
import type { AnimalList } from '@/store/animal/list'

/** Rows are measured again over the few frames after a change. */
const SETTLES_IN_MS = 500

const rowsIn = (grid: AnimalGridRef) => grid.props.data ?? []

function topOf(grid: AnimalGridRef, key: string) {
  const layout = grid.getLayout(rowsIn(grid).findIndex(row => row.key === key))
  return layout && layout.y + grid.getFirstItemOffset()
}

/**
 * Holds the first row in view still while the list changes. FlashList's own way lets go when one of
 * that row's cards leaves, and also holds at the top, where it would hide what is new.
 */
export function useKeptPlace(ref: RefObject<AnimalGridRef | null>, list: AnimalList) {
  const columns = useColumns()
  const offset = useRef(0)
  const anchor = useRef<{ key: string; top: number; until?: number }>(null)
  /** Empty places in the first row, for the cards that left, so that no card changes column. */
  const [gaps, setGaps] = useState(0)

  useEffect(() => {
    anchor.current = null
    ref.current?.scrollToOffset({ offset: 0, animated: false })
  }, [list, ref])

  useEffect(
    () =>
      list.store.subscribe((state, before) => {
        const grid = ref.current
        if (!grid || offset.current <= 0) return
        const [was, is] = [keysOf(before.animals), keysOf(state.animals)]
        const stays = (key: string) => was.includes(key) && is.includes(key)
        const key = rowsIn(grid)
          .slice(Math.max(0, grid.getFirstVisibleIndex()))
          .find(({ animals }) => animals.length > 0 && keysOf(animals).every(stays))?.key
        const top = key === undefined ? undefined : topOf(grid, key)
        if (key === undefined || top === undefined) return
        anchor.current = { key, top }
        const left = (was.indexOf(key) - is.indexOf(key)) % columns
        setGaps(count => (count + left + columns) % columns)
      }),
    [list, ref, columns]
  )

  const props = {
    onScroll({ nativeEvent }) {
      const grid = ref.current
      offset.current = nativeEvent.contentOffset.y
      if (grid && offset.current > 0) {
        const { startIndex, endIndex } = grid.computeVisibleIndices()
        const inView = rowsIn(grid).slice(startIndex, endIndex + 1)
        const last = inView.flatMap(row => row.animals).at(-1)
        return last && list.reach(last.noticeNo)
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
  } satisfies Partial<AnimalGridProps>

  return { gaps, ...props }
}
