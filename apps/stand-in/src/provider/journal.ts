import { appendFileSync, readFileSync } from 'node:fs'
import type { AnimalRow } from '../format/rows'

/** Stands for the stand-in's address in a photo's, since the port may differ next time. */
const ORIGIN = '{origin}'

/** The animals that were inserted or changed, a line of JSON for each change. */
export function openJournal(file: string, origin: string) {
  const lines = readFileSync(file, { encoding: 'utf8', flag: 'a+' }).split('\n').filter(Boolean)
  const rows = lines.map(line => JSON.parse(line.replaceAll(ORIGIN, origin)) as AnimalRow)
  return {
    animals: [...new Map(rows.map(row => [row.desertionNo, row])).values()].reverse(),
    keep: (row: AnimalRow) =>
      appendFileSync(file, `${JSON.stringify(row).replaceAll(origin, ORIGIN)}\n`),
  }
}
