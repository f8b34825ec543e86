import type { SyncRun, SyncStatus } from '@adoption/shared'
import { boolean, date, integer, jsonb, pgTable, timestamp } from 'drizzle-orm/pg-core'

/** One row, shared by every server. */
export const syncState = pgTable('sync_state', {
  id: boolean('id').primaryKey().default(true),
  /** Grows with each transaction that writes animals. */
  revision: integer('revision').notNull().default(0),
  /** Grows with each change to the regions or the shelter list. */
  directoryRevision: integer('directory_revision').notNull().default(0),
  lastGood: jsonb('last_good').$type<SyncRun>(),
  failure: jsonb('failure').$type<SyncStatus['failure']>(),
  /** Null until a first import is complete. */
  lastFullDay: date('last_full_day'),
  /** When many stored animals first went missing at once, since the last good full sync. */
  lossSeenAt: timestamp('loss_seen_at', { withTimezone: true }),
  callsDay: date('calls_day'),
  calls: integer('calls').notNull().default(0),
})
