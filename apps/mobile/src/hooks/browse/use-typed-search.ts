import type { AnimalFilter } from '@adoption/shared'
import { useQuery } from '@tanstack/react-query'
import { useEffect, useState } from 'react'
import type { FilterChange } from '@/lib/browse/choices'
import { useCountQuery } from './use-counts'

const PAUSE_MS = 200
const LONG_PAUSE_MS = 1200

/**
 * The search box's text, which reaches the filter after a pause. Text that finds nothing is mostly
 * half a word, so it waits longer, and the list is not emptied between two keys.
 */
export function useTypedSearch(filter: AnimalFilter, onChange: FilterChange) {
  const [text, setText] = useState(filter.q ?? '')
  const typed = text.trim() || undefined

  // A named search or a wider one changes the text from outside.
  const [applied, setApplied] = useState(filter.q)
  if (filter.q !== applied) {
    setApplied(filter.q)
    if (filter.q !== typed) setText(filter.q ?? '')
  }

  const pending = typed !== filter.q
  const countQuery = useCountQuery()
  const count = useQuery({ ...countQuery({ ...filter, q: typed }), enabled: pending && !!typed })
  const pause = !typed ? 0 : count.isError || count.data?.total ? PAUSE_MS : LONG_PAUSE_MS

  useEffect(() => {
    if (!pending) return
    const timer = setTimeout(() => onChange({ q: typed }), pause)
    return () => clearTimeout(timer)
  }, [pending, typed, pause, onChange])

  return { text, typed, setText, applyNow: () => pending && onChange({ q: typed }) }
}
