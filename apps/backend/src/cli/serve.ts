import { readConfig } from '../config'
import { startServer } from '../server'
import { untilStopped } from './until-stopped'

export async function serve() {
  const config = readConfig(process.env)
  const { services, close } = await startServer(config)
  const { log, publicUrl } = services.context
  log.info({ url: `${publicUrl}/app/`, dataDir: config.DATA_DIR }, 'Listening')
  await untilStopped(log)
  await close()
  log.info('Stopped')
}
