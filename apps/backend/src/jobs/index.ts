import type { Context } from '../services/context'
import type { Services } from '../services'
import { keepSyncing } from './sync'
import { startUpkeep } from './upkeep'

export async function startJobs(context: Context, services: Services) {
  await services.alerts.delivery.start()
  startUpkeep(context, services)
  // Last, since its first run already queues alerts. The server answers from what it has meanwhile.
  void keepSyncing(context, services)
}
