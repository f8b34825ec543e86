import { sql } from 'drizzle-orm'
import { rowsOf, type Database, type Db } from '../database'
import { readMigrations } from '../migrations'
import { ownObjects, sequenceValues } from './own-objects'

/** 128 kB. On the embedded database, this is what another query may have to wait for. */
const BATCH_PAGES = 16

/** Rows of one table, as the text of a JSON array. Only the database reads and writes that text. */
export interface Batch {
  table: string
  json: string
}

export interface DumpInfo {
  /** The time stamp of the last migration that the rows had been through. */
  schemaVersion: number
  sequences: Record<string, string>
}

/** By pages, since a cursor's transaction would have the embedded database to itself. */
async function* batchesOf(db: Db, table: string): AsyncIterable<Batch> {
  const starts = await rowsOf<{ page: number }>(
    db,
    sql`select page::int from generate_series(0,
          pg_relation_size(quote_ident(${table})) / current_setting('block_size')::int,
          ${BATCH_PAGES}::int) page`
  )
  for (const { page } of starts) {
    const [batch] = await rowsOf<{ json: string | null }>(
      db,
      sql`select json_agg(dumped.*)::text as json from ${sql.identifier(table)} dumped
          where ctid >= ${`(${page},0)`}::tid and ctid < ${`(${page + BATCH_PAGES},0)`}::tid`
    )
    if (batch?.json) yield { table, json: batch.json }
  }
}

/** Hands over every row as of one instant. */
export function dumpTables(database: Database, take: (batch: Batch) => Promise<void>) {
  const own = ownObjects()
  const schemaVersion = Math.max(...readMigrations().map(({ folderMillis }) => folderMillis))
  return database.snapshot<DumpInfo>(async db => {
    for (const table of own.tables) {
      for await (const batch of batchesOf(db, table)) await take(batch)
    }
    return { schemaVersion, sequences: await sequenceValues(db, own) }
  })
}
