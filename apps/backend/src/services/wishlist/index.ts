import type { Context } from '../../context'
import type { Catalogue } from '../catalogue'
import type { Realtime } from '../realtime'
import type { Sync } from '../sync'

export function createWishlist(
  _context: Context,
  _deps: { catalogue: Catalogue; realtime: Realtime; sync: Sync }
) {
  return {}
}
