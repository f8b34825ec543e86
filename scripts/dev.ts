import { createServer, type IncomingMessage } from 'node:http'
import type { Socket } from 'node:net'
import { parseArgs } from 'node:util'
import { createProxyServer } from 'httpxy'
import { runReloadingDemo } from './lib/reloading-demo'
import { runProgram } from './lib/run-command'
import { build } from './lib/tasks'

const { values: folders } = parseArgs({
  options: { captures: { type: 'string' }, photos: { type: 'string' } },
})

const HOST = '127.0.0.1'
const port = Number(process.env.PORT ?? 3000)
const [serverPort, metroPort] = [port + 1, port + 2]
const METRO_PATHS = /^\/(app|apps|assets|node_modules|packages|_expo|hot|message|symbolicate)\b/

// The web app calls the address that it came from, so one address leads to both.
const proxy = createProxyServer({})
const routeOf = ({ url = '' }: IncomingMessage) => ({
  target: `http://${HOST}:${METRO_PATHS.test(url) ? metroPort : serverPort}`,
})
createServer((req, res) => void proxy.web(req, res, routeOf(req)).catch(() => res.destroy()))
  .on('upgrade', (req, socket: Socket, head) => {
    proxy.ws(req, socket, routeOf(req), head).catch(() => socket.destroy())
  })
  .listen(port, HOST)

await build('server')
Object.assign(process.env, { HOST, PORT: serverPort, PUBLIC_URL: `http://${HOST}:${port}` })
await runReloadingDemo(folders)

const stop = new AbortController()
process.on('exit', () => stop.abort())
await runProgram('expo/bin/cli', ['start', '--port', String(metroPort)], {
  signal: stop.signal,
  cwd: 'apps/mobile',
})
process.exit()
