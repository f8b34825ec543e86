import PgBoss from 'pg-boss'
import type { Logger } from 'pino'
import type { Database } from '../db/database'

export const startJobQueue = (database: Database, log: Logger) =>
  new PgBoss({ db: database })
    .on('error', err => log.error({ err }, 'The job queue failed'))
    .start()
