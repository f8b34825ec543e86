import type { Context } from '../../context'
import type { Realtime } from '../realtime'
import type { Regions } from '../regions'
import type { Sync } from '../sync'
import { createInbox } from './inbox'
import { createSettings } from './settings'

export function createAlerts(
  context: Context,
  { regions }: { regions: Regions; realtime: Realtime; sync: Sync }
) {
  return { settings: createSettings(context, regions), inbox: createInbox(context) }
}
