import { once } from 'node:events'
import { mkdir } from 'node:fs/promises'
import { createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { join } from 'node:path'
import { fileURLToPath } from 'node:url'
import PgBoss from 'pg-boss'
import { pino } from 'pino'
import { createApp } from './app'
import type { Config } from './config'
import type { Context } from './context'
import { openEmbedded } from './db/embedded'
import { openPostgres } from './db/postgres'
import { startJobs } from './jobs'
import { createServices } from './services'

const webAppFolder = fileURLToPath(new URL('../../../dist/web', import.meta.url))

export type ServerOptions = Partial<Pick<Context, 'now' | 'demo' | 'log'>>

export async function startServer(config: Config, options: ServerOptions = {}) {
  const { now = () => new Date(), log = pino({ level: config.LOG_LEVEL }), demo } = options
  await mkdir(config.DATA_DIR, { recursive: true })
  const database = config.DATABASE_URL
    ? await openPostgres(config.DATABASE_URL, log)
    : await openEmbedded(join(config.DATA_DIR, 'database'))
  const jobs = new PgBoss({ db: database })
  jobs.on('error', err => log.error({ err }, 'The job queue failed'))
  await jobs.start()

  const http = createServer().listen(config.PORT, config.HOST)
  await once(http, 'listening')
  const url = `http://${config.HOST}:${(http.address() as AddressInfo).port}`
  const shutdown = new AbortController()
  const context: Context = {
    config,
    database,
    db: database.db,
    jobs,
    log,
    now,
    demo,
    publicUrl: config.PUBLIC_URL ?? url,
    stopping: shutdown.signal,
  }
  const services = await createServices(context)
  http.on('request', createApp(services, webAppFolder))
  services.realtime.attach(http)
  await startJobs(context, services)

  async function close() {
    shutdown.abort()
    const closed = new Promise(resolve => http.close(resolve))
    await services.realtime.close()
    await closed
    await jobs.stop()
    await database.close()
  }

  return { url, services, close }
}
