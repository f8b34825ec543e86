import { getTableColumns, sql } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { animals, type AnimalRow } from '../../db/schema/animals'
import { advance } from '../../db/sync-state'
import { firstRow, revisedRow, type AnimalState } from './history'
import { keyIssuer } from './keys'

const columns = Object.entries(getTableColumns(animals))
const recordType = sql.raw(columns.map(([key, type]) => `"${key}" ${type.getSQLType()}`).join())
const everyColumn = Object.fromEntries(
  columns
    .filter(([, column]) => !column.primary)
    .map(([key, { name }]) => [key, sql.raw(`excluded."${name}"`)])
)

/** The rows travel as one JSON parameter, which is many times quicker than one for each value. */
const upsert = (tx: Db, rows: AnimalRow[]) =>
  tx
    .insert(animals)
    .select(
      sql`select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as r(${recordType})`
    )
    .onConflictDoUpdate({ target: animals.providerId, set: everyColumn })

/** Writes new and changed animals as one revision. */
export async function storeAnimals(tx: Db, states: AnimalState[], at: Date) {
  const revision = await advance(tx, 'revision')
  const providerIds = states.map(state => state.providerId)
  const stored = await tx.select().from(animals).where(isAnyOf(animals.providerId, providerIds))
  const storedById = new Map(stored.map(row => [row.providerId, row]))
  const issueKey = await keyIssuer(
    tx,
    states.map(state => state.displayNoticeNo)
  )

  const added: AnimalRow[] = []
  const revised: { old: AnimalRow; row: AnimalRow }[] = []
  // Oldest first, so that of two animals with one number the earlier keeps it plain.
  for (const state of states.toReversed()) {
    const old = storedById.get(state.providerId)
    if (old) revised.push({ old, row: revisedRow(old, state, revision, at) })
    else added.push(firstRow(await issueKey(state.displayNoticeNo), state, revision, at))
  }
  const updated = revised.map(({ row }) => row)
  await upsert(tx, [...added, ...updated])

  const withMore = (changes: 'statusChanges' | 'noticeChanges') =>
    revised.flatMap(({ old, row }) => (row[changes].length > old[changes].length ? row : []))
  return {
    added,
    updated,
    statusChanged: withMore('statusChanges'),
    noticeChanged: withMore('noticeChanges'),
  }
}
