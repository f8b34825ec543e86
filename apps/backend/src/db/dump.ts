import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql, type SQL } from 'drizzle-orm'
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator'
import { migrationsFolder } from '../lib/paths'
import type { Db } from './database'

const BATCH_ROWS = 1000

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

type Named = Record<string, { name: string }>

const rowsOf = async <Row>(db: Db, query: SQL) =>
  ((await db.execute(query)) as { rows: Row[] }).rows

/** What the migrations create. Anything else in the database is someone else's. */
function ownObjects() {
  const meta = join(migrationsFolder, 'meta')
  const snapshots = readdirSync(meta).filter(name => name.endsWith('_snapshot.json'))
  const latest = readFileSync(join(meta, String(snapshots.sort().at(-1))), 'utf8')
  const { tables, enums, sequences } = JSON.parse(latest) as Record<string, Named>
  const names = (objects: Named = {}) => Object.values(objects).map(({ name }) => name)
  return { table: names(tables), type: names(enums), sequence: names(sequences) }
}

/** Hands over every row as of one instant. The embedded database does nothing else meanwhile. */
export function dumpTables(db: Db, take: (batch: Batch) => Promise<void>): Promise<DumpInfo> {
  const migrations = readMigrationFiles({ migrationsFolder })
  return db.transaction(
    async tx => {
      for (const table of ownObjects().table) {
        await tx.execute(sql`
          declare dump cursor for
          select row_to_json(dumped.*)::text as json from ${sql.identifier(table)} dumped`)
        for (;;) {
          const rows = await rowsOf<{ json: string }>(tx, sql.raw(`fetch ${BATCH_ROWS} from dump`))
          if (rows.length === 0) break
          await take({ table, json: `[${rows.map(({ json }) => json).join(',\n')}]` })
        }
        await tx.execute(sql`close dump`)
      }
      const sequences = await rowsOf<{ name: string; value: string }>(
        tx,
        sql`select sequencename as name, last_value::text as value from pg_sequences
            where schemaname = 'public' and last_value is not null`
      )
      return {
        schemaVersion: Math.max(...migrations.map(({ folderMillis }) => folderMillis)),
        sequences: Object.fromEntries(sequences.map(({ name, value }) => [name, value])),
      }
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' }
  )
}

export async function holdsData(db: Db) {
  const tests = ownObjects().table.map(table => sql`exists (select from ${sql.identifier(table)})`)
  return (await rowsOf(db, sql`select 1 where ${sql.join(tests, sql` or `)}`)).length > 0
}

async function apply(tx: Db, migrations: MigrationMeta[]) {
  for (const statement of migrations.flatMap(migration => migration.sql)) {
    await tx.execute(sql.raw(statement))
  }
}

/** Lets the work fill tables in any order, and checks their references afterwards. */
async function withoutForeignKeys(tx: Db, work: () => Promise<void>) {
  const keys = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname,
            pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`
  )
  for (const key of keys) await tx.execute(sql.raw(key.drop))
  await work()
  for (const key of keys) await tx.execute(sql.raw(key.add))
}

async function insert(tx: Db, { table, json }: Batch) {
  const stored = await rowsOf<{ name: string }>(
    tx,
    sql`select attname as name from pg_attribute where attrelid = quote_ident(${table})::regclass
        and attnum > 0 and not attisdropped and attgenerated = ''`
  )
  const columns = sql.join(
    stored.map(({ name }) => sql.identifier(name)),
    sql`, `
  )
  const name = sql.identifier(table)
  await tx.execute(sql`
    insert into ${name} (${columns}) overriding system value
    select ${columns} from json_populate_recordset(null::${name}, ${json}::text::json)`)
}

/**
 * Replaces every table, in one transaction. The rows go into the schema of their own release, and
 * then through the migrations since.
 */
export async function loadTables(db: Db, info: DumpInfo, batches: AsyncIterable<Batch>) {
  const migrations = readMigrationFiles({ migrationsFolder })
  const applied =
    migrations.findIndex(({ folderMillis }) => folderMillis === info.schemaVersion) + 1
  if (applied === 0) throw new Error('A newer release made this backup. Upgrade, then restore.')

  await db.transaction(async tx => {
    for (const [kind, names] of Object.entries(ownObjects())) {
      for (const name of names) {
        await tx.execute(sql`drop ${sql.raw(kind)} if exists ${sql.identifier(name)} cascade`)
      }
    }
    await apply(tx, migrations.slice(0, applied))
    await withoutForeignKeys(tx, async () => {
      for await (const batch of batches) await insert(tx, batch)
    })
    for (const [name, value] of Object.entries(info.sequences)) {
      await tx.execute(sql`select setval(to_regclass(quote_ident(${name})), ${value}::bigint)`)
    }
    await apply(tx, migrations.slice(applied))
  })
  await db.execute(sql`analyze`)
}

/** Whether a server, perhaps on another machine, is connected to this PostgreSQL database. */
export async function hasOtherServers(db: Db) {
  const others = await rowsOf(
    db,
    sql`select 1 from pg_stat_activity where datname = current_database()
        and application_name like 'adoption %'
        and application_name <> current_setting('application_name')`
  )
  return others.length > 0
}
