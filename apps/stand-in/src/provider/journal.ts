import { appendFileSync, readFileSync } from 'node:fs'
import type { AnimalRow } from '../format/rows'

/** Stands for the stand-in's address in a photo's, since the port may differ next time. */
const ORIGIN = '{origin}'

/** The animals that were inserted, changed or withdrawn, a line of JSON for each change. */
export function openJournal(file: string, origin: string) {
  const lines = readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split('\n').filter(Boolean)
  const rows = lines.map(line => JSON.parse(line.replaceAll(ORIGIN, origin)) as AnimalRow)
  const latest = [...new Map(rows.map(row => [row.desertionNo, row])).values()].reverse()
  return {
    animals: latest.map(({ withdrawn: _mark, ...row }) => row),
    withdrawn: latest.filter(row => row.withdrawn).map(row => row.desertionNo),
    keep(row: AnimalRow, isWithdrawn = false) {
      const line = JSON.stringify(isWithdrawn ? { ...row, withdrawn: 'yes' } : row)
      appendFileSync(file, `${line.replaceAll(origin, ORIGIN)}\n`)
    },
  }
}
