import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { startStandIn, type StandInOptions } from '@adoption/stand-in'
import { readConfig } from '../../lib/config'
import { startServer, type ServerOptions } from '../../server'
import { withoutVendors } from './loopback'
import { nodeFlags } from './quick-start'
import { createStorage } from './storage'

export const OPERATOR_TOKEN = 'operator-token-for-tests'

/** As `npm test` has just built it, and as operators run it. */
export const COMMAND = fileURLToPath(new URL('../../../dist/adoption.js', import.meta.url))

/** Its calls answer `{ status, headers, body }`, with a JSON body parsed. */
function clientOf(url) {
  return async function call(method, path, { token, body, headers } = {}) {
    const json = body !== undefined && !(body instanceof FormData)
    const response = await fetch(url + path, {
      method,
      redirect: 'manual',
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: json ? JSON.stringify(body) : body,
    })
    const isJson = response.headers.get('content-type')?.includes('json')
    return {
      status: response.status,
      headers: response.headers,
      body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    }
  }
}

/** The `adoption` command as a process of its own, with only these settings. */
export const spawnCli = (args, env) =>
  spawn(process.execPath, [...nodeFlags, COMMAND, ...args], {
    env: { PATH: process.env.PATH, ...env },
  })

async function inProcess(settings, options) {
  const server = await startServer(withoutVendors(readConfig(settings)), options)
  return {
    ...server,
    call: clientOf(server.url),
    sync: (scope = 'full') => server.services.sync.run(scope),
  }
}

async function asProcess(settings) {
  withoutVendors(readConfig(settings))
  const child = spawnCli(['serve'], { ...settings, LOG_LEVEL: 'info' })
  const exited = once(child, 'exit')
  const output = []
  child.stderr.on('data', text => output.push(String(text)))
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      output.push(line)
      if (line.includes('"Listening"')) resolve(new URL(JSON.parse(line).url).origin)
    })
    void exited.then(() => reject(new Error(output.join('\n'))))
  })
  function kill(signal = 'SIGKILL') {
    child.kill(signal)
    return exited
  }
  return { url, child, output, call: clientOf(url), kill, close: kill }
}

interface TestServerOptions extends ServerOptions {
  standIn?: StandInOptions
  env?: NodeJS.ProcessEnv
  /** Null asks for the embedded database. */
  postgresUrl?: string | null
  synced?: boolean
}

/**
 * The real server beside its own stand-in, after a full sync. It runs on the embedded database, or
 * on a fresh one in the PostgreSQL that `postgresUrl` or `TEST_DATABASE_URL` names.
 */
export async function startTestServer({
  standIn: standInOptions,
  env,
  postgresUrl = process.env.TEST_DATABASE_URL,
  synced = true,
  ...options
}: TestServerOptions = {}) {
  const standIn = await startStandIn({ animals: 60, now: options.now, ...standInOptions })
  const storage = await createStorage(postgresUrl, { migrated: true })
  const settings = {
    ...standIn.settings,
    ...storage.settings,
    PORT: '0',
    OPERATOR_TOKEN,
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...env,
  }
  const running = []
  async function track<Started>(starting: Promise<Started>) {
    const started = await starting
    running.push(started)
    return { ...started, standIn, settings }
  }

  const first = await track(inProcess(settings, options))
  const server = {
    ...first,
    /** Stops the servers and keeps their data. */
    async stop() {
      for (const each of running.splice(0)) await each.close()
    },
    async restart() {
      await server.stop()
      const { url, services, call, sync } = await server.startAnother({
        PORT: new URL(server.url).port,
      })
      Object.assign(server, { url, services, call, sync })
    },
    /** A further server on the same data. The embedded database needs `stop()` first. */
    startAnother: more => track(inProcess({ ...settings, ...more }, options)),
    /** The same as a process of its own, on the real clock, with `kill(signal)` and `output`. */
    spawnAnother: more => track(asProcess({ ...settings, ...more })),
    async close() {
      await server.stop()
      await standIn.close()
      await storage.remove()
    },
  }
  // The server has begun one by itself.
  if (synced) await server.services.sync.runIfDue(Infinity)
  return server
}
