import { REPORTS_TO_HIDE } from '@adoption/shared'
import { and, eq, isNull, not } from 'drizzle-orm'
import type { Db } from '../../db/database'
import { posts, reports } from '../../db/schema/feed'
import { writeAs } from '../account/write-as'
import type { Context } from '../context'
import { lockPost } from './access'
import { findComment } from './comments'

type Row = typeof reports.$inferSelect

/** Those of the post itself, without those of its comments. */
export const reportsOfPost = (postId: string) =>
  and(eq(reports.postId, postId), isNull(reports.commentId))

/** Gives the open reports the post as it was before an edit. Answers the photos that they need. */
export async function noteEdit(tx: Db, postId: string, original: Row['original']) {
  // The review was of the earlier content, so its reporters may hide the new.
  await tx.delete(reports).where(and(reportsOfPost(postId), reports.dismissed))
  await tx
    .update(reports)
    .set({ original })
    .where(and(reportsOfPost(postId), isNull(reports.original)))
  const open = await tx.select().from(reports).where(reportsOfPost(postId))
  return open.flatMap(report => report.original?.photoIds ?? [])
}

/** A block stops no report, or an author could escape one by blocking its reader. */
export function createReports({ db, now }: Context) {
  const ofPost = (reporterId: string, postId: string, reason: string) =>
    writeAs(db, reporterId, async tx => {
      const { authorId } = await lockPost(tx, postId, not(posts.hidden))
      const earlier = await tx.select().from(reports).where(reportsOfPost(postId))
      const own = earlier.filter(report => report.reporterId === reporterId)
      const isRepeat = own.some(each => !each.dismissed && !each.original && each.reason === reason)
      if (isRepeat || reporterId === authorId) return

      const counts = !own.some(report => report.dismissed)
      await tx.insert(reports).values({ postId, reporterId, reason, counts, createdAt: now() })
      const counted = earlier.filter(report => report.counts && !report.dismissed)
      const reporters = new Set([reporterId, ...counted.map(report => report.reporterId)])
      if (counts && reporters.size >= REPORTS_TO_HIDE) {
        await tx.update(posts).set({ hidden: true }).where(eq(posts.id, postId))
      }
    })

  const ofComment = (reporterId: string, postId: string, commentId: string, reason: string) =>
    writeAs(db, reporterId, async tx => {
      await lockPost(tx, postId)
      const { authorId } = await findComment(tx, commentId, postId)
      const same = and(
        eq(reports.commentId, commentId),
        eq(reports.reporterId, reporterId),
        eq(reports.reason, reason)
      )
      if (reporterId === authorId || (await tx.$count(reports, same))) return
      await tx
        .insert(reports)
        .values({ postId, commentId, reporterId, reason, counts: false, createdAt: now() })
    })

  return { ofPost, ofComment }
}
