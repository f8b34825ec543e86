import { and, eq, lte, sql } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { codeRequests } from '../../db/schema/account'
import { digestOf } from './digest'

const HOUR_MS = 3_600_000
const UNUSED_CODES_PER_ADDRESS = 5
const UNUSED_CODES_PER_CLIENT = 200

/**
 * Limits guessing and unwanted mail, across servers. Only codes that led to no sign-in count, so
 * the many phones behind a carrier's address don't use up each other's share.
 */
export function createCodeAllowance({ db, now }: Context) {
  /** Returns how to give the share back. */
  async function take(email: string, clientAddress: string) {
    const [recipient, client] = [digestOf(email), digestOf(clientAddress)]
    const anHourAgo = new Date(now().getTime() - HOUR_MS)
    await db.delete(codeRequests).where(lte(codeRequests.requestedAt, anHourAgo))
    const requestedAt = now()
    await db.transaction(async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${recipient}))`)
      const toAddress = await tx.$count(codeRequests, eq(codeRequests.recipient, recipient))
      const byClient = await tx.$count(codeRequests, eq(codeRequests.client, client))
      if (toAddress >= UNUSED_CODES_PER_ADDRESS || byClient >= UNUSED_CODES_PER_CLIENT) {
        throw new ApiError('rate_limited', 'Too many codes were asked for in the last hour')
      }
      await tx.insert(codeRequests).values({ recipient, client, requestedAt })
    })
    return () =>
      db
        .delete(codeRequests)
        .where(
          and(eq(codeRequests.recipient, recipient), eq(codeRequests.requestedAt, requestedAt))
        )
  }

  async function restore(email: string) {
    await db.delete(codeRequests).where(eq(codeRequests.recipient, digestOf(email)))
  }

  return { take, restore }
}
