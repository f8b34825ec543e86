import type { Column } from './column'
import { Rows } from './rows'

/** The rows under each value of one dimension. */
export function createPostings(
  column: Column,
  valuesOf: (trait: unknown) => readonly string[],
  rows: Rows
) {
  const byValue = new Map<string, Rows>()
  const byCode = new Map<number, Rows[]>()

  function open(value: string) {
    const posted = byValue.get(value) ?? new Rows()
    byValue.set(value, posted)
    return posted
  }

  function setsOf(row: number) {
    const code = column.codeAt(row)
    if (!byCode.has(code)) byCode.set(code, valuesOf(column.distinct[code]).map(open))
    return byCode.get(code) ?? []
  }

  const add = (row: number) => setsOf(row).forEach(posted => posted.add(row))
  const remove = (row: number) => setsOf(row).forEach(posted => posted.remove(row))

  rows.forEach(add)
  for (const posted of byValue.values()) posted.trim()
  return { add, remove, under: (value: string) => byValue.get(value) ?? new Rows() }
}

export type Postings = ReturnType<typeof createPostings>
