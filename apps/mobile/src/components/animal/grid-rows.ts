import type { Animal } from '@adoption/shared'
import type { ReactElement } from 'react'

const ROWS_BEFORE_INTERLUDE = 2

/** Cards side by side. Without any it holds a heading, or else the interlude. */
export interface Row {
  key: string
  animals: Animal[]
  heading?: ReactElement
}

interface Layout {
  columns: number
  gaps: number
  hasInterlude: boolean
  headings?: ReadonlyMap<string, ReactElement>
}

export function rowsOf(
  animals: readonly Animal[],
  { columns, gaps, hasInterlude, headings }: Layout
) {
  const rows: Row[] = []
  let room = 0
  for (const animal of animals) {
    const key = animal.noticeNo
    const heading = headings?.get(key)
    if (heading) rows.push({ key: `above ${key}`, animals: [], heading })
    if (heading || room === 0) {
      room = rows.length === 0 ? columns - (gaps % columns) : columns
      rows.push({ key, animals: [] })
    }
    rows.at(-1)?.animals.push(animal)
    room--
  }
  if (hasInterlude && rows.length > 0) {
    rows.splice(ROWS_BEFORE_INTERLUDE, 0, { key: 'interlude', animals: [] })
  }
  return rows
}
