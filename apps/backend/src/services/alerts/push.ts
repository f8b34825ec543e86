import type { DeviceToken, Notification } from '@adoption/shared'
import { and, eq, gt, type SQL } from 'drizzle-orm'
import type { Logger } from 'pino'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { sessions } from '../../db/schema/account'
import { deviceTokens, notifications, unpushedRounds } from '../../db/schema/alerts'
import type { Context } from '../context'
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

/** A round's pushes for those of these members who have a signed-in device. */
async function addressPushes(db: Db, memberIds: string[], inRound: SQL, now: Date) {
  const [inboxes, devices] = await Promise.all([
    readUnread(db, memberIds, inRound),
    db
      .select({
        userId: sessions.userId,
        token: deviceTokens.token,
        platform: deviceTokens.platform,
      })
      .from(deviceTokens)
      .innerJoin(sessions, eq(sessions.id, deviceTokens.sessionId))
      .where(and(isAnyOf(sessions.userId, memberIds), gt(sessions.expiresAt, now))),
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

/** Hands every waiting round to the dispatcher, a share of its members at a time. */
export async function pushRounds({ db, now, stopping }: Context, dispatch: Dispatcher) {
  while (!stopping.aborted) {
    const [next] = await db.select().from(unpushedRounds).orderBy(unpushedRounds.round).limit(1)
    if (!next) return
    const inRound = eq(notifications.round, next.round)
    const share = await db
      .select({ id: notifications.userId })
      .from(notifications)
      .where(and(inRound, gt(notifications.userId, next.pushedThrough)))
      .orderBy(notifications.userId)
      .limit(MEMBERS_AT_ONCE)
    const memberIds = share.map(({ id }) => id)
    const pushes = await addressPushes(db, memberIds, inRound, now())
    if (pushes.length > 0) await dispatch(pushes)

    const waiting = eq(unpushedRounds.round, next.round)
    const pushedThrough = memberIds[MEMBERS_AT_ONCE - 1]
    if (pushedThrough) await db.update(unpushedRounds).set({ pushedThrough }).where(waiting)
    else await db.delete(unpushedRounds).where(waiting)
  }
}
