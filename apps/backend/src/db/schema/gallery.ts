import type { PhotoInfo } from '@adoption/shared'
import { jsonb, pgTable, primaryKey, text, timestamp } from 'drizzle-orm/pg-core'
import { animals } from './animals'

/** What the last fetch of each photo found. */
export const photoChecks = pgTable(
  'photo_checks',
  {
    noticeNo: text('notice_no')
      .notNull()
      .references(() => animals.noticeNo, { onDelete: 'cascade' }),
    photoId: text('photo_id').notNull(),
    /** Null when the photo is dead. */
    info: jsonb('info').$type<PhotoInfo>(),
    checkedAt: timestamp('checked_at', { withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.noticeNo, table.photoId] })]
)
