import type { Server as HttpServer } from 'node:http'
import type { ErrorCode, MemberEvents } from '@adoption/shared'
import { Server, type DefaultEventsMap as Events } from 'socket.io'
import type { Context } from '../context'
import type { Accounts, Member } from '../account'
import { openPostgresAdapter } from './postgres-adapter'

export interface Realtime {
  attach: (http: HttpServer) => void
  /** Reaches every connected device of the member. From another server, events may overtake. */
  send: <E extends keyof MemberEvents>(memberId: string, event: E, payload: MemberEvents[E]) => void
  /** The members with a device connected to this server. */
  membersHere: () => string[]
  /** Reaches only this server's devices, for an event that every server sends. */
  sendHere: Realtime['send']
  close: () => Promise<void>
}

type Delivery = [memberId: string, event: string, payload: unknown]

const DELIVERIES_PER_MESSAGE = 500

const memberRoom = (id: string) => `member:${id}`
const sessionRoom = (id: string) => `session:${id}`
const refusal = (code: ErrorCode) => new Error(code)

export function createRealtime(context: Context, { accounts }: { accounts: Accounts }): Realtime {
  const { database, log } = context
  // After a gap the devices reconnect, which checks their tokens and makes them catch up.
  const cluster =
    database.pool &&
    openPostgresAdapter(database.pool.options, log, () => {
      for (const socket of io.sockets.sockets.values()) socket.conn.close()
    })
  const io = new Server<Events, Events, Events, { member: Member; token: string }>({
    adapter: cluster?.adapter,
    serveClient: false,
    // Clients only listen, so nothing that they send is larger than a handshake.
    maxHttpBufferSize: 4096,
  })

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token
    if (typeof token !== 'string') return next(refusal('unauthorized'))
    accounts.memberOf(token).then(
      member => {
        if (!member) return next(refusal('unauthorized'))
        socket.data = { member, token }
        next()
      },
      (err: unknown) => {
        log.error({ err }, 'Could not check the token of a socket')
        next(refusal('unavailable'))
      }
    )
  })

  io.on('connection', async socket => {
    const { member, token } = socket.data
    await socket.join([memberRoom(member.id), sessionRoom(member.sessionId)])
    // A sign-out during the handshake found no socket in these rooms.
    if (!(await accounts.memberOf(token).catch(() => null))) socket.disconnect(true)
  })

  function disconnect(room: string) {
    // The second call reaches this server's sockets too, but only after the database answers.
    io.local.in(room).disconnectSockets(true)
    io.in(room).disconnectSockets(true)
  }
  accounts.onSignOut(sessionId => disconnect(sessionRoom(sessionId)))
  accounts.onDelete(async (_tx, memberId) => async () => disconnect(memberRoom(memberId)))

  function deliver([memberId, event, payload]: Delivery) {
    const room = memberRoom(memberId)
    if (io.sockets.adapter.rooms.has(room)) io.local.to(room).emit(event, payload)
  }

  // One sync can alert thousands of members, so deliveries go to the other servers in batches.
  const outbox: Delivery[] = []
  function relay() {
    while (outbox.length > 0) {
      io.serverSideEmit('deliveries', JSON.stringify(outbox.splice(0, DELIVERIES_PER_MESSAGE)))
    }
  }
  io.on('deliveries', (batch: string) => (JSON.parse(batch) as Delivery[]).forEach(deliver))

  return {
    attach: http => void io.attach(http),
    send(...delivery) {
      deliver(delivery)
      if (cluster && outbox.push(delivery) === 1) setImmediate(relay)
    },
    membersHere: () => [
      ...new Set([...io.sockets.sockets.values()].map(({ data }) => data.member.id)),
    ],
    sendHere: (...delivery) => deliver(delivery),
    async close() {
      relay()
      await io.close()
      await cluster?.close()
    },
  }
}
