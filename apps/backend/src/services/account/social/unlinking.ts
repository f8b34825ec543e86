import { addDays } from 'date-fns/addDays'
import { and, eq } from 'drizzle-orm'
import { pendingUnlinks, socialLinks } from '../../../db/schema/account'
import type { Context } from '../../context'
import type { DeletionHook } from '../deletion'
import type { Issuer } from './issuers'

export const UNLINK_DAYS = 7

/** Tells providers of deleted accounts. A deletion never waits for one, and `retry` makes up for it. */
export function createUnlinking({ db, log, now }: Context, issuers: Issuer[]) {
  async function settle({ provider, subject, refreshToken }: typeof pendingUnlinks.$inferSelect) {
    try {
      await issuers.find(issuer => issuer.provider === provider)?.unlink({ subject, refreshToken })
      await db
        .delete(pendingUnlinks)
        .where(and(eq(pendingUnlinks.provider, provider), eq(pendingUnlinks.subject, subject)))
    } catch (error) {
      log.warn({ provider, reason: (error as Error).message }, 'Could not unlink a deleted account')
    }
  }

  const onDelete: DeletionHook = async (tx, memberId) => {
    const [link] = await tx.select().from(socialLinks).where(eq(socialLinks.userId, memberId))
    if (!link) return
    const owed = { ...link, expiresAt: addDays(now(), UNLINK_DAYS) }
    await tx.insert(pendingUnlinks).values(owed)
    return async () => void settle(owed)
  }

  async function retry() {
    for (const owed of await db.select().from(pendingUnlinks)) await settle(owed)
  }

  return { onDelete, retry }
}
