import { once } from 'node:events'
import { createServer, type RequestListener, type Server } from 'node:http'
import type { AddressInfo } from 'node:net'
import PgBoss from 'pg-boss'
import { createApp } from './app'
import { localUrl, type Config } from './config'
import type { Context } from './context'
import { openDatabase } from './db/open'
import { lockFolder } from './folder-lock'
import { startJobs } from './jobs'
import { codeOf } from './causes'
import { createLog } from './log'
import { createServices } from './services'

/** How long requests and jobs in flight get to finish. */
const GRACE_MS = 10_000

export type ServerOptions = Partial<Pick<Context, 'now' | 'demo' | 'log'>>

const stillStarting: RequestListener = (_req, res) => res.writeHead(503, { 'Retry-After': 1 }).end()

async function listen({ HOST, PORT }: Config) {
  const http = createServer(stillStarting).listen(PORT, HOST)
  await once(http, 'listening').catch((error: Error) => {
    const taken = codeOf(error) === 'EADDRINUSE'
    throw new Error(
      taken ? `PORT: ${PORT} is in use. Choose another.` : `HOST, PORT: ${error.message}`
    )
  })
  return http
}

async function drain(http: Server) {
  const closed = new Promise(resolve => http.close(resolve))
  // A kept-alive connection turns idle only once its request is done.
  const sweep = setInterval(() => http.closeIdleConnections(), 50)
  const deadline = setTimeout(() => http.closeAllConnections(), GRACE_MS)
  await closed
  clearInterval(sweep)
  clearTimeout(deadline)
}

export async function startServer(config: Config, options: ServerOptions = {}) {
  const { now = () => new Date(), log = createLog(config.LOG_LEVEL), demo } = options
  const shutdown = new AbortController()
  const steps: (() => Promise<unknown>)[] = []
  /** Undoes the start, last step first. */
  async function close() {
    shutdown.abort()
    for (const undo of steps.splice(0).reverse()) await undo()
  }

  try {
    steps.push(await lockFolder(config.DATA_DIR, { shared: config.DATABASE_URL !== undefined }))
    const database = await openDatabase(config, log)
    steps.push(database.close)
    const jobs = new PgBoss({ db: database }).on('error', err =>
      log.error({ err }, 'The job queue failed')
    )
    await jobs.start()
    steps.push(() => jobs.stop({ timeout: GRACE_MS }))
    const http = await listen(config)
    steps.push(() => drain(http))

    const url = localUrl(config.HOST, (http.address() as AddressInfo).port)
    const publicUrl = config.PUBLIC_URL ?? url
    const context = {
      config,
      database,
      db: database.db,
      jobs,
      log,
      now,
      demo,
      publicUrl,
      stopping: shutdown.signal,
    }
    const services = await createServices(context)
    http.off('request', stillStarting).on('request', createApp(services))
    services.realtime.attach(http)
    // Sockets never turn idle, so they close alongside the drain.
    steps.push(() => Promise.all([services.realtime.close(), drain(http)]))
    await startJobs(context, services)
    return { url, services, close }
  } catch (error) {
    await close()
    throw error
  }
}
