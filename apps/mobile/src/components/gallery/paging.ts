import type { ReactNode } from 'react'

export interface Paging {
  readonly index: number
  readonly count: number
  readonly onIndexChange: (index: number) => void
}

export interface PagerProps extends Paging {
  readonly renderPage: (page: number) => ReactNode
}

/** Turns by so many pages, unless that would pass either end. */
export function turnPage({ index, count, onIndexChange }: Paging, by: number) {
  if (index + by >= 0 && index + by < count) onIndexChange(index + by)
}
