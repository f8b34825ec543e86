import type { Server as HttpServer } from 'node:http'
import type { ErrorCode, MemberEvents } from '@adoption/shared'
import { Server, type DefaultEventsMap as Events } from 'socket.io'
import type { Context } from '../context'
import type { Accounts, Member } from './accounts'

export interface Realtime {
  attach: (http: HttpServer) => void
  /** Reaches every connected device of the member, on any server. */
  send: <E extends keyof MemberEvents>(memberId: string, event: E, payload: MemberEvents[E]) => void
  close: () => Promise<void>
}

const memberRoom = (id: string) => `member:${id}`
const sessionRoom = (id: string) => `session:${id}`
const refusal = (code: ErrorCode) => new Error(code)

export function createRealtime({ log }: Context, { accounts }: { accounts: Accounts }): Realtime {
  // Clients only listen, so nothing that they send is larger than a handshake.
  const io = new Server<Events, Events, Events, { member: Member; token: string }>({
    serveClient: false,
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

  accounts.onSignOut(sessionId => io.in(sessionRoom(sessionId)).disconnectSockets(true))
  accounts.onDelete(
    async (_tx, memberId) => async () => io.in(memberRoom(memberId)).disconnectSockets(true)
  )

  return {
    attach: http => void io.attach(http),
    send: (memberId, event, payload) => void io.to(memberRoom(memberId)).emit(event, payload),
    close: () => io.close(),
  }
}
