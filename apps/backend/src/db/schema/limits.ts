import { bigint, integer, pgTable, text } from 'drizzle-orm/pg-core'

/** rate-limiter-flexible's counters. It relies on these names and on their order. */
export const allowances = pgTable('allowances', {
  key: text('key').primaryKey(),
  points: integer('points').notNull().default(0),
  expire: bigint('expire', { mode: 'number' }),
})
