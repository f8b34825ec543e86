import {
  MAX_SUBSCRIPTIONS,
  NO_FILTER,
  searchKey,
  type AnimalFilter,
  type NewSubscription,
  type Subscription,
} from '@adoption/shared'
import { and, eq } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { subscriptions } from '../../db/schema/alerts'
import { ApiError } from '../../lib/api-error'
import type { Catalogue } from '../catalogue'
import type { Context } from '../context'
import { holding } from './holding'
import { fromStored, toStored } from './stored-search'

function toSubscription(row: typeof subscriptions.$inferSelect): Subscription {
  const filter = fromStored(row.filter)
  return {
    id: row.id,
    filter,
    regionCode: filter.region[0] ?? filter.near ?? '',
    kind: filter.kind,
    active: row.active,
    createdAt: row.createdAt.toISOString(),
  }
}

async function read(db: Db, userId: string) {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(subscriptions.createdAt, subscriptions.id)
  return rows.map(toSubscription)
}

function refuseDuplicate(filter: AnimalFilter, others: Subscription[]) {
  if (others.some(other => searchKey(other.filter) === searchKey(filter))) {
    throw new ApiError('subscription_exists', 'This search already has an alert')
  }
}

const one = (userId: string, id: string) =>
  and(eq(subscriptions.userId, userId), eq(subscriptions.id, id))

export const createSubscriptions = ({ db, now }: Context, catalogue: Catalogue) => ({
  of: (userId: string) => read(db, userId),

  async add(userId: string, { regionCode = '', kind = 'all', ...body }: NewSubscription) {
    const filter = body.filter ?? { ...NO_FILTER, region: [regionCode], kind }
    await catalogue.check(filter)
    return holding(db, users, userId, async tx => {
      const held = await read(tx, userId)
      refuseDuplicate(filter, held)
      if (held.length >= MAX_SUBSCRIPTIONS) {
        throw new ApiError('subscription_limit', `At most ${MAX_SUBSCRIPTIONS} alerts`)
      }
      const row = {
        id: crypto.randomUUID(),
        userId,
        filter: toStored(filter),
        active: true,
        createdAt: now(),
      }
      await tx.insert(subscriptions).values(row)
      return toSubscription(row)
    })
  },

  async edit(userId: string, id: string, filter: AnimalFilter) {
    await catalogue.check(filter)
    return holding(db, users, userId, async tx => {
      const [row] = await tx
        .update(subscriptions)
        .set({ filter: toStored(filter) })
        .where(one(userId, id))
        .returning()
      if (!row) throw new ApiError('not_found', 'No such alert')
      const others = (await read(tx, userId)).filter(other => other.id !== row.id)
      refuseDuplicate(filter, others)
      return toSubscription(row)
    })
  },

  async remove(userId: string, id: string) {
    const removed = await db.delete(subscriptions).where(one(userId, id)).returning()
    if (removed.length === 0) throw new ApiError('not_found', 'No such alert')
  },
})
