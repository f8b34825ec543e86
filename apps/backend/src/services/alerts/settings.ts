import {
  MAX_SUBSCRIPTIONS,
  type AlertPrefs,
  type DeviceToken,
  type NewSubscription,
  type Subscription,
} from '@adoption/shared'
import { and, eq } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { sessions, users } from '../../db/schema/account'
import { alertPrefs, deviceTokens, subscriptions } from '../../db/schema/alerts'
import type { Regions } from '../regions'

const toSubscription = (row: typeof subscriptions.$inferSelect): Subscription => ({
  id: row.id,
  regionCode: row.regionCode,
  kind: row.kind,
  active: row.active,
  createdAt: row.createdAt.toISOString(),
})

async function readSubscriptions(db: Db, userId: string) {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(subscriptions.createdAt, subscriptions.id)
  return rows.map(toSubscription)
}

export function createSettings({ db, now }: Context, regions: Regions) {
  /** Runs one at a time for a member or a session, which cannot end meanwhile. */
  const holding = <Result>(
    table: typeof users | typeof sessions,
    id: string,
    work: (tx: Db) => Promise<Result>
  ) =>
    db.transaction(async tx => {
      const held = await tx
        .select({ id: table.id })
        .from(table)
        .where(eq(table.id, id))
        .for('no key update')
      if (held.length === 0) throw new ApiError('unauthorized', 'The session has ended')
      return work(tx)
    })

  return {
    subscriptionsOf: (userId: string) => readSubscriptions(db, userId),

    async subscribe(userId: string, { regionCode, kind }: NewSubscription) {
      if (!regions.find(regionCode)) {
        throw new ApiError('unknown_region', `No region has the code ${regionCode}`)
      }
      return holding(users, userId, async tx => {
        const held = await readSubscriptions(tx, userId)
        if (held.some(other => other.regionCode === regionCode && other.kind === kind)) {
          throw new ApiError('subscription_exists', 'This region and kind already have an alert')
        }
        if (held.length >= MAX_SUBSCRIPTIONS) {
          throw new ApiError('subscription_limit', `At most ${MAX_SUBSCRIPTIONS} region alerts`)
        }
        const id = crypto.randomUUID()
        const row = { id, userId, regionCode, kind, active: true, createdAt: now() }
        await tx.insert(subscriptions).values(row)
        return toSubscription(row)
      })
    },

    async unsubscribe(userId: string, id: string) {
      const removed = await db
        .delete(subscriptions)
        .where(and(eq(subscriptions.userId, userId), eq(subscriptions.id, id)))
        .returning()
      if (removed.length === 0) throw new ApiError('not_found', 'No such region alert')
    },

    async prefsOf(userId: string): Promise<AlertPrefs> {
      const [row] = await db.select().from(alertPrefs).where(eq(alertPrefs.userId, userId))
      return { interestedAlerts: row?.interestedAlerts ?? true }
    },

    setPrefs: (userId: string, prefs: AlertPrefs) =>
      holding(users, userId, async tx => {
        await tx
          .insert(alertPrefs)
          .values({ userId, ...prefs })
          .onConflictDoUpdate({ target: alertPrefs.userId, set: prefs })
        return prefs
      }),

    registerDevice: (sessionId: string, { token, platform }: DeviceToken) =>
      holding(sessions, sessionId, async tx => {
        const holder = { sessionId, platform, updatedAt: now() }
        await tx.delete(deviceTokens).where(eq(deviceTokens.sessionId, sessionId))
        await tx
          .insert(deviceTokens)
          .values({ token, ...holder })
          .onConflictDoUpdate({ target: deviceTokens.token, set: holder })
      }),
  }
}
