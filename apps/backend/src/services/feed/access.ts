import { eq } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Db } from '../../db/database'
import { posts } from '../../db/schema/feed'

type PostRow = typeof posts.$inferSelect

export const noSuchPost = () => new ApiError('not_found', 'No such post')

/** A hidden post is there only for its author. */
export const isVisible = (post: Pick<PostRow, 'hidden' | 'authorId'>, viewerId?: string) =>
  !post.hidden || post.authorId === viewerId

export async function lockPost(tx: Db, postId: string) {
  const [post] = await tx.select().from(posts).where(eq(posts.id, postId)).for('update')
  if (!post) throw noSuchPost()
  return post
}

/** Locks a post that anyone may like, comment on or report. */
export async function lockShownPost(tx: Db, postId: string) {
  const post = await lockPost(tx, postId)
  if (post.hidden) throw noSuchPost()
  return post
}

export async function lockOwnPost(tx: Db, postId: string, memberId: string) {
  const post = await lockPost(tx, postId)
  if (!isVisible(post, memberId)) throw noSuchPost()
  if (post.authorId !== memberId) throw new ApiError('forbidden', 'Only its author changes a post')
  return post
}
