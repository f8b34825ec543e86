import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { PgColumn } from 'drizzle-orm/pg-core'
import { sessions, socialLinks, users } from '../../db/schema/account'
import {
  alertPrefs,
  deviceTokens,
  noticeReminders,
  notifications,
  subscriptions,
} from '../../db/schema/alerts'
import { blocks, comments, likes, posts, reports, uploads } from '../../db/schema/feed'
import {
  wishlistItems,
  wishlistNotes,
  wishlistReceipts,
  wishlists,
  wishlistTaps,
} from '../../db/schema/wishlist'

interface Options {
  /** Where the column names a row of another table: that row's key, and its member. */
  through?: [key: PgColumn, member: PgColumn]
  /** Columns that the export leaves out, such as secrets. */
  omit?: PgColumn[]
  /** What the export adds to make a row useful. */
  add?: Record<string, SQL>
}

/** The rows of the column's table in which it names the member. */
function rowsBy(column: PgColumn, { through, omit = [], add }: Options = {}) {
  const columns = Object.entries(getTableColumns(column.table))
  return {
    table: column.table,
    fields: { ...Object.fromEntries(columns.filter(([, each]) => !omit.includes(each))), ...add },
    of: (memberId: string) =>
      through
        ? sql`${column} in (select ${through[0]} from ${through[0].table} where ${eq(through[1], memberId)})`
        : eq(column, memberId),
  }
}

const photoUrl = sql`${sql.placeholder('publicUrl')}::text || '/media/' || case
  when withheld or (select hidden from posts where posts.id = uploads.post_id)
  then review_id else id end`

const newsInFull = sql`(
  select json_agg(json_build_object(
    'number', number, 'noticeNo', notice_no, 'wording', wording, 'sentAt', sent_at) order by number)
  from news where number = any(notifications.news))`

/**
 * Every table that refers to a member. An entry is a part of the export and a line of the privacy
 * page, whose words are `account.memberData.<kind>`. The table's foreign key sees to its deletion.
 */
export const memberData = {
  account: rowsBy(users.id),
  socialAccounts: rowsBy(socialLinks.userId, { omit: [socialLinks.refreshToken] }),
  sessions: rowsBy(sessions.userId, { omit: [sessions.token] }),
  devices: rowsBy(deviceTokens.sessionId, { through: [sessions.id, sessions.userId] }),
  wishlist: rowsBy(wishlistItems.userId),
  wishlistRevision: rowsBy(wishlists.userId),
  wishlistChanges: rowsBy(wishlistReceipts.userId),
  wishlistTaps: rowsBy(wishlistTaps.userId),
  notes: rowsBy(wishlistNotes.userId),
  subscriptions: rowsBy(subscriptions.userId),
  alertPrefs: rowsBy(alertPrefs.userId, { omit: [alertPrefs.unsubscribeToken] }),
  notifications: rowsBy(notifications.userId, { add: { news: newsInFull } }),
  noticeReminders: rowsBy(noticeReminders.userId),
  posts: rowsBy(posts.authorId),
  photos: rowsBy(uploads.ownerId, { omit: [uploads.reviewId], add: { url: photoUrl } }),
  comments: rowsBy(comments.authorId),
  likes: rowsBy(likes.userId),
  reports: rowsBy(reports.reporterId, { omit: [reports.original] }),
  blocks: rowsBy(blocks.userId),
}

export const memberDataKinds = Object.keys(memberData) as (keyof typeof memberData)[]
