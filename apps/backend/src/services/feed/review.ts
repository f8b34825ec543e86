import { and, eq, inArray, isNull, sql } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'
import { comments as commentRows, posts, reports } from '../../db/schema/feed'
import type { Context } from '../context'
import type { Uploads } from '../uploads'
import { lockPost } from './access'
import { findComment, type Comments } from './comments'
import { isOpen, readOpenReports } from './open-reports'
import type { PageQuery } from './paging'
import type { Reading } from './reading'
import { reportsOfPost } from './reports'

const idsOf = (items: { id: string }[]) => items.map(({ id }) => id)
const ofAPost = isNull(reports.commentId)

export function createReview(
  context: Context,
  { reading, comments, uploads }: { reading: Reading; comments: Comments; uploads: Uploads }
) {
  const { db, publicUrl } = context

  async function waitingPosts(query: PageQuery) {
    // A hidden post waits for its review even after its reporters have deleted their accounts.
    const waiting = union(
      db.select({ id: posts.id }).from(posts).where(eq(posts.hidden, true)),
      db.select({ id: reports.postId }).from(reports).where(and(ofAPost, isOpen))
    )
    // As an array, so that the few are looked up, where `in` may walk the whole feed for them.
    const page = await reading.pageWhere(sql`${posts.id} = any(array${waiting})`, query)
    const open = await readOpenReports(
      context,
      and(ofAPost, inArray(reports.postId, idsOf(page.items)))
    )
    const items = page.items.map(post => ({
      ...post,
      photoLinks: post.imageUrls.map(path => publicUrl + path),
      reports: open.filter(({ postId }) => postId === post.id),
    }))
    return { ...page, items }
  }

  async function waitingComments(query: PageQuery) {
    const waiting = db.selectDistinct({ id: reports.commentId }).from(reports)
    const page = await comments.pageWhere(sql`${commentRows.id} = any(array${waiting})`, query)
    const open = await readOpenReports(context, inArray(reports.commentId, idsOf(page.items)))
    const items = page.items.map(comment => ({
      ...comment,
      reports: open.filter(({ commentId }) => commentId === comment.id),
    }))
    return { ...page, items }
  }

  const restorePost = (postId: string) =>
    db
      .transaction(async tx => {
        await lockPost(tx, postId)
        await tx
          .update(reports)
          .set({ dismissed: true, original: null })
          .where(reportsOfPost(postId))
        await tx.update(posts).set({ hidden: false }).where(eq(posts.id, postId))
        await uploads.discardWithheld(tx, postId)
      })
      .then(uploads.removeDiscarded)

  async function keepComment(id: string) {
    await findComment(db, id)
    await db.delete(reports).where(eq(reports.commentId, id))
  }

  return { waitingPosts, waitingComments, restorePost, keepComment }
}
