import { sql } from 'drizzle-orm'
import type { MigrationMeta } from 'drizzle-orm/migrator'
import type { Db } from '../database'
import { readMigrations } from '../migrations'
import { ownObjects, sequenceValues } from './own-objects'
import type { Batch, DumpInfo } from './read'
import { refill, type Source } from './refill'

/** Lives only within a restore's transaction. */
const SCRATCH = 'adoption_restore'

async function* fromBatches(batches: AsyncIterable<Batch>): AsyncIterable<Source> {
  for await (const { table, json } of batches) {
    const name = sql.identifier(table)
    yield { table, from: sql`json_populate_recordset(null::${name}, ${json}::text::json) source` }
  }
}

const fromScratch = (table: string): Source => ({
  table,
  // Through JSON, since each schema has types of its own.
  from: sql`${sql.identifier(SCRATCH)}.${sql.identifier(table)} migrated,
    json_populate_record(null::${sql.identifier(table)}, row_to_json(migrated.*)) source`,
})

async function migrateScratch(tx: Db, migrations: MigrationMeta[]) {
  for (const statement of migrations.flatMap(migration => migration.sql)) {
    await tx.execute(statement.replaceAll('"public".', `${SCRATCH}.`))
  }
}

/**
 * Replaces every row of ours, in one transaction. The rows of an earlier release first go into a
 * copy of that release's tables, and there through the migrations since.
 */
export async function loadTables(db: Db, info: DumpInfo, batches: AsyncIterable<Batch>) {
  const migrations = readMigrations()
  const last = migrations.findIndex(({ folderMillis }) => folderMillis === info.schemaVersion)
  if (last < 0) throw new Error('A newer release made this backup. Upgrade, then restore.')
  const later = migrations.splice(last + 1)
  const own = ownObjects()

  async function refillThroughMigrations(tx: Db) {
    await tx.execute(`create schema ${SCRATCH}`)
    await tx.execute(`set local search_path to ${SCRATCH}`)
    await migrateScratch(tx, migrations)
    await refill(tx, ownObjects(last), fromBatches(batches), info.sequences)
    await migrateScratch(tx, later)
    const sequences = await sequenceValues(tx, own)
    await tx.execute('set local search_path to default')
    await refill(tx, own, own.tables.map(fromScratch), sequences)
    await tx.execute(`drop schema ${SCRATCH} cascade`)
  }

  await db.transaction(async tx => {
    if (later.length > 0) await refillThroughMigrations(tx)
    else await refill(tx, own, fromBatches(batches), info.sequences)
    for (const table of own.tables) await tx.execute(sql`analyze ${sql.identifier(table)}`)
  })
}
