import { sql, type SQL } from 'drizzle-orm'
import { rowsOf, type Db } from '../database'
import { idsOf, readSequences, type OwnObjects } from './own-objects'
import type { DumpInfo } from './read'

/** Rows for a table, as the rest of a `FROM` clause in which they are called `source`. */
export interface Source {
  table: string
  from: SQL
}

const listOf = (names: string[], prefix = sql``) =>
  sql.join(
    names.map(name => sql`${prefix}${sql.identifier(name)}`),
    sql`, `
  )

/**
 * Lets the work fill tables in any order, and checks the references to them afterwards. Someone
 * else's rows are thus never deleted in cascade: if they would lose their target, it all fails.
 */
async function withoutReferencesTo(tx: Db, tables: string[], work: () => Promise<void>) {
  const keys = await rowsOf<{ drop: string; add: string }>(
    tx,
    sql`select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
          format('alter table %s add constraint %I %s', conrelid::regclass, conname,
            pg_get_constraintdef(oid)) as add
        from pg_constraint where contype = 'f' and conparentid = 0 and confrelid in ${idsOf(tables)}`
  )
  for (const key of keys) await tx.execute(sql.raw(key.drop))
  await work()
  for (const key of keys) await tx.execute(sql.raw(key.add))
}

async function insert(tx: Db, { table, from }: Source) {
  const stored = await rowsOf<{ name: string }>(
    tx,
    sql`select attname as name from pg_attribute where attrelid = quote_ident(${table})::regclass
        and attnum > 0 and not attisdropped and attgenerated = ''`
  )
  const columns = stored.map(({ name }) => name)
  await tx.execute(sql`
    insert into ${sql.identifier(table)} (${listOf(columns)}) overriding system value
    select ${listOf(columns, sql`source.`)} from ${from}`)
}

/** Replaces what our tables hold. They stay, with any views, grants and indexes that others added. */
export async function refill(
  tx: Db,
  own: OwnObjects,
  sources: AsyncIterable<Source> | Source[],
  sequences: DumpInfo['sequences']
) {
  await withoutReferencesTo(tx, own.tables, async () => {
    await tx.execute(sql`truncate ${listOf(own.tables, sql`only `)}`)
    for await (const source of sources) {
      if (!own.tables.includes(source.table)) {
        throw new Error(`The backup holds an unknown table, ${source.table}.`)
      }
      await insert(tx, source)
    }
  })
  for (const { name } of await readSequences(tx, own)) {
    // A rollback undoes `setval` only after a restart in the same transaction.
    await tx.execute(sql`alter sequence ${sql.identifier(name)} restart`)
    const value = sequences[name]
    if (value) await tx.execute(sql`select setval(quote_ident(${name}), ${value}::bigint)`)
  }
}
