import { z } from 'zod'

export const PAGE_SIZE = 20
export const MAX_PAGE_SIZE = 100

export const languages = ['en', 'ko'] as const
export type Language = (typeof languages)[number]

export const daySchema = z.iso.date()
export const instantSchema = z.iso.datetime()

/** Trimmed and composed, and free of what PostgreSQL cannot store: NUL and half a surrogate pair. */
export const textSchema = z
  .string()
  .trim()
  .normalize('NFC')
  .refine(text => !/[\0\p{Surrogate}]/u.test(text), 'Contains a character that is not text')

export const keySchema = textSchema.min(1).max(100)

export const pageQuerySchema = z.object({
  cursor: z.string().max(600).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
})

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
