import { sql } from 'drizzle-orm'
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core'
import { owner, users } from './account'
import { animals } from './animals'

// Milliseconds, as in a cursor.
const instant = (name: string) => timestamp(name, { withTimezone: true, precision: 3 })

/** Whatever changes a post's likes, comments or reports first locks its row. */
export const posts = pgTable(
  'posts',
  {
    id: uuid('id').primaryKey(),
    authorId: owner('author_id'),
    text: text('text').notNull(),
    linkedNoticeNo: text('linked_notice_no').references(() => animals.noticeNo),
    likeCount: integer('like_count').notNull().default(0),
    commentCount: integer('comment_count').notNull().default(0),
    hidden: boolean('hidden').notNull().default(false),
    createdAt: instant('created_at').notNull(),
    editedAt: instant('edited_at'),
  },
  table => [
    index('posts_by_time').on(table.createdAt, table.id),
    index('posts_by_author').on(table.authorId, table.createdAt, table.id),
    index('posts_hidden')
      .on(table.id)
      .where(sql`${table.hidden}`),
    check('posts_counts', sql`${table.likeCount} >= 0 and ${table.commentCount} >= 0`),
  ]
)

const post = () =>
  uuid('post_id')
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' })

/** A row is made before its files and deleted after them, so a crash leaves no unknown file. */
export const uploads = pgTable(
  'uploads',
  {
    id: uuid('id').primaryKey(),
    /** Its address while its post is hidden, which only the author and the operator are given. */
    reviewId: uuid('review_id').notNull().unique().defaultRandom(),
    /** Null once it is discarded, until its files are gone. */
    ownerId: text('owner_id').references(() => users.id, { onDelete: 'set null' }),
    postId: uuid('post_id').references(() => posts.id, { onDelete: 'set null' }),
    position: integer('position').notNull().default(0),
    /** Edited out of its post, and kept at its review address for an open report. */
    withheld: boolean('withheld').notNull().default(false),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    preview: text('preview').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [index('uploads_by_post').on(table.postId), index('uploads_by_owner').on(table.ownerId)]
)

export const likes = pgTable('likes', { postId: post(), userId: owner() }, table => [
  primaryKey({ columns: [table.postId, table.userId] }),
  index('likes_by_user').on(table.userId),
])

export const comments = pgTable(
  'comments',
  {
    id: uuid('id').primaryKey(),
    postId: post(),
    authorId: owner('author_id'),
    text: text('text').notNull(),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    index('comments_by_post').on(table.postId, table.createdAt, table.id),
    index('comments_by_author').on(table.authorId),
  ]
)

export const reports = pgTable(
  'reports',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    postId: post(),
    /** Null for a report of the post itself. */
    commentId: uuid('comment_id').references(() => comments.id, { onDelete: 'cascade' }),
    reporterId: owner('reporter_id'),
    reason: text('reason').notNull(),
    /** Whether it counts towards hiding the post. */
    counts: boolean('counts').notNull().default(true),
    /** The post as it was reported, from its first edit since until the review. */
    original: jsonb('original').$type<{ text: string; photoIds: string[] }>(),
    /** Kept after a review, so that the same members cannot hide the same post again. */
    dismissed: boolean('dismissed').notNull().default(false),
    createdAt: instant('created_at').notNull(),
  },
  table => [
    index('reports_by_post').on(table.postId),
    index('reports_by_comment').on(table.commentId),
    index('reports_by_reporter').on(table.reporterId),
  ]
)

export const blocks = pgTable(
  'blocks',
  { userId: owner(), blockedId: owner('blocked_id'), createdAt: instant('created_at').notNull() },
  table => [
    primaryKey({ columns: [table.userId, table.blockedId] }),
    index('blocks_by_blocked').on(table.blockedId),
  ]
)
