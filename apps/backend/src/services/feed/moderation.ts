import { REPORTS_TO_HIDE, type ReportedPost } from '@adoption/shared'
import { and, eq, inArray, not, sql } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'
import type { Context } from '../context'
import { users } from '../../db/schema/account'
import { posts, reports } from '../../db/schema/feed'
import { writeAs } from '../account/write-as'
import { lockPost, lockShownPost } from './access'
import type { PageQuery } from './paging'
import { nickname, type Reading } from './reading'

const open = not(reports.dismissed)

export function createModeration({ db, now, publicUrl }: Context, reading: Reading) {
  const report = (reporterId: string, postId: string, reason: string) =>
    writeAs(db, reporterId, async tx => {
      await lockShownPost(tx, postId)
      await tx
        .insert(reports)
        .values({ postId, reporterId, reason, createdAt: now() })
        .onConflictDoNothing()
      if ((await tx.$count(reports, and(eq(reports.postId, postId), open))) >= REPORTS_TO_HIDE) {
        await tx.update(posts).set({ hidden: true }).where(eq(posts.id, postId))
      }
    })

  async function page(query: PageQuery) {
    // A hidden post waits for its review even after its reporters have deleted their accounts.
    const waiting = union(
      db.select({ id: posts.id }).from(posts).where(eq(posts.hidden, true)),
      db.select({ id: reports.postId }).from(reports).where(open)
    )
    // As an array, so that the few are looked up, where `in` may walk the whole feed for them.
    const filter = sql`${posts.id} = any(array${waiting})`
    const { items, nextCursor } = await reading.pageWhere(filter, query)
    const ids = items.map(({ id }) => id)
    const rows = await db
      .select({ report: reports, reporterNickname: nickname })
      .from(reports)
      .innerJoin(users, eq(users.id, reports.reporterId))
      .where(and(inArray(reports.postId, ids), open))
      .orderBy(reports.createdAt)

    const reportsOf = (postId: string): ReportedPost['reports'] =>
      rows
        .filter(({ report }) => report.postId === postId)
        .map(({ report: { dismissed, createdAt, ...report }, reporterNickname }) => ({
          ...report,
          reporterNickname,
          createdAt: createdAt.toISOString(),
        }))
    return {
      items: items.map(post => ({
        ...post,
        photoLinks: post.imageUrls.map(path => publicUrl + path),
        reports: reportsOf(post.id),
      })),
      nextCursor,
    }
  }

  const restore = (postId: string) =>
    db.transaction(async tx => {
      await lockPost(tx, postId)
      await tx.update(reports).set({ dismissed: true }).where(eq(reports.postId, postId))
      await tx.update(posts).set({ hidden: false }).where(eq(posts.id, postId))
    })

  return { report, page, restore }
}
