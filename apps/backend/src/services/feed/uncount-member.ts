import { and, eq, inArray, sql } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'
import type { Db } from '../../db/database'
import { comments, likes, posts, reports } from '../../db/schema/feed'

/** Takes a leaving member's likes and comments off the counts. The rows go with the account. */
export async function uncountMember(tx: Db, memberId: string) {
  const [liked, commented] = [eq(likes.userId, memberId), eq(comments.authorId, memberId)]
  const touched = union(
    tx.select({ id: posts.id }).from(posts).where(eq(posts.authorId, memberId)),
    tx.select({ id: likes.postId }).from(likes).where(liked),
    tx.select({ id: comments.postId }).from(comments).where(commented),
    tx.select({ id: reports.postId }).from(reports).where(eq(reports.reporterId, memberId))
  )
  // In one order, so that two members who leave at once cannot deadlock.
  const locked = await tx
    .select({ id: posts.id })
    .from(posts)
    .where(inArray(posts.id, touched))
    .orderBy(posts.id)
    .for('update')

  const ownLikes = tx.$count(likes, and(liked, eq(likes.postId, posts.id)))
  const ownComments = tx.$count(comments, and(commented, eq(comments.postId, posts.id)))
  await tx
    .update(posts)
    .set({
      likeCount: sql`${posts.likeCount} - ${ownLikes}`,
      commentCount: sql`${posts.commentCount} - ${ownComments}`,
    })
    .where(sql`${posts.id} = any(${sql.param(locked.map(({ id }) => id))}::uuid[])`)
}
