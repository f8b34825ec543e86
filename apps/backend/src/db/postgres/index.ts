import { drizzle } from 'drizzle-orm/node-postgres'
import { migrate } from 'drizzle-orm/node-postgres/migrator'
import pg from 'pg'
import type { Logger } from 'pino'
import { rootCause } from '../../lib/causes'
import type { Database } from '../database'
import { adoptJournal, migrationSettings } from '../migrations'
import { createTurns } from '../turns'
import { openListener } from './listener'
import { withLock } from './locks'
import { endFormerSessions, newSessionName } from './sessions'
import { createSockets } from './sockets'

function drizzleOn(pool: pg.Pool) {
  const db = drizzle({ client: pool })
  // Drizzle never gives back a connection on which BEGIN failed, so outages would drain the pool.
  db.transaction = async (work, config) => {
    const client = await pool.connect()
    return drizzle({ client })
      .transaction(work, config)
      .finally(() => client.release())
  }
  return db
}

export async function openPostgres(
  connectionString: string,
  log: Logger,
  stopping?: AbortSignal
): Promise<Database> {
  const sockets = createSockets()
  const options = {
    connectionString,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    application_name: newSessionName(),
    stream: sockets.open,
  }
  const listener = await openListener(options, log, {
    onSilence: sockets.cut,
    async onConnect(client) {
      if (sockets.isCut()) await endFormerSessions(client, options.application_name)
      sockets.mend()
    },
  }).catch((error: unknown) => {
    throw new Error(`DATABASE_URL: could not connect (${(rootCause(error) as Error).message})`)
  })
  // Unheard, the error of a dropped connection would end the process.
  const onLost = (err: Error) => log.warn({ err }, 'Lost a database connection')
  const pool = new pg.Pool(options)
    .on('error', () => {})
    .on('connect', client => client.on('error', onLost))
  const db = drizzleOn(pool)
  const turns = createTurns()

  return {
    db,
    pool,
    executeSql: (text, values) => pool.query(text, values),
    listen: listener.listen,
    exclusively: (name, work) => turns.take(name, () => withLock(pool, name, work, stopping)),
    snapshot: work =>
      db.transaction(work, { isolationLevel: 'repeatable read', accessMode: 'read only' }),
    migrate: () => adoptJournal(db).then(() => migrate(db, migrationSettings)),
    async close() {
      await turns.finished()
      await pool.end()
      // Last, since its heartbeat is what ends the waits above when the database is silent.
      await listener.close()
      sockets.close()
    },
  }
}
