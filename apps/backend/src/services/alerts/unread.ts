import type { Language, Notification } from '@adoption/shared'
import { and, eq, sql, type SQL } from 'drizzle-orm'
import { isAnyOf } from '../../db/any-of'
import type { Db } from '../../db/database'
import { users } from '../../db/schema/account'
import { notifications } from '../../db/schema/alerts'
import { readNews, toNotification } from './notification'

const { userId, round } = notifications
// The driver reads JSON several times faster than an array.
const unread = sql<number[]>`to_json(${notifications.unread})`

/** What each of these members has yet to read from some rounds, in their language, round by round. */
export async function readUnread(db: Db, memberIds: string[], ...only: SQL[]) {
  // Not a join, for which the planner would read every member.
  const language = db.select({ language: users.language }).from(users).where(eq(users.id, userId))
  const rows = await db
    .select({ userId, unread, language: sql<Language>`${language}` })
    .from(notifications)
    .where(and(isAnyOf(userId, memberIds), ...only))
    .orderBy(round)
  const stored = await readNews(db, [...new Set(rows.flatMap(row => row.unread))])
  const worded = new Map(
    stored.map(news => [
      news.number,
      { en: toNotification(news, 'en', false), ko: toNotification(news, 'ko', false) },
    ])
  )

  const inboxes = new Map<string, Notification[]>()
  for (const row of rows) {
    const items = row.unread.flatMap(number => worded.get(number)?.[row.language] ?? [])
    if (items.length > 0) inboxes.set(row.userId, inboxes.get(row.userId)?.concat(items) ?? items)
  }
  return inboxes
}
