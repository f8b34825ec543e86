import type { MemberEvents } from '@adoption/shared'
import type { Socket } from 'socket.io-client'
import { onOnlineChange } from './connection'
import { createListeners } from '@/lib/platform/listeners'
import { onForeground } from '@/lib/platform/on-foreground'
import { serverUrl } from './server-url'

const RETRY_MS = 5000

const events = createListeners<[event: string, payload: unknown]>()
const connections = createListeners<[]>()

/** Hears an event for whichever member is signed in. Returns how to stop. */
export const onMemberEvent = <E extends keyof MemberEvents>(
  wanted: E,
  handler: (payload: MemberEvents[E]) => void
) =>
  events.add((event, payload) => {
    if (event === wanted) handler(payload as MemberEvents[E])
  })

/** Hears each connection, the first included: the moment to fetch what was missed. */
export const onSocketConnect = connections.add

/** Keeps a member's socket connected until the returned function is called. */
export function keepSocketOpen(token: string, onRefused: (token: string) => void) {
  let socket: Socket | undefined
  let retry: ReturnType<typeof setTimeout> | undefined
  let stopped = false

  function drop() {
    clearTimeout(retry)
    socket?.off().offAny().disconnect()
  }

  function openLater() {
    retry = setTimeout(() => void open(), RETRY_MS)
  }

  async function open() {
    // Guests never need the library, so the web build fetches it only now.
    const library = await import('socket.io-client').catch(() => null)
    if (stopped) return
    drop()
    if (!library) return openLater()
    // Socket.IO reconnects by itself, except after the server has turned the socket away.
    socket = library
      .io(serverUrl, { auth: { token }, transports: ['websocket'], forceNew: true })
      .onAny(events.tell)
      .on('connect', connections.tell)
      .on('disconnect', reason => {
        if (reason === 'io server disconnect') void open()
      })
      .on('connect_error', ({ message }) => {
        if (message === 'unauthorized') onRefused(token)
        else if (!socket?.active) openLater()
      })
  }

  void open()
  const stops = [
    // After a change of network, a dead socket looks connected until its next ping.
    onOnlineChange(online => void (online && open())),
    onForeground(() => void (socket?.connected || open())),
  ]
  return () => {
    stopped = true
    drop()
    for (const stop of stops) stop()
  }
}
