import type { Context } from '../../context'
import type { Realtime } from '../realtime'
import type { Regions } from '../regions'
import type { Sync } from '../sync'
import { createDelivery } from './delivery'
import { createInbox } from './inbox'
import { createSettings } from './settings'
import { createTriggers } from './triggers'

export function createAlerts(
  context: Context,
  { regions, realtime, sync }: { regions: Regions; realtime: Realtime; sync: Sync }
) {
  const delivery = createDelivery(context, realtime, sync)
  const triggers = createTriggers(context, regions, delivery)

  sync.onChanges(triggers.alertOfChanges)
  // A reminder follows a sync, so that none goes out for an animal that has just found a home.
  sync.afterRun(() => triggers.remindOfEndingNotices().finally(delivery.wake))

  return { settings: createSettings(context, regions), inbox: createInbox(context), delivery }
}
