import { createAdapter } from '@socket.io/postgres-adapter'
import pg from 'pg'
import type { Logger } from 'pino'

/**
 * Socket.IO's PostgreSQL adapter on two connections of its own. Given the server's pool, it would
 * crash the process when its listener's connection breaks, and could keep the pool from ending.
 */
export function openPostgresAdapter(settings: pg.PoolConfig, log: Logger, onGap: () => void) {
  const errorHandler = (err: Error) => log.warn({ err }, 'The link to the other servers failed')
  const publisher = new pg.Pool({ ...settings, max: 1 }).on('error', errorHandler)
  let listener: pg.Client | undefined
  let closed = false

  const endListener = () => listener?.removeAllListeners('end').end()

  async function connect() {
    // The adapter retries for ever after a failure, even once it is closed.
    if (closed) return new Promise<never>(() => {})
    const client = new pg.Client(settings).on('error', errorHandler)
    // A client drains when its LISTEN is done.
    if (listener) client.once('drain', onGap)
    void endListener()
    listener = client
    await client.connect()
    return Object.assign(client, { release() {} })
  }

  async function close() {
    closed = true
    // This waits its turn behind the messages that are still to be published.
    await publisher.query('select').catch(errorHandler)
    await Promise.all([endListener(), publisher.end()])
  }

  const connections = { connect, query: publisher.query.bind(publisher) } as unknown as pg.Pool
  // NOTIFY refuses 8,000 bytes, which the default threshold lets through.
  return { adapter: createAdapter(connections, { payloadThreshold: 7999, errorHandler }), close }
}
