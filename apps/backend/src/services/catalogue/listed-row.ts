import type { Listed, Shelter } from '@adoption/shared'
import { getTableColumns } from 'drizzle-orm'
import { isDeepStrictEqual } from 'node:util'
import { animals, type AnimalRow } from '../../db/schema/animals'
import type { Former } from './listing'

const {
  providerId,
  fingerprint,
  firstRevision,
  revision,
  updatedAt,
  statusChanges,
  adoptionSteps,
  photoSources,
  formerPhotos,
  ...listedColumns
} = getTableColumns(animals)

export { listedColumns }

type Instants = 'firstSeenAt' | 'missingSince'

/** The listed columns as JSON, in which an instant is text. */
export type ListedRow = Omit<Pick<AnimalRow, keyof typeof listedColumns>, Instants> &
  Pick<Listed, Instants>

/** No sort reads these. */
const {
  specialMarks,
  temperament,
  healthNotes,
  foundPlace,
  missingSince,
  formerSortKeys,
  ...sortedColumns
} = listedColumns

/** What a sync must remember of a row that it rewrites, for the walks that are under way. */
export function formerValues(old: AnimalRow, next: AnimalRow) {
  const changed = (Object.keys(sortedColumns) as (keyof AnimalRow)[])
    .filter(field => !isDeepStrictEqual(old[field], next[field]))
    .map(field => [field, old[field]] as const)
  return changed.length > 0 ? Object.fromEntries(changed) : undefined
}

/** The animal of a row, and what it was before its last changes, oldest first. */
export function readRow(row: ListedRow, shelterOf: (row: ListedRow) => Shelter) {
  const listedOf = (state: ListedRow): Listed => ({ ...state, shelter: shelterOf(state) })
  const history: Former[] = []
  let state = row
  for (const { until, ...values } of row.formerSortKeys.toReversed()) {
    state = { ...state, ...values }
    history.unshift({ until, animal: listedOf(state) })
  }
  return { animal: listedOf(row), history }
}
