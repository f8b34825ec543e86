import { differenceInHours } from 'date-fns/differenceInHours'
import { and, between, isNull, sql } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import { animals } from '../../db/schema/animals'
import { syncState } from '../../db/schema/sync'
import type { SyncState } from '../../db/sync-state'
import type { AnimalSearch } from '../../provider'
import { ProviderError } from '../../provider/provider-error'
import type { Context } from '../context'

/** Shelters withdraw records a few at a time. */
const mostWithdrawnOf = (stored: number) => Math.max(20, stored * 0.02)
/** A larger loss is taken for a fault of the provider, until it has lasted this long. */
const LOSS_BELIEVED_AFTER_HOURS = 24

/** The stored animals of these days that the provider has stopped giving. Throws at too many. */
export async function findVanished(
  { db, now }: Context,
  state: SyncState,
  { from, to }: AnimalSearch,
  wasGiven: (providerId: string) => boolean
) {
  const [row] = await db
    .select({ ids: sql<string[] | null>`json_agg(${animals.providerId})` })
    .from(animals)
    .where(and(between(animals.foundDate, from, to), isNull(animals.missingSince)))
  const expected = row?.ids ?? []
  const vanished = expected.filter(id => !wasGiven(id))
  if (vanished.length <= mostWithdrawnOf(expected.length)) return vanished

  const lossSeenAt = state.lossSeenAt ?? now()
  if (differenceInHours(now(), lossSeenAt) >= LOSS_BELIEVED_AFTER_HOURS) return vanished
  await db.update(syncState).set({ lossSeenAt })
  throw new ProviderError(
    `The provider left out ${vanished.length} of the ${expected.length} animals that it gave before`
  )
}

export async function readAsMissing({ db, now }: Context, providerIds: string[]) {
  const rows = await db.select().from(animals).where(isAnyOf(animals.providerId, providerIds))
  return rows.map(row => ({ ...row, missingSince: now() }))
}
