import assert from 'node:assert'
import { once } from 'node:events'
import { parentPort } from 'node:worker_threads'
import { rootCause } from '../lib/causes'
import { readConfig } from '../lib/config'
import { startServer } from '../server'
import { outliveBackgroundFailures } from './lifetime'

assert(parentPort)
const config = readConfig(process.env)
const stop = new AbortController()
const stopped = once(parentPort, 'message').then(() => stop.abort())
const { services, close } = await startServer(config, { stopping: stop.signal }).catch(error => {
  if (stop.signal.aborted) process.exit()
  throw rootCause(error)
})

const { log, publicUrl } = services.context
outliveBackgroundFailures(log)
log.info({ url: `${publicUrl}/app/`, dataDir: config.DATA_DIR }, 'Listening')
const { email, social } = services.accounts.methods
if (!email && social.length === 0) {
  log.warn('Nobody can sign in until SMTP_URL or a social client id is set')
}

await stopped
await close()
log.info('Stopped')
