import type { Notification } from '@adoption/shared'
import { and, eq, exists, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { sessions } from '../../db/schema/account'
import { deviceTokens, notifications, openRound } from '../../db/schema/alerts'
import type { Realtime } from '../realtime'
import type { Sync } from '../sync'
import { addressPushes, withoutVendor, type Dispatcher } from './dispatch'
import { toNotification } from './inbox'
import { createQueue } from './queue'

const ROUND_CLOSED = 'alert_round_closed'
const MEMBERS_PER_JOB = 1000

interface Round {
  round: number
}

interface Share extends Round {
  memberIds: string[]
}

/**
 * A sync commits in batches, but its alerts must arrive as one. So notifications join the open
 * round, and a job closes that round once the sync is over. Each server then tells the devices
 * connected to it, while further jobs hand the round to the dispatcher in shares.
 */
export function createDelivery(context: Context, realtime: Realtime, sync: Sync) {
  const { database, db, log, now } = context
  let dispatch = withoutVendor(log)

  async function read({ round, memberIds }: Share) {
    const rows = await db
      .select()
      .from(notifications)
      .where(and(isAnyOf(notifications.userId, memberIds), eq(notifications.round, round)))
    const inboxes = new Map<string, Notification[]>()
    for (const row of rows) {
      const inbox = inboxes.get(row.userId) ?? []
      inbox.push(toNotification(row))
      inboxes.set(row.userId, inbox)
    }
    return inboxes
  }

  async function tellConnected(round: number) {
    const memberIds = realtime.membersHere()
    if (memberIds.length === 0) return
    for (const [memberId, inbox] of await read({ round, memberIds })) {
      for (const notification of inbox) realtime.sendHere(memberId, 'notification', notification)
    }
  }

  /** Does nothing for a round that is already closed. */
  async function close(tx: Db, round: number) {
    const closed = await tx
      .update(openRound)
      .set({ number: round + 1 })
      .where(eq(openRound.number, round))
      .returning()
    if (closed.length === 0) return
    await closedRounds.add(tx, { round })
    await tx.execute(sql`select pg_notify(${ROUND_CLOSED}, ${String(round)})`)
  }

  async function shareOut(tx: Db, round: number) {
    const theirs = and(eq(notifications.userId, sessions.userId), eq(notifications.round, round))
    const members = await tx
      .selectDistinct({ id: sessions.userId })
      .from(deviceTokens)
      .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
      .where(exists(tx.select().from(notifications).where(theirs)))
    while (members.length > 0) {
      const memberIds = members.splice(0, MEMBERS_PER_JOB).map(({ id }) => id)
      await shares.add(tx, { round, memberIds })
    }
  }

  const shares = createQueue(context, 'dispatch-alerts', async (share: Share) => {
    const pushes = await addressPushes(db, await read(share), now())
    if (pushes.length > 0) await dispatch(pushes)
  })

  const closedRounds = createQueue(context, 'share-out-alerts', async ({ round }: Round) => {
    await db.transaction(tx => shareOut(tx, round))
    shares.wake()
  })

  const openRounds = createQueue(context, 'close-alert-round', async ({ round }: Round) => {
    await sync.between(() => db.transaction(tx => close(tx, round)))
    closedRounds.wake()
  })

  /** The round for notifications written in this transaction, whose delivery commits with them. */
  async function joinRound(tx: Db) {
    const [open] = await tx
      .insert(openRound)
      .values({})
      .onConflictDoUpdate({ target: openRound.only, set: { number: sql`${openRound.number}` } })
      .returning()
    if (!open) throw new Error('There is no open round of alerts')
    await openRounds.add(tx, { round: open.number })
    return open.number
  }

  return {
    joinRound,

    /** Spares the worker its wait for the next poll. */
    wake: openRounds.wake,

    async start() {
      await database.listen(ROUND_CLOSED, round => {
        // No round means a lost connection, after which the devices reconnect and catch up.
        if (!round) return
        tellConnected(Number(round)).catch((err: unknown) =>
          log.error({ err }, 'Could not tell connected devices of their alerts')
        )
      })
      for (const queue of [shares, closedRounds, openRounds]) await queue.start()
      // A crash may have taken the job that was to close the round, which would wait to expire.
      await db.transaction(joinRound)
    },

    setDispatcher(dispatcher: Dispatcher) {
      dispatch = dispatcher
    },
  }
}

export type Delivery = ReturnType<typeof createDelivery>
