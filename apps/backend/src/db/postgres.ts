import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Database } from './database'
import { migrationsFolder } from './migrations-folder'

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const pool = new pg.Pool({ connectionString })
  pool.on('error', err => log.warn({ err }, 'Lost a database connection'))
  const listener = new pg.Client({ connectionString })
  await listener.connect()
  const db = drizzle({ client: pool })

  const exclusively: Database['exclusively'] = async (name, work) => {
    const holder = await pool.connect()
    try {
      await holder.query('select pg_advisory_lock(hashtext($1))', [name])
      return await work()
    } finally {
      // Ending the session releases its lock.
      holder.release(true)
    }
  }
  await exclusively('migrations', () => migrate(db, { migrationsFolder }))

  return {
    db,
    pool,
    executeSql: (text, values) => pool.query(text, values),
    async listen(channel, handler) {
      listener.on('notification', event => event.channel === channel && handler(event.payload))
      await listener.query(`listen ${pg.escapeIdentifier(channel)}`)
    },
    exclusively,
    async close() {
      await listener.end()
      await pool.end()
    },
  }
}
