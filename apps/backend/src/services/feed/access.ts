import { and, eq, not, or, type SQL } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Db } from '../../db/database'
import { posts } from '../../db/schema/feed'
import { isPostBlocked } from './blocks'

export const noSuchPost = () => new ApiError('not_found', 'No such post')

/** The posts in a reader's feed. */
export const shownTo = (viewerId?: string) => and(not(posts.hidden), not(isPostBlocked(viewerId)))

/** A hidden post is there only for its author. */
export const visibleTo = (viewerId?: string) =>
  viewerId ? or(shownTo(viewerId), eq(posts.authorId, viewerId)) : shownTo()

export async function lockPost(tx: Db, postId: string, condition?: SQL) {
  const [post] = await tx
    .select()
    .from(posts)
    .where(and(eq(posts.id, postId), condition))
    .for('update')
  if (!post) throw noSuchPost()
  return post
}

/** Locks a post that the member may like or comment on. */
export const lockShownPost = (tx: Db, postId: string, memberId: string) =>
  lockPost(tx, postId, shownTo(memberId))

export async function lockOwnPost(tx: Db, postId: string, memberId: string) {
  const post = await lockPost(tx, postId, visibleTo(memberId))
  if (post.authorId !== memberId) throw new ApiError('forbidden', 'Only its author changes a post')
  return post
}
