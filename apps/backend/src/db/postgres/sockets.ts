import { Socket } from 'node:net'

export const silence = () =>
  Object.assign(new Error('PostgreSQL is not answering'), { code: 'ETIMEDOUT' })

/** Makes the sockets of node-postgres, so that all that waits on them can be failed at once. */
export function createSockets() {
  const sockets = new Set<Socket>()
  let isCut = false

  return {
    open(this: void) {
      const socket = new Socket().on('error', () => {}).once('close', () => sockets.delete(socket))
      sockets.add(socket)
      // Its client connects first, which would revive a destroyed socket.
      if (isCut) process.nextTick(() => socket.destroy(silence()))
      return socket
    },
    /** Fails every connection, and every new one until `mend`. */
    cut(this: void) {
      isCut = true
      for (const socket of sockets) socket.destroy(silence())
    },
    mend: () => void (isCut = false),
    isCut: () => isCut,
    /** A silent database would never answer their goodbyes, and so keep the process alive. */
    close: () => sockets.forEach(socket => socket.destroy()),
  }
}
