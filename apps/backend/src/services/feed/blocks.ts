import { and, desc, eq, isNotNull, sql, type Column, type SQL } from 'drizzle-orm'
import { createLimiter } from '../../db/limiter'
import { users } from '../../db/schema/account'
import { blocks, comments, posts } from '../../db/schema/feed'
import { ApiError } from '../../lib/api-error'
import { writeAs } from '../account/write-as'
import type { Context } from '../context'
import { nickname, noSuchMember } from './members'

const blockersOf = (member: string | Column) =>
  sql`select ${blocks.userId} from ${blocks} where ${blocks.blockedId} = ${member}`

const blockedBy = (memberId: string) =>
  sql`select ${blocks.blockedId} from ${blocks} where ${blocks.userId} = ${memberId}`

const apartFrom = (viewerId?: string) =>
  viewerId ? [blockedBy(viewerId), blockersOf(viewerId)] : []

const isAmong = (author: Column, groups: SQL[]) =>
  sql`(${author} = any(array(${sql.join(groups, sql` union all `)})))`

/** Whether the viewer has blocked a post's author, or the author the viewer. */
export const isPostBlocked = (viewerId?: string) =>
  viewerId ? isAmong(posts.authorId, apartFrom(viewerId)) : sql`false`

/**
 * The same for a comment. One whose writer has blocked the post's author is shown to nobody, since
 * that author could neither see nor remove it.
 */
export const isCommentBlocked = (postAuthor: string | Column, viewerId?: string) =>
  isAmong(comments.authorId, [...apartFrom(viewerId), blockersOf(postAuthor)])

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
