import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'drizzle-orm'
import { migrationsFolder } from '../../lib/paths'
import { rowsOf, type Db } from '../database'

type Named = Record<string, { name: string }>

/**
 * What the migrations up to this one create, or all of them. Anything else in the database is
 * someone else's.
 */
export function ownObjects(lastMigration = -1) {
  const meta = join(migrationsFolder, 'meta')
  const snapshots = readdirSync(meta).filter(name => name.endsWith('_snapshot.json'))
  const snapshot = readFileSync(join(meta, String(snapshots.sort().at(lastMigration))), 'utf8')
  const { tables, sequences } = JSON.parse(snapshot) as Record<string, Named>
  const names = (objects: Named = {}) => Object.values(objects).map(({ name }) => name)
  return { tables: names(tables), sequences: names(sequences) }
}

export type OwnObjects = ReturnType<typeof ownObjects>

/** A subquery for the ids of these tables. */
export const idsOf = (tables: string[]) =>
  sql`(select to_regclass(quote_ident(name)) from unnest(${sql.param(tables)}::text[]) name)`

/** Those that are declared, and those behind a column. The value is null until the first use. */
export const readSequences = (db: Db, { tables, sequences }: OwnObjects) =>
  rowsOf<{ name: string; value: string | null }>(
    db,
    sql`select sequencename as name, last_value::text as value from pg_sequences
        where schemaname = current_schema() and (
          sequencename = any(${sql.param(sequences)}::text[])
          or to_regclass(quote_ident(sequencename)) in
            (select objid from pg_depend where refobjid in ${idsOf(tables)}))`
  )

export async function sequenceValues(db: Db, own: OwnObjects) {
  const sequences = await readSequences(db, own)
  return Object.fromEntries(sequences.flatMap(({ name, value }) => (value ? [[name, value]] : [])))
}

export async function holdsData(db: Db) {
  const tests = ownObjects().tables.map(table => sql`exists (select from ${sql.identifier(table)})`)
  return (await rowsOf(db, sql`select 1 where ${sql.join(tests, sql` or `)}`)).length > 0
}
