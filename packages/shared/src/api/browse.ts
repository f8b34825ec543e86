import { z } from 'zod'
import { animalSchema, kindChoices, neuterStates, sexes, syncedAtSchema } from './animal'
import { daySchema, keySchema, pageOf, pageQuerySchema, textSchema } from './common'
import type { Endpoints } from './endpoint'

export const MAX_SEARCH_LENGTH = 100

export const sorts = ['newest', 'endingSoon'] as const
export const stages = ['inCare', 'onNotice', 'endsSoon', 'noticeEnded', 'closed', 'any'] as const
export const ageGroups = ['young', 'adult', 'senior'] as const
export const sizes = ['small', 'medium', 'large'] as const

export const animalFilterSchema = z.object({
  region: keySchema.optional(),
  kind: z.enum(kindChoices).default('all'),
  sort: z.enum(sorts).default('newest'),
  stage: z.enum(stages).default('inCare'),
  q: textSchema.max(MAX_SEARCH_LENGTH).optional(),
  sex: z.enum(sexes).optional(),
  neutered: z.enum(neuterStates).optional(),
  age: z.enum(ageGroups).optional().describe('By birth year: up to 1, 2 to 7, 8 or more years'),
  size: z.enum(sizes).optional().describe('Under 10 kg, under 25 kg, 25 kg or more'),
})

export type AnimalFilter = z.infer<typeof animalFilterSchema>

const animalPageSchema = pageOf(animalSchema).extend({
  total: z.int(),
  urgent: z
    .object({ endsSoon: z.int(), noticeEnded: z.int() })
    .describe('The totals of this filter at those two stages'),
  syncedAt: syncedAtSchema,
})

export type AnimalPage = z.infer<typeof animalPageSchema>

export const browseApi = {
  listAnimals: {
    method: 'get',
    path: '/animals',
    summary: 'A page of the animals taken in during the last 180 days',
    access: 'public',
    query: z.object({
      ...animalFilterSchema.shape,
      ...pageQuerySchema.shape,
      today: daySchema.optional().describe("The device's date; Korea's by default"),
    }),
    response: animalPageSchema,
  },
} satisfies Endpoints
