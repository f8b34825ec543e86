import { z } from 'zod'
import { countCharacters } from '../rules/text'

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

/** The longest emoji takes 15 code units. */
const UNITS_PER_CHARACTER = 16

export function textUpTo(characters: number) {
  const error = `Must be at most ${characters} characters`
  return (
    z
      .string()
      .max(characters * UNITS_PER_CHARACTER, { error, abort: true })
      // A run of empty lines would push everything else off the screen.
      .overwrite(text => text.replace(/\n\s*\n/g, '\n\n'))
      .pipe(textSchema.refine(text => countCharacters(text) <= characters, error))
  )
}

export const keySchema = textSchema.min(1).max(100)

export const pageQuerySchema = z.object({
  cursor: z.string().max(600).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(PAGE_SIZE),
})

export const pageOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().nullable() })
