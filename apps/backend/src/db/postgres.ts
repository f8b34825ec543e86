import { randomUUID } from 'node:crypto'
import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import { migrationsFolder } from '../lib/paths'
import type { Database } from './database'
import { openListener } from './listener'
import { createTurns } from './turns'

export async function openPostgres(connectionString: string, log: Logger): Promise<Database> {
  const options = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    // A restore looks for this name to tell whether a server is running.
    application_name: `adoption ${randomUUID()}`,
  }
  const listener = await openListener(options, log).catch((error: Error) => {
    throw new Error(`DATABASE_URL: could not connect (${error.message})`)
  })
  // Unheard, the error of a dropped connection would end the process.
  const onLost = (err: Error) => log.warn({ err }, 'Lost a database connection')
  const pool = new pg.Pool(options)
    .on('error', () => {})
    .on('connect', client => client.on('error', onLost))
  const db = drizzle({ client: pool })
  const turns = createTurns()

  const exclusively: Database['exclusively'] = (name, work) =>
    turns.take(name, async () => {
      const holder = await pool.connect()
      try {
        await holder.query('select pg_advisory_lock(hashtext($1))', [name])
        return await work()
      } finally {
        // Ending the session releases its lock.
        holder.release(true)
      }
    })
  await exclusively('migrations', () => migrate(db, { migrationsFolder }))

  return {
    db,
    pool,
    executeSql: (text, values) => pool.query(text, values),
    listen: listener.listen,
    exclusively,
    async close() {
      await turns.finished()
      await listener.close()
      await pool.end()
    },
  }
}
