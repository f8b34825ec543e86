import type { Notification } from '@adoption/shared'
import { and, between, eq, sql } from 'drizzle-orm'
import type { Context } from '../../context'
import type { Db } from '../../db/database'
import { notifications, openRound } from '../../db/schema/alerts'
import type { Realtime } from '../realtime'
import type { Sync } from '../sync'
import { addressPushes, withoutVendor, type Dispatcher } from './dispatch'
import { toNotification } from './inbox'
import { createQueue } from './queue'

const MEMBERS_PER_JOB = 1000

interface Share {
  round: number
  /** The first and the last member, in the database's order. */
  members: [string, string]
}

/**
 * A sync commits in batches, but its alerts must arrive as one. So notifications join the open
 * round; a job closes that round once the sync is over, and further jobs deliver it in shares.
 */
export function createDelivery(context: Context, realtime: Realtime, sync: Sync) {
  const { db, log, now } = context
  let dispatch = withoutVendor(log)

  async function deliver({ round, members }: Share) {
    const rows = await db
      .select()
      .from(notifications)
      .where(and(eq(notifications.round, round), between(notifications.userId, ...members)))
    const inboxes = new Map<string, Notification[]>()
    for (const row of rows) {
      const notification = toNotification(row)
      realtime.send(row.userId, 'notification', notification)
      inboxes.set(row.userId, [...(inboxes.get(row.userId) ?? []), notification])
    }
    const pushes = await addressPushes(db, inboxes, now())
    if (pushes.length > 0) await dispatch(pushes)
  }

  /** Does nothing for a round that is already closed. */
  async function close(tx: Db, round: number) {
    const closed = await tx
      .update(openRound)
      .set({ number: round + 1 })
      .where(eq(openRound.number, round))
      .returning()
    if (closed.length === 0) return
    const members = await tx
      .selectDistinct({ id: notifications.userId })
      .from(notifications)
      .where(eq(notifications.round, round))
      .orderBy(notifications.userId)
    for (let start = 0; start < members.length; start += MEMBERS_PER_JOB) {
      const share = members.slice(start, start + MEMBERS_PER_JOB)
      const [first, last] = [share[0], share.at(-1)]
      if (first && last) await shares.add(tx, { round, members: [first.id, last.id] })
    }
  }

  const shares = createQueue(context, 'deliver-alerts', deliver)
  const rounds = createQueue(context, 'close-alert-round', async ({ round }: { round: number }) => {
    await sync.between(() => db.transaction(tx => close(tx, round)))
    shares.wake()
  })

  /** The round for notifications written in this transaction, whose delivery commits with them. */
  async function joinRound(tx: Db) {
    const [open] = await tx
      .insert(openRound)
      .values({})
      .onConflictDoUpdate({ target: openRound.only, set: { number: sql`${openRound.number}` } })
      .returning()
    if (!open) throw new Error('There is no open round of alerts')
    await rounds.add(tx, { round: open.number })
    return open.number
  }

  return {
    joinRound,

    /** Spares the worker its wait for the next poll. */
    wake: rounds.wake,

    async start() {
      await shares.start()
      await rounds.start()
      // A crash may have taken the job that was to close the round, which would wait to expire.
      await db.transaction(joinRound)
    },

    setDispatcher(dispatcher: Dispatcher) {
      dispatch = dispatcher
    },
  }
}

export type Delivery = ReturnType<typeof createDelivery>
