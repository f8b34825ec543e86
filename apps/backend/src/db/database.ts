import type { SQL } from 'drizzle-orm'
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core'
import type { Pool } from 'pg'

/** The database or a transaction in it. */
export type Db = PgDatabase<PgQueryResultHKT>

export const rowsOf = async <Row>(db: Db, query: SQL) =>
  ((await db.execute(query)) as { rows: Row[] }).rows

/** What the server needs of either engine. */
export interface Database {
  db: Db
  /** Only on PostgreSQL, where other servers may share the database. */
  pool?: Pool
  executeSql: (text: string, values?: unknown[]) => Promise<{ rows: unknown[] }>
  /**
   * Hears `pg_notify` on a channel, from any server, this one included. After a lost connection the
   * handler is called with no payload, since it may have missed some.
   */
  listen: (channel: string, handler: (payload?: string) => void) => Promise<void>
  /** Runs the work while holding the named lock, waiting for any server that holds it. */
  exclusively: <T>(name: string, work: () => Promise<T>) => Promise<T>
  /** Runs work that only reads, and sees no write. On the embedded database, writes wait for it. */
  snapshot: <T>(work: (db: Db) => Promise<T>) => Promise<T>
  migrate: () => Promise<void>
  close: () => Promise<void>
}
