import type { Context } from '../context'
import { createAccounts } from './accounts'
import { createAlerts } from './alerts'
import { createCatalogue } from './catalogue'
import { createFeed } from './feed'
import { createPhotos } from './photos'
import { createRealtime } from './realtime'
import { createRegions } from './regions'
import { createSync } from './sync'
import { createWishlist } from './wishlist'

export async function createServices(context: Context) {
  const regions = await createRegions(context)
  const photos = await createPhotos(context)
  const catalogue = await createCatalogue(context, { regions, photos })
  const sync = createSync(context, { regions, catalogue })
  const accounts = await createAccounts(context)
  const realtime = createRealtime(context, { accounts })
  const wishlist = createWishlist(context, { catalogue, realtime, sync })
  const alerts = createAlerts(context, { accounts, realtime, regions, sync })
  const feed = createFeed(context, { accounts, catalogue })
  return { context, regions, photos, catalogue, sync, accounts, realtime, wishlist, alerts, feed }
}

export type Services = Awaited<ReturnType<typeof createServices>>
