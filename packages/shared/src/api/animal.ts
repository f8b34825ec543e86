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

export const syncedAtSchema = instantSchema
  .nullable()
  .describe('The last good sync with the provider')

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
