import PgBoss from 'pg-boss'
import type { Logger } from 'pino'
import type { Database } from '../db/database'

/**
 * pg-boss runs a scheduled job only if it looks within a minute of its time. It may skip every other
 * look, so at its default of 30 seconds a job can be missed.
 */
const cronMonitorIntervalSeconds = 20

export const startJobQueue = (database: Database, log: Logger) =>
  new PgBoss({ db: database, cronMonitorIntervalSeconds })
    .on('error', err => log.error({ err }, 'The job queue failed'))
    .start()
