import { randomUUID } from 'node:crypto'
import type { SocialProvider } from '@adoption/shared'
import { and, eq, inArray, sql } from 'drizzle-orm'
import type { Db } from '../../../db/database'
import { pendingUnlinks, socialLinks, users } from '../../../db/schema/account'
import type { Link } from './vendors'

/** The id of the member whom the provider knows by this subject, who is made if there is none. */
export const linkMember = (
  db: Db,
  provider: SocialProvider,
  { issuer, subject, refreshToken }: Link & { issuer: string }
) =>
  db.transaction(async tx => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${subject}))`)
    // An unlink that is still owed for an earlier account would now undo this one's link.
    await tx
      .delete(pendingUnlinks)
      .where(and(eq(pendingUnlinks.provider, provider), eq(pendingUnlinks.subject, subject)))

    const links = await tx
      .select()
      .from(socialLinks)
      .where(
        and(inArray(socialLinks.provider, [provider, issuer]), eq(socialLinks.subject, subject))
      )
    const known = links.find(link => link.provider === provider) ?? links[0]
    if (known) {
      await tx
        .update(socialLinks)
        .set({ provider, refreshToken: refreshToken ?? known.refreshToken })
        .where(eq(socialLinks.userId, known.userId))
      return known.userId
    }
    const userId = randomUUID()
    await tx.insert(users).values({ id: userId })
    await tx.insert(socialLinks).values({ userId, provider, subject, refreshToken })
    return userId
  })
