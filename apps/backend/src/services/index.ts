import type { Context } from './context'
import { createAccounts } from './account'
import { createAlerts } from './alerts'
import { createCatalogue } from './catalogue'
import { createFeed } from './feed'
import { createGallery } from './gallery'
import { createMailer } from './mail'
import { createRealtime } from './realtime'
import { createRegions } from './regions'
import { createSync } from './sync'
import { createWishlist } from './wishlist'

export async function createServices(context: Context) {
  const regions = await createRegions(context)
  const gallery = await createGallery(context)
  const catalogue = await createCatalogue(context, { regions, gallery })
  const sync = createSync(context, { regions, catalogue })
  const mailer = createMailer(context)
  const accounts = createAccounts(context, { mailer })
  const realtime = createRealtime(context, { accounts })
  const wishlist = createWishlist(context, { catalogue, realtime, sync })
  const alerts = createAlerts(context, { catalogue, mailer, realtime, regions, sync })
  const feed = createFeed(context, { accounts, catalogue })
  return {
    context,
    mailer,
    regions,
    gallery,
    catalogue,
    sync,
    accounts,
    realtime,
    wishlist,
    alerts,
    feed,
  }
}

export type Services = Awaited<ReturnType<typeof createServices>>
