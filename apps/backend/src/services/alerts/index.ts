import type { Context } from '../../context'
import type { Realtime } from '../realtime'
import type { Regions } from '../regions'
import type { Sync } from '../sync'

export function createAlerts(
  _context: Context,
  _deps: { regions: Regions; realtime: Realtime; sync: Sync }
) {
  return {}
}
