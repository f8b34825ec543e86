import { kinds, otherOutcomes, statuses } from '@adoption/shared'
import { date, pgTable, text } from 'drizzle-orm/pg-core'

export const animals = pgTable('animals', {
  noticeNo: text('notice_no').primaryKey(),
  kind: text('kind', { enum: kinds }).notNull(),
  breed: text('breed').notNull(),
  foundDate: date('found_date').notNull(),
  noticeStart: date('notice_start'),
  noticeEnd: date('notice_end'),
  status: text('status', { enum: statuses }).notNull(),
  otherOutcome: text('other_outcome', { enum: otherOutcomes }),
  regionCode: text('region_code'),
  /** The provider's addresses of the photos, in order. They never leave the server. */
  photoSources: text('photo_sources').array().notNull(),
})
