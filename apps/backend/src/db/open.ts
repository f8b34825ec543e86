import { join } from 'node:path'
import type { Logger } from 'pino'
import type { Config } from '../lib/config'

/** Opens and migrates it. Once `stopping` is aborted, nothing waits for another server's lock. */
export async function openDatabase(
  config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
  log: Logger,
  stopping?: AbortSignal
) {
  // Only the engine in use is loaded.
  const database = config.DATABASE_URL
    ? await (await import('./postgres')).openPostgres(config.DATABASE_URL, log, stopping)
    : await (await import('./embedded')).openEmbedded(join(config.DATA_DIR, 'database'), log)
  try {
    await database.exclusively('migrations', database.migrate)
    return database
  } catch (error) {
    await database.close()
    throw error
  }
}
