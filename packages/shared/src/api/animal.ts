import { z } from 'zod'
import { daySchema, instantSchema, keySchema } from './common'
import type { Endpoints } from './endpoint'
import { photoSetSchema } from './gallery'
import { shelterSchema } from './shelters'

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
export const colours = [
  'white',
  'cream',
  'ginger',
  'brown',
  'black',
  'grey',
  'tabby',
  'calico',
  'tortoiseshell',
  'spotted',
] as const
export const tags = [
  'gentle',
  'friendly',
  'playful',
  'shy',
  'mayBite',
  'needsCare',
  'collar',
  'microchip',
] as const

export type Kind = (typeof kinds)[number]
export type KindChoice = (typeof kindChoices)[number]
export type Colour = (typeof colours)[number]
export type Tag = (typeof tags)[number]
export type Status = (typeof statuses)[number]

const standingSchema = z.object({
  status: z.enum(statuses),
  otherOutcome: z.enum(otherOutcomes).nullable().describe('What `other` means, where known'),
})

export type Standing = z.infer<typeof standingSchema>

const noticeChangeSchema = z.object({ seenAt: instantSchema, from: daySchema, to: daySchema })

const adoptionStepsSchema = z.object({
  title: z.string(),
  text: z.string(),
  conditions: z.string(),
  from: daySchema.nullable(),
  to: daySchema.nullable(),
})

/** A field with a default is one that copies saved on devices may lack. */
export const animalSchema = z.object({
  noticeNo: z.string().describe('The key. It has a suffix where two animals share a number'),
  displayNoticeNo: z.string().describe('The number that the shelter knows'),
  kind: z.enum(kinds),
  breed: z.string(),
  breedEn: z.string().nullable(),
  breedKey: z.string().nullable().default(null).describe('Its value of the `breed` facet'),
  colour: z.string(),
  colourEn: z.string().nullable(),
  colours: z.array(z.enum(colours)).default([]),
  sex: z.enum(sexes),
  neutered: z.enum(neuterStates),
  ageText: z.string(),
  birthYear: z.int().nullable(),
  under60Days: z.boolean().describe('At intake'),
  ageMonths: z.int().nullable().default(null).describe('At intake, where the note gives it'),
  weightText: z.string(),
  weightKg: z.number().nullable().describe('The middle of `weightRange`, where there is one'),
  weightRange: z.object({ min: z.number(), max: z.number() }).nullable().default(null),
  foundDate: daySchema,
  foundPlace: z.string(),
  foundWithCount: z.int().default(0).describe('How many others came in together with it'),
  noticeStart: daySchema.nullable(),
  noticeEnd: daySchema.nullable(),
  noticeChanges: z
    .array(noticeChangeSchema)
    .default([])
    .describe("Each move of the notice's end, oldest first"),
  ...standingSchema.shape,
  statusChanges: z.array(standingSchema.extend({ seenAt: instantSchema })).describe('Oldest first'),
  specialMarks: z.string(),
  tags: z.array(z.enum(tags)).default([]).describe("Read from the shelter's notes"),
  vaccinations: z.array(z.string()),
  healthChecks: z.array(z.string()).describe('Tests done, not diseases found'),
  temperament: z.string(),
  healthNotes: z.string(),
  adoptionSteps: adoptionStepsSchema
    .nullable()
    .default(null)
    .describe("The shelter's own, with the first and last day on which they hold"),
  ...photoSetSchema.shape,
  shelterId: z.string(),
  shelter: shelterSchema,
  regionCode: z.string().nullable(),
  sharePath: z.string().default('').describe("The short link to it, after the server's address"),
  firstSeenAt: instantSchema.nullable().default(null).describe('Null if 0.1.0 stored it'),
  missingSince: instantSchema
    .nullable()
    .default(null)
    .describe('Since when the national list lacks it. It keeps its last status'),
  updatedAt: instantSchema,
  digest: z
    .string()
    .default('')
    .describe('Changes with any field, also one that `updatedAt` misses'),
})

export type Animal = z.infer<typeof animalSchema>

export const syncedAtSchema = instantSchema
  .nullable()
  .describe('The last good sync with the provider')

export const firstImportSchema = z
  .enum(['running', 'failed', 'done'])
  .describe('Until it is done, lists hold some of the animals or none')

export type FirstImport = z.infer<typeof firstImportSchema>

export const noticeNoParams = z.object({ noticeNo: keySchema })

export const animalApi = {
  getAnimal: {
    method: 'get',
    path: '/animals/:noticeNo',
    summary: 'One animal, however old its record',
    access: 'public',
    params: noticeNoParams,
    response: animalSchema.extend({ syncedAt: syncedAtSchema }),
  },
} satisfies Endpoints
