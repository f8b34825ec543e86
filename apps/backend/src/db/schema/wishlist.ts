import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'
import { owner } from './account'
import { animals } from './animals'

/** One row for each member. Every write locks it, which puts a member's writes in one order. */
export const wishlists = pgTable('wishlists', {
  userId: owner().primaryKey(),
  revision: integer('revision').notNull().default(0),
})

export const wishlistItems = pgTable(
  'wishlist_items',
  {
    userId: owner(),
    noticeNo: text('notice_no')
      .notNull()
      .references(() => animals.noticeNo),
    addedAt: timestamp('added_at', { withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.noticeNo] }),
    index('wishlist_items_by_animal').on(table.noticeNo),
  ]
)

/** The latest change that each device sent for an animal, by which late and repeated ones are known. */
export const wishlistReceipts = pgTable(
  'wishlist_receipts',
  {
    userId: owner(),
    noticeNo: text('notice_no').notNull(),
    device: text('device').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    refused: boolean('refused').notNull(),
    receivedAt: timestamp('received_at', { withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.noticeNo, table.device] })]
)
