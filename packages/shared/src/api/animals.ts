import { z } from 'zod'
import { daySchema, instantSchema, keySchema, pageOf, pageQuerySchema, textSchema } from './common'
import type { Endpoints } from './endpoint'
import { photoSetSchema } from './photos'
import { shelterSchema } from './shelters'

export const MAX_SEARCH_LENGTH = 100

export const kinds = ['dog', 'cat', 'other'] as const
export const kindChoices = ['all', ...kinds] as const
export const sexes = ['M', 'F', 'U'] as const
export const neuterStates = ['Y', 'N', 'U'] as const
export const statuses = [
  'protecting',
  'adopted',
  'returned',
  'euthanised',
  'deceased',
  'other',
] as const
export const otherOutcomes = ['transferred', 'released'] as const
export const sorts = ['newest', 'endingSoon'] as const
export const stages = ['inCare', 'onNotice', 'endsSoon', 'noticeEnded', 'closed', 'any'] as const
export const ageGroups = ['young', 'adult', 'senior'] as const
export const sizes = ['small', 'medium', 'large'] as const

export type Kind = (typeof kinds)[number]
export type KindChoice = (typeof kindChoices)[number]
export type Status = (typeof statuses)[number]

const standingSchema = z.object({
  status: z.enum(statuses),
  otherOutcome: z.enum(otherOutcomes).nullable().describe('What `other` means, where known'),
})

export type Standing = z.infer<typeof standingSchema>

export const animalSchema = z.object({
  noticeNo: z.string().describe('The key. It has a suffix where two animals share a number'),
  displayNoticeNo: z.string().describe('The number that the shelter knows'),
  kind: z.enum(kinds),
  breed: z.string(),
  breedEn: z.string().nullable(),
  colour: z.string(),
  colourEn: z.string().nullable(),
  sex: z.enum(sexes),
  neutered: z.enum(neuterStates),
  ageText: z.string(),
  birthYear: z.int().nullable(),
  under60Days: z.boolean().describe('At intake'),
  weightText: z.string(),
  weightKg: z.number().nullable(),
  foundDate: daySchema,
  foundPlace: z.string(),
  noticeStart: daySchema.nullable(),
  noticeEnd: daySchema.nullable(),
  ...standingSchema.shape,
  statusChanges: z.array(standingSchema.extend({ seenAt: instantSchema })).describe('Oldest first'),
  specialMarks: z.string(),
  vaccinations: z.array(z.string()),
  healthChecks: z.array(z.string()).describe('Tests done, not diseases found'),
  temperament: z.string(),
  healthNotes: z.string(),
  ...photoSetSchema.shape,
  shelterId: z.string(),
  shelter: shelterSchema,
  regionCode: z.string().nullable(),
  updatedAt: instantSchema,
})

export type Animal = z.infer<typeof animalSchema>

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

const syncedAtSchema = instantSchema.nullable().describe('The last good sync with the provider')

const animalPageSchema = pageOf(animalSchema).extend({
  total: z.int(),
  urgent: z
    .object({ endsSoon: z.int(), noticeEnded: z.int() })
    .describe('The totals of this filter at those two stages'),
  syncedAt: syncedAtSchema,
})

export type AnimalPage = z.infer<typeof animalPageSchema>

export const noticeNoParams = z.object({ noticeNo: keySchema })

export const animalApi = {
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
  getAnimal: {
    method: 'get',
    path: '/animals/:noticeNo',
    summary: 'One animal, however old its record',
    access: 'public',
    params: noticeNoParams,
    response: animalSchema.extend({ syncedAt: syncedAtSchema }),
  },
} satisfies Endpoints
