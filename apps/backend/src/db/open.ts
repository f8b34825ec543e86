import { join } from 'node:path'
import type { Logger } from 'pino'
import type { Config } from '../lib/config'

/** Only the engine in use is loaded: the embedded one takes hundreds of megabytes. */
export async function openDatabase(config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>, log: Logger) {
  return config.DATABASE_URL
    ? (await import('./postgres')).openPostgres(config.DATABASE_URL, log)
    : (await import('./embedded')).openEmbedded(join(config.DATA_DIR, 'database'), log)
}
