import { and, desc, eq, isNotNull, sql, type Column } from 'drizzle-orm'
import { createLimiter } from '../../db/limiter'
import { users } from '../../db/schema/account'
import { blocks } from '../../db/schema/feed'
import { ApiError } from '../../lib/api-error'
import { writeAs } from '../account/write-as'
import type { Context } from '../context'
import { nickname, noSuchMember } from './members'

/** Whether the viewer has blocked the author, or the author the viewer. */
export const isApartFrom = (viewerId: string | undefined, author: Column) =>
  viewerId
    ? sql`(${author} = any(array(
        select ${blocks.blockedId} from ${blocks} where ${blocks.userId} = ${viewerId}
        union all
        select ${blocks.userId} from ${blocks} where ${blocks.blockedId} = ${viewerId})))`
    : sql`false`

export function createBlocks({ database, db, now }: Context) {
  const limiter = createLimiter(database, 'blocks', 100)

  async function list(userId: string) {
    const rows = await db
      .select({ id: users.id, nickname, blockedAt: blocks.createdAt })
      .from(blocks)
      .innerJoin(users, eq(users.id, blocks.blockedId))
      .where(eq(blocks.userId, userId))
      .orderBy(desc(blocks.createdAt))
    return { items: rows.map(row => ({ ...row, blockedAt: row.blockedAt.toISOString() })) }
  }

  async function add(userId: string, blockedId: string) {
    if (userId === blockedId) throw new ApiError('invalid_request', 'You cannot block yourself')
    await limiter.take(userId)
    await writeAs(db, userId, async tx => {
      const [blocked] = await tx
        .select({ id: users.id })
        .from(users)
        .where(and(eq(users.id, blockedId), isNotNull(users.nickname)))
        .for('key share')
      if (!blocked) throw noSuchMember()
      await tx.insert(blocks).values({ userId, blockedId, createdAt: now() }).onConflictDoNothing()
    })
  }

  async function remove(userId: string, blockedId: string) {
    await db.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, blockedId)))
  }

  return { list, add, remove }
}
