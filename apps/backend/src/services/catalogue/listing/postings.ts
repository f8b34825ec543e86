import type { Column } from './column'
import { numbersOf, Rows } from './rows'

/** The rows under each value of one dimension. */
export function createPostings(
  column: Column,
  valuesOf: (trait: unknown) => readonly string[],
  rows: Rows
) {
  const byValue = new Map<string, Rows>()
  const byCode = new Array<Rows[] | undefined>(column.distinct.length)

  function open(value: string) {
    const posted = byValue.get(value) ?? new Rows()
    byValue.set(value, posted)
    return posted
  }

  function setsOf(row: number) {
    const code = column.codeAt(row)
    return (byCode[code] ??= valuesOf(column.distinct[code]).map(open))
  }

  const add = (row: number) => setsOf(row).forEach(posted => posted.add(row))
  const remove = (row: number) => setsOf(row).forEach(posted => posted.remove(row))

  numbersOf(rows).forEach(add)
  for (const posted of byValue.values()) posted.trim()
  return { add, remove, under: (value: string) => byValue.get(value) ?? new Rows() }
}

export type Postings = ReturnType<typeof createPostings>
