import { z } from 'zod'

const values = z.array(z.string()).optional()

const rangeSchema = z
  .object({ min: z.number(), max: z.number().optional() })
  .describe('Both ends are included')
const ranges = z.array(rangeSchema).optional()

const termSchema = z
  .object({
    kind: values,
    sex: values,
    neutered: values,
    age: values,
    size: values,
    breed: values,
    colour: values,
    tag: values,
    region: values,
    grams: ranges,
    months: ranges,
    birthYear: ranges,
    text: values.describe("Regular expressions over the record's text, less its spaces"),
  })
  .describe('Holds if any one of its values does')

export const readingSchema = z.object({
  terms: z.array(termSchema).describe('All must hold'),
  without: termSchema.describe('None of these values may hold'),
  corrections: z.array(z.object({ typed: z.string(), meant: z.string() })),
})

export type Range = z.infer<typeof rangeSchema>
export type Term = z.infer<typeof termSchema>
export type Reading = z.infer<typeof readingSchema>
