import type { DeviceToken, Notification } from '@adoption/shared'
import { and, between, eq, gt, sql, type Column } from 'drizzle-orm'
import type { Logger } from 'pino'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { sessions } from '../../db/schema/account'
import { deviceTokens, notifications, unpushedRounds } from '../../db/schema/alerts'
import type { Context } from '../context'
import { inParts } from '../../lib/in-parts'
import { readUnread } from './unread'

const MEMBERS_AT_ONCE = 1000

/** What one sync has for one member. However many notifications, it is one push. */
interface Push {
  devices: DeviceToken[]
  notifications: Notification[]
}

/**
 * Where a push vendor plugs in. After a rejection or a crash it is handed the same pushes again,
 * so it should give the vendor a notification's id as the key that collapses repeats.
 */
export type Dispatcher = (pushes: Push[]) => Promise<void>

export const withoutVendor =
  (log: Logger): Dispatcher =>
  async pushes =>
    log.debug({ pushes: pushes.length }, 'No push vendor: devices will fetch these themselves')

/** A round's pushes for those of these sorted members who have a signed-in device. */
async function addressPushes(db: Db, memberIds: string[], round: number, now: Date) {
  // The planner has no statistics of a new round, and without a range reads all of it for each share.
  const inShare = (id: Column) => between(id, memberIds[0], memberIds.at(-1))
  const [inboxes, devices] = await Promise.all([
    readUnread(db, memberIds, eq(notifications.round, round), inShare(notifications.userId)),
    db
      .select({
        userId: sessions.userId,
        token: deviceTokens.token,
        platform: deviceTokens.platform,
      })
      .from(deviceTokens)
      .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
      .where(
        and(
          isAnyOf(sessions.userId, memberIds),
          inShare(sessions.userId),
          gt(sessions.expiresAt, now)
        )
      ),
  ])
  const pushes = new Map<string, Push>()
  for (const { userId, ...device } of devices) {
    const unread = inboxes.get(userId)
    if (!unread) continue
    const push = pushes.get(userId) ?? { devices: [], notifications: unread }
    push.devices.push(device)
    pushes.set(userId, push)
  }
  return [...pushes.values()]
}

async function membersLeft(db: Db, { round, pushedThrough }: typeof unpushedRounds.$inferSelect) {
  const { userId } = notifications
  const [left] = await db
    .select({ ids: sql<string[] | null>`json_agg(${userId} order by ${userId})` })
    .from(notifications)
    .where(and(eq(notifications.round, round), gt(userId, pushedThrough)))
  return left?.ids ?? []
}

/** Hands every waiting round to the dispatcher, a share of its members at a time. */
export async function pushRounds({ db, now, stopping }: Context, dispatch: Dispatcher) {
  for (const waiting of await db.select().from(unpushedRounds).orderBy(unpushedRounds.round)) {
    const itsRow = eq(unpushedRounds.round, waiting.round)
    for (const share of inParts(await membersLeft(db, waiting), MEMBERS_AT_ONCE)) {
      if (stopping.aborted) return
      const pushes = await addressPushes(db, share, waiting.round, now())
      if (pushes.length > 0) await dispatch(pushes)
      await db
        .update(unpushedRounds)
        .set({ pushedThrough: share.at(-1) })
        .where(itsRow)
    }
    await db.delete(unpushedRounds).where(itsRow)
  }
}
