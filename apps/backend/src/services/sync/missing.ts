import { differenceInHours } from 'date-fns/differenceInHours'
import { and, between, isNull, sql } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import { animals } from '../../db/schema/animals'
import { syncState } from '../../db/schema/sync'
import type { SyncState } from '../../db/sync-state'
import type { AnimalSearch } from '../../provider'
import { ProviderError } from '../../provider/provider-error'
import type { Context } from '../context'

/** Shelters withdraw records a few at a time, from anywhere in the list. */
const A_FEW = 20
const MOST_WITHDRAWN = 0.02
/** A larger loss is taken for a fault of the provider, until it has lasted this long. */
const LOSS_BELIEVED_AFTER_HOURS = 24

/** The stored animals of these days that the provider has stopped giving. Throws at too many. */
export async function findVanished(
  { db, now }: Context,
  state: SyncState,
  { from, to }: AnimalSearch,
  wasGiven: (providerId: string) => boolean
) {
  const days = await db
    .select({ ids: sql<string[]>`json_agg(${animals.providerId})` })
    .from(animals)
    .where(and(between(animals.foundDate, from, to), isNull(animals.missingSince)))
    .groupBy(animals.foundDate)
    .orderBy(animals.foundDate)
  const lostOn = (some: typeof days) => some.flatMap(({ ids }) => ids.filter(id => !wasGiven(id)))
  const expected = days.reduce((sum, { ids }) => sum + ids.length, 0)
  const vanished = lostOn(days)
  // The list ends with its oldest days, so those are what one that stopped short lacks.
  const lastReached = days.findIndex(({ ids }) => ids.some(wasGiven))
  const stoppedShort = lostOn(days.slice(0, lastReached + 1)).length > A_FEW
  if (!stoppedShort && vanished.length <= Math.max(A_FEW, expected * MOST_WITHDRAWN))
    return vanished

  const lossSeenAt = state.lossSeenAt ?? now()
  if (differenceInHours(now(), lossSeenAt) >= LOSS_BELIEVED_AFTER_HOURS) return vanished
  await db.update(syncState).set({ lossSeenAt })
  throw new ProviderError(
    `The provider left out ${vanished.length} of the ${expected} animals that it gave before`
  )
}

export async function readAsMissing({ db, now }: Context, providerIds: string[]) {
  const rows = await db.select().from(animals).where(isAnyOf(animals.providerId, providerIds))
  return rows.map(row => ({ ...row, missingSince: now() }))
}
