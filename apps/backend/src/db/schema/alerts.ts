import {
  alertReasons,
  devicePlatforms,
  type AnimalFilter,
  type Language,
  type Notification,
} from '@adoption/shared'
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  serial,
  text,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant, owner, sessions } from './account'

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: owner(),
    /** What it lacks has its default. */
    filter: jsonb('filter').$type<Partial<AnimalFilter>>().notNull(),
    active: boolean('active').notNull().default(true),
    createdAt: instant('created_at'),
  },
  table => [index('subscriptions_by_user').on(table.userId)]
)

/** A member with no row has the defaults. */
export const alertPrefs = pgTable('alert_prefs', {
  userId: owner().primaryKey(),
  interestedAlerts: boolean('interested_alerts').notNull().default(true),
  /** The last round that needs no mail. Null while the member wants none at all. */
  mailedThrough: integer('mailed_through'),
  /** Turns mail off, and can do nothing else. */
  unsubscribeToken: uuid('unsubscribe_token').notNull().unique().defaultRandom(),
})

/** A session is one signed-in device, so it holds one token and takes it along when it ends. */
export const deviceTokens = pgTable('device_tokens', {
  token: text('token').primaryKey(),
  sessionId: text('session_id')
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  platform: text('platform', { enum: devicePlatforms }).notNull(),
  updatedAt: instant('updated_at'),
})

/** What a sync has stored and members have yet to be told. It commits with the change itself. */
export const pendingNews = pgTable(
  'pending_news',
  {
    noticeNo: text('notice_no').notNull(),
    change: text('change', { enum: ['added', 'noticeChanged', 'statusChanged'] }).notNull(),
  },
  table => [primaryKey({ columns: [table.noticeNo, table.change] })]
)

export type Wording = Record<Language, Pick<Notification, 'title' | 'body'>>

/** One thing that happened to one animal, stored once however many members are told. */
export const news = pgTable('news', {
  number: serial('number').primaryKey(),
  id: uuid('id').notNull().unique(),
  reason: text('reason', { enum: alertReasons }).notNull(),
  noticeNo: text('notice_no').notNull(),
  wording: jsonb('wording').$type<Wording>().notNull(),
  sentAt: instant('sent_at'),
})

/** All that one sync had for one member, as numbers of news: a row for each push or mail. */
export const notifications = pgTable(
  'notifications',
  {
    userId: owner(),
    /** The number of the last news of that sync. */
    round: integer('round').notNull(),
    news: integer('news').array().notNull(),
    unread: integer('unread').array().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.round] }),
    index('notifications_by_round').on(table.round, table.userId),
  ]
)

/** A round that the dispatcher has yet to take in full, and the last member whose push it took. */
export const unpushedRounds = pgTable('unpushed_rounds', {
  round: integer('round').primaryKey(),
  pushedThrough: text('pushed_through').notNull().default(''),
})

/** Who has been told that a notice is ending. The inbox cannot say, since it is trimmed. */
export const noticeReminders = pgTable(
  'notice_reminders',
  {
    userId: owner(),
    noticeNo: text('notice_no').notNull(),
    sentAt: instant('sent_at'),
  },
  table => [primaryKey({ columns: [table.userId, table.noticeNo] })]
)
