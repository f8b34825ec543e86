import { EventEmitter } from 'node:events'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Database } from './database'

const RECONNECT_MS = 1000

/** A connection for `LISTEN` that comes back by itself. */
export async function openListener(options: pg.ClientConfig, log: Logger) {
  const handlers = new EventEmitter()
  const channels = new Set<string>()
  const subscribe = (to: pg.Client, channel: string) =>
    to.query(`listen ${pg.escapeIdentifier(channel)}`)
  let closed = false
  let client: pg.Client

  async function connect() {
    client = new pg.Client(options)
    client.on('error', err => log.warn({ err }, 'Lost the connection that listens for changes'))
    client.on('notification', ({ channel, payload }) => handlers.emit(channel, payload))
    await client.connect()
    for (const channel of channels) await subscribe(client, channel)
    client.once('end', reconnectSoon)
  }

  function reconnectSoon() {
    setTimeout(() => {
      if (closed) return
      connect().then(() => channels.forEach(channel => handlers.emit(channel)), reconnectSoon)
    }, RECONNECT_MS).unref()
  }

  await connect()
  return {
    async listen(channel, handler) {
      handlers.on(channel, handler)
      channels.add(channel)
      await subscribe(client, channel)
    },
    async close() {
      closed = true
      await client.end()
    },
  } satisfies Pick<Database, 'listen' | 'close'>
}
