import type { Context } from '../context'
import type { Regions } from '../regions'
import { createDelivery, type DeliveryDeps } from './delivery'
import { createDevices } from './devices'
import { createInbox } from './inbox'
import { createUnsubscribing } from './mail/unsubscribe'
import { createPrefs } from './prefs'
import { createPublisher } from './publisher'
import { createSubscriptions } from './subscriptions'
import { trimInboxes } from './trim'

export const createAlerts = (context: Context, deps: DeliveryDeps & { regions: Regions }) => ({
  subscriptions: createSubscriptions(context, deps.catalogue),
  prefs: createPrefs(context, deps.mailer),
  devices: createDevices(context),
  unsubscribing: createUnsubscribing(context),
  inbox: { ...createInbox(context, deps.catalogue), trim: () => trimInboxes(context) },
  delivery: createDelivery(context, deps, createPublisher(context, deps)),
})
