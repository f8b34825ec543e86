import type { Notification } from '@adoption/shared'
import { subDays } from 'date-fns/subDays'
import { and, desc, eq, gt, lt, sql } from 'drizzle-orm'
import { z } from 'zod'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import type { Db } from '../../db/database'
import { noticeReminders, notifications, openRound } from '../../db/schema/alerts'

const KEPT_DAYS = 90
const KEPT_PER_MEMBER = 500

const { userId: owner, round, sentAt, id, read } = notifications
const newestFirst = [desc(round), desc(sentAt), desc(id)]

export const toNotification = (row: typeof notifications.$inferSelect): Notification => ({
  id: row.id,
  type: row.type,
  noticeNo: row.noticeNo,
  title: row.title,
  body: row.body,
  sentAt: row.sentAt.toISOString(),
  read: row.read,
})

export function createInbox({ db, now }: Context) {
  const one = (userId: string, wanted: string) => and(eq(owner, userId), eq(id, wanted))
  const unreadOf = (userId: string) => and(eq(owner, userId), eq(read, false))

  /** A cursor is the id of a page's last notification. Once that is trimmed, so is all after it. */
  function olderThan(userId: string, cursor: string) {
    if (!z.uuid().safeParse(cursor).success) {
      throw new ApiError('invalid_cursor', 'The cursor is not one that this list gave')
    }
    const last = db.select({ round, sentAt, id }).from(notifications).where(one(userId, cursor))
    return sql`(${round}, ${sentAt}, ${id}) < ${last}`
  }

  return {
    async page(userId: string, { cursor, limit }: { cursor?: string; limit: number }) {
      const rows = await db
        .select()
        .from(notifications)
        .where(and(eq(owner, userId), cursor ? olderThan(userId, cursor) : undefined))
        .orderBy(...newestFirst)
        .limit(limit + 1)
      const items = rows.slice(0, limit).map(toNotification)
      return {
        items,
        nextCursor: (rows.length > limit && items.at(-1)?.id) || null,
        unread: await db.$count(notifications, unreadOf(userId)),
      }
    },

    /** Only whole rounds count, so a device that asks in the middle of a sync gets no part of it. */
    async news(userId: string, after?: string) {
      const announced = after && db.select({ round }).from(notifications).where(one(userId, after))
      const [first] = await db
        .select({ latest: notifications, count: sql`count(*) over ()`.mapWith(Number) })
        .from(notifications)
        .where(
          and(
            unreadOf(userId),
            lt(round, db.select({ number: openRound.number }).from(openRound)),
            announced ? gt(round, sql`coalesce(${announced}, 0)`) : undefined
          )
        )
        .orderBy(...newestFirst)
        .limit(1)
      return { count: first?.count ?? 0, latest: first ? toNotification(first.latest) : null }
    },

    async markRead(userId: string, wanted: string) {
      const marked = await db
        .update(notifications)
        .set({ read: true })
        .where(one(userId, wanted))
        .returning({ id })
      if (marked.length === 0) throw new ApiError('not_found', 'No such notification')
    },

    async markAllRead(userId: string) {
      await db.update(notifications).set({ read: true }).where(unreadOf(userId))
    },

    async erase(this: void, tx: Db, userId: string) {
      await tx.delete(notifications).where(eq(owner, userId))
    },

    async trim() {
      const oldest = subDays(now(), KEPT_DAYS)
      await db.delete(notifications).where(lt(sentAt, oldest))
      await db.delete(noticeReminders).where(lt(noticeReminders.sentAt, oldest))
      await db.delete(notifications).where(sql`(${owner}, ${id}) in (
        select excess.* from (
          select ${owner} from ${notifications} group by 1 having count(*) > ${KEPT_PER_MEMBER}
        ) crowded, lateral (
          select ${owner}, ${id} from ${notifications} where ${owner} = crowded.user_id
          order by ${sql.join(newestFirst, sql`, `)} offset ${KEPT_PER_MEMBER}
        ) excess
      )`)
    },
  }
}
