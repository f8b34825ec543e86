import { randomUUID } from 'node:crypto'
import { sql } from 'drizzle-orm'
import type { Client } from 'pg'
import { rowsOf, type Db } from '../database'

/** What one server's connections call themselves. */
export const newSessionName = () => `adoption ${randomUUID()}`

/** Whether a server, perhaps on another machine, is connected to this database. */
export async function hasOtherServers(db: Db) {
  const others = await rowsOf(
    db,
    sql`select 1 from pg_stat_activity where datname = current_database()
        and application_name like 'adoption %'
        and application_name <> current_setting('application_name')`
  )
  return others.length > 0
}

/** PostgreSQL may not have heard that they were cut, and would keep their locks for hours. */
export async function endFormerSessions(client: Client, name: string) {
  await client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where application_name = $1 and pid <> pg_backend_pid()`,
    [name]
  )
}
