import { once } from 'node:events'
import { connect, createServer } from 'node:net'

/** A way to the database that can fail, since other tests are using PostgreSQL itself. */
export async function openRelay(databaseUrl) {
  const url = new URL(databaseUrl)
  const target = { host: url.hostname, port: Number(url.port || 5432) }
  const sockets = new Set()
  let isSilent = false

  const track = socket => sockets.add(socket.on('error', () => {}))
  const relay = createServer({ allowHalfOpen: true }, near => {
    track(near)
    if (isSilent) return
    const far = connect(target)
    track(far)
    near.pipe(far).pipe(near)
  })
  const open = port => once(relay.listen(port, '127.0.0.1'), 'listening')
  await open(0)
  const { port } = relay.address()
  url.host = `127.0.0.1:${port}`

  return {
    url: url.href,
    /** Refuses new connections. */
    shut: () => relay.close(),
    reopen: () => open(port),
    /** As a lost network does: the open connections pass nothing ever again, not even their end. */
    silence() {
      isSilent = true
      for (const socket of sockets) socket.unpipe()
    },
    resume: () => (isSilent = false),
    close() {
      relay.close()
      for (const socket of sockets) socket.destroy()
    },
  }
}
