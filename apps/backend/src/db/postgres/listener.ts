import { EventEmitter } from 'node:events'
import { Socket } from 'node:net'
import pLimit from 'p-limit'
import pg from 'pg'
import type { Logger } from 'pino'
import type { Database } from '../database'
import { silence } from './sockets'

const BEAT_MS = 1000
/** Counted in beats, not in time, so that a pause of this process is not taken for silence. */
const SILENT_BEATS = 4

interface Watcher {
  onSilence: () => void
  /** Awaited on each new connection, before the handlers are told to catch up. */
  onConnect: (client: pg.Client) => Promise<void>
}

/**
 * A connection for `LISTEN` that comes back by itself. It is never busy, so a heartbeat on it tells
 * a silent database from a long query, which no time limit on queries could.
 */
export async function openListener(options: pg.ClientConfig, log: Logger, watcher: Watcher) {
  const handlers = new EventEmitter()
  const channels = () => handlers.eventNames().map(String)
  // A client takes one query at a time.
  const inTurn = pLimit(1)
  const ask = (text: string) => inTurn(() => client.query(text))
  const subscribe = (channel: string) => ask(`listen ${pg.escapeIdentifier(channel)}`)
  let socket: Socket
  let client: pg.Client
  let unanswered = 0

  async function connect() {
    socket = new Socket()
    client = new pg.Client({ ...options, stream: () => socket })
    client.on('error', err => log.warn({ err }, 'Lost the connection that listens for changes'))
    client.on('notification', ({ channel, payload }) => handlers.emit(channel, payload))
    try {
      await client.connect()
      await watcher.onConnect(client)
      for (const channel of channels()) await subscribe(channel)
    } catch (error) {
      socket.destroy()
      throw error
    }
    for (const channel of channels()) handlers.emit(channel)
  }

  function beat() {
    if (unanswered++ === 0) {
      const asking = socket.destroyed ? connect() : ask('select')
      void asking.catch(() => {}).finally(() => (unanswered = 0))
    } else if (unanswered > SILENT_BEATS) {
      socket.destroy(silence())
      watcher.onSilence()
    }
  }

  await connect()
  const heartbeat = setInterval(beat, BEAT_MS).unref()
  return {
    async listen(channel, handler) {
      handlers.on(channel, handler)
      await subscribe(channel)
    },
    async close() {
      clearInterval(heartbeat)
      const ended = client.end()
      socket.destroy()
      await ended
    },
  } satisfies Pick<Database, 'listen' | 'close'>
}
