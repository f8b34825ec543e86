import type { AddressInfo } from 'node:net'
import express from 'express'
import { mountApp } from './app'
import { localUrl, type Config } from '../lib/config'
import type { Context } from '../services/context'
import { openDatabase } from '../db/open'
import { claimDataFolder } from '../lib/data-folder'
import { GRACE_MS } from './grace'
import { listen } from './http'
import { startJobs } from '../jobs'
import { createLog } from '../lib/log'
import { createServices } from '../services'
import { settleUploads } from '../services/backup/unsettled'

/** Aborting `stopping` gives up a start that waits for another server. */
export type ServerOptions = Partial<Pick<Context, 'now' | 'demo' | 'log' | 'stopping'>>

export async function startServer(config: Config, options: ServerOptions = {}) {
  const { now = () => new Date(), log = createLog(config.LOG_LEVEL), demo } = options
  const shutdown = new AbortController()
  const stopping = shutdown.signal
  options.stopping?.addEventListener('abort', () => shutdown.abort())
  const steps: (() => Promise<unknown>)[] = []
  /** Undoes the start, last step first. */
  async function close() {
    shutdown.abort()
    for (const undo of steps.splice(0).reverse()) {
      await undo().catch(err => log.warn({ err }, 'A step of stopping failed'))
    }
  }

  try {
    const shared = config.DATABASE_URL !== undefined
    steps.push(await claimDataFolder(config.DATA_DIR, { shared, log }))
    const database = await openDatabase(config, log, stopping)
    steps.push(database.close)
    await settleUploads(database.db, config.DATA_DIR)
    const app = express()
    const http = await listen(app, config)
    steps.push(() => http.drain(GRACE_MS))

    const url = localUrl(config.HOST, (http.server.address() as AddressInfo).port)
    const publicUrl = config.PUBLIC_URL ?? url
    const context = { config, database, db: database.db, log, now, demo, publicUrl, stopping }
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
