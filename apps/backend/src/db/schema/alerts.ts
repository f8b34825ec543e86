import { devicePlatforms, kindChoices, notificationTypes } from '@adoption/shared'
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core'
import { instant, owner, sessions } from './account'

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    userId: owner(),
    regionCode: text('region_code').notNull(),
    kind: text('kind', { enum: kindChoices }).notNull(),
    active: boolean('active').notNull().default(true),
    createdAt: instant('created_at'),
  },
  table => [
    unique('subscriptions_once').on(table.userId, table.regionCode, table.kind),
    index('subscriptions_by_region').on(table.regionCode),
  ]
)

/** A member with no row has the defaults. */
export const alertPrefs = pgTable('alert_prefs', {
  userId: owner().primaryKey(),
  interestedAlerts: boolean('interested_alerts').notNull(),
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

/** One row: the round that new notifications join. Every earlier round is complete. */
export const openRound = pgTable('open_alert_round', {
  only: boolean('only_row').primaryKey().default(true),
  number: integer('number').notNull().default(1),
})

export const notifications = pgTable(
  'notifications',
  {
    /** No foreign key, whose checks were 40% of a fan-out. Writers and deleters lock the member. */
    userId: text('user_id').notNull(),
    id: uuid('id').notNull().defaultRandom(),
    round: integer('round').notNull(),
    type: text('type', { enum: notificationTypes }).notNull(),
    noticeNo: text('notice_no').notNull(),
    title: text('title').notNull(),
    body: text('body').notNull(),
    sentAt: instant('sent_at'),
    read: boolean('read').notNull().default(false),
  },
  // Each index slows a fan-out, and an inbox is small enough to sort when it is read.
  table => [primaryKey({ columns: [table.userId, table.round, table.id] })]
)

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
