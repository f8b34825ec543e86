import type { Shelter } from '@adoption/shared'
import { boolean, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core'

export const regions = pgTable('regions', {
  code: text('code').primaryKey(),
  name: text('name').notNull(),
  parentCode: text('parent_code'),
  /** False once the provider stops listing it. It stays, since people have saved its code. */
  current: boolean('current').notNull(),
})

export type RegionRow = typeof regions.$inferSelect

type AdoptionHours = Pick<Shelter, 'weekdayAdoptionHours' | 'weekendAdoptionHours'>

/** One that 0.1.0 stored has no adoption hours until the next full sync. */
export type Listing = Omit<Shelter, 'id' | 'placeId' | 'regionCode' | keyof AdoptionHours> &
  Partial<AdoptionHours>

/** The provider's shelter list. Many shelters are missing from it, and known only from animals. */
export const shelters = pgTable('shelters', {
  id: text('id').primaryKey(),
  listing: jsonb('listing').$type<Listing>().notNull(),
  updatedAt: timestamp('updated_at', { withTimezone: true }).notNull(),
})

export type ShelterRow = typeof shelters.$inferSelect
