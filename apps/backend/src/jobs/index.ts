import type { Context } from '../context'
import type { Services } from '../services'
import { startAlertJobs } from './alerts'
import { startFeedJobs } from './feed'
import { startPhotoJobs } from './photos'
import { startSyncJobs } from './sync'

export async function startJobs(context: Context, services: Services) {
  // The sync goes last, since its first run already queues alerts.
  for (const start of [startAlertJobs, startFeedJobs, startPhotoJobs, startSyncJobs]) {
    await start(context, services)
  }
}
