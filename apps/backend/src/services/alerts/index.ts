import type { Context } from '../context'
import type { Accounts } from '../account'
import type { Realtime } from '../realtime'
import type { Regions } from '../regions'
import type { Sync } from '../sync'
import { createDelivery } from './delivery'
import { createInbox } from './inbox'
import { createSettings } from './settings'
import { createTriggers } from './triggers'

interface AlertDeps {
  accounts: Accounts
  realtime: Realtime
  regions: Regions
  sync: Sync
}

export function createAlerts(context: Context, { accounts, realtime, regions, sync }: AlertDeps) {
  const delivery = createDelivery(context, realtime, sync)
  const triggers = createTriggers(context, regions, delivery)
  const inbox = createInbox(context)

  accounts.onDelete(inbox.erase)
  sync.onChanges(triggers.alertOfChanges)
  // A reminder follows a sync, so that none goes out for an animal that has just found a home.
  sync.afterRun(() => triggers.remindOfEndingNotices().finally(delivery.wake))

  return { settings: createSettings(context, regions), inbox, delivery }
}
