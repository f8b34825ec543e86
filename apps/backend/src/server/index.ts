import type { AddressInfo } from 'node:net'
import express from 'express'
import PgBoss from 'pg-boss'
import { mountApp } from './app'
import { localUrl, type Config } from '../lib/config'
import type { Context } from '../services/context'
import { openDatabase } from '../db/open'
import { lockFolder } from '../lib/folder-lock'
import { listen } from './http'
import { startJobs } from '../jobs'
import { createLog } from '../lib/log'
import { createServices } from '../services'

/** How long requests and jobs in flight get to finish. */
const GRACE_MS = 10_000

export type ServerOptions = Partial<Pick<Context, 'now' | 'demo' | 'log'>>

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
    const app = express()
    const http = await listen(app, config)
    steps.push(() => http.drain(GRACE_MS))

    const url = localUrl(config.HOST, (http.server.address() as AddressInfo).port)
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
    mountApp(app, services)
    http.open()
    services.realtime.attach(http.server)
    // Sockets never turn idle, so they close alongside the drain.
    steps.push(() => Promise.all([services.realtime.close(), http.drain(GRACE_MS)]))
    await startJobs(context, services)
    return { url, services, close }
  } catch (error) {
    await close()
    throw error
  }
}
