import { eq } from 'drizzle-orm'
import { notifications } from '../../db/schema/alerts'
import type { Catalogue } from '../catalogue'
import type { Context } from '../context'
import type { Mailer } from '../mail'
import type { Realtime } from '../realtime'
import type { Sync } from '../sync'
import { mailRounds } from './mail/send'
import type { Publisher } from './publisher'
import { pushRounds, withoutVendor, type Dispatcher } from './push'
import { ROUND_CHANNEL } from './round'
import { readUnread } from './unread'
import { createWorker } from './worker'

export interface DeliveryDeps {
  catalogue: Catalogue
  mailer: Mailer | null
  realtime: Realtime
  sync: Sync
}

/** Publishes a round after each sync. Sockets, pushes and mail then carry it, each at its own pace. */
export function createDelivery(context: Context, deps: DeliveryDeps, publisher: Publisher) {
  const { database, db, log } = context
  const { catalogue, mailer, realtime, sync } = deps
  let dispatch = withoutVendor(log)

  const channels = [
    createWorker(context, 'push alerts', () =>
      database.exclusively('push-alerts', () => pushRounds(context, pushes => dispatch(pushes)))
    ),
    createWorker(context, 'mail alerts', async () => {
      if (mailer)
        await database.exclusively('mail-alerts', () => mailRounds(context, mailer, catalogue))
    }),
  ]

  async function publish() {
    await publisher.publish()
    for (const channel of channels) channel.wake()
  }

  const recovery = createWorker(context, 'publish the alerts of an earlier sync', async () => {
    if (await publisher.hasNotes()) await sync.between(publish)
  })

  async function tellConnected(round: number) {
    const inboxes = await readUnread(db, realtime.membersHere(), eq(notifications.round, round))
    for (const [memberId, inbox] of inboxes) {
      for (const notification of inbox) realtime.sendHere(memberId, 'notification', notification)
    }
  }

  sync.onChanges(publisher.note)
  // Reminders follow a sync too, so that none goes out for an animal that has just found a home.
  sync.afterRun(publish)

  return {
    async start() {
      await database.listen(ROUND_CHANNEL, round => {
        // No round means a lost connection, after which the devices reconnect and catch up.
        if (!round) return
        tellConnected(Number(round)).catch((err: unknown) =>
          log.error({ err }, 'Could not tell connected devices of their alerts')
        )
      })
      for (const worker of [recovery, ...channels]) worker.start()
    },

    setDispatcher(dispatcher: Dispatcher) {
      dispatch = dispatcher
    },
  }
}
