import { noteSteps } from '@adoption/shared'
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'
import { owner } from './account'
import { animals } from './animals'

const animal = () =>
  text('notice_no')
    .notNull()
    .references(() => animals.noticeNo)

/** One row for each member. Every write locks it, which puts a member's writes in one order. */
export const wishlists = pgTable('wishlists', {
  userId: owner().primaryKey(),
  revision: integer('revision').notNull().default(0),
  notesRevision: integer('notes_revision').notNull().default(0),
})

export const wishlistItems = pgTable(
  'wishlist_items',
  {
    userId: owner(),
    noticeNo: animal(),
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

/** The latest tap on each heart. It never expires, since a device may be away for any time. */
export const wishlistTaps = pgTable(
  'wishlist_taps',
  {
    userId: owner(),
    noticeNo: animal(),
    device: text('device'),
    tappedAt: timestamp('tapped_at', { withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.noticeNo] })]
)

/** An emptied note keeps its row, without `addedAt`, so that a late edit cannot bring it back. */
export const wishlistNotes = pgTable(
  'wishlist_notes',
  {
    userId: owner(),
    noticeNo: animal(),
    texts: text('texts').array().notNull(),
    step: text('step', { enum: noteSteps }).notNull(),
    steppedAt: timestamp('stepped_at', { withTimezone: true }),
    steppedOn: text('stepped_on'),
    addedAt: timestamp('added_at', { withTimezone: true }),
    /** The latest edit that each device sent. */
    receipts: jsonb('receipts').$type<{ device: string; sequence: number }[]>().notNull(),
  },
  table => [primaryKey({ columns: [table.userId, table.noticeNo] })]
)
