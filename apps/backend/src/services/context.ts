import type { Logger } from 'pino'
import type { Config } from '../lib/config'
import type { Database } from '../db/database'

/** What every service is given. */
export interface Context extends Pick<Database, 'db'> {
  config: Config
  database: Database
  log: Logger
  now: () => Date
  /** `PUBLIC_URL`, or else the address that the server listens on. */
  publicUrl: string
  /** Aborted when the server starts to shut down. */
  stopping: AbortSignal
  /** Set only by the demo. */
  demo?: { mailboxUrl: string }
}
