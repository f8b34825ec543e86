import { z } from 'zod'
import { countedFields } from '../filter/counts'
import { facetNames } from '../filter/facets'
import { animalFilterSchema, facetShape } from '../filter/schema'
import { readingSchema } from '../filter/search/reading'
import { animalSchema, noticeNoParams, syncedAtSchema } from './animal'
import { daySchema, instantSchema, pageOf, pageQuerySchema } from './common'
import type { Endpoints } from './endpoint'

const datedFilterSchema = animalFilterSchema.safeExtend({
  today: daySchema.optional().describe("The device's date; Korea's by default"),
})

const listQuerySchema = datedFilterSchema.safeExtend(pageQuerySchema.shape)

const animalPageSchema = pageOf(animalSchema).extend({
  total: z.int(),
  urgent: z
    .object({ endsSoon: z.int(), noticeEnded: z.int(), adoptable: z.int().default(0) })
    .describe('The totals of this filter at those stages'),
  reading: readingSchema.nullable().default(null).describe('How `q` was understood'),
  syncedAt: syncedAtSchema,
})

export type AnimalPage = z.infer<typeof animalPageSchema>

const namedValueSchema = z.object({ value: z.string(), name: z.string(), nameEn: z.string() })

export type NamedValue = z.infer<typeof namedValueSchema>

const valueCountSchema = namedValueSchema
  .partial({ name: true, nameEn: true })
  .extend({ count: z.int() })
  .describe('The total with this value alone in its facet. Breeds and shelters have names')

const facetCountsSchema = z.object({
  total: z.int(),
  facets: z.record(z.enum(countedFields), z.array(valueCountSchema)),
})

export type FacetCounts = z.infer<typeof facetCountsSchema>

const suggestionSchema = valueCountSchema.extend({
  facet: z.enum(facetNames),
  rest: z.string().describe('What is left of `q` once this value is chosen'),
})

export type Suggestion = z.infer<typeof suggestionSchema>

export const browseApi = {
  listAnimals: {
    method: 'get',
    path: '/animals',
    summary: 'A page of the animals taken in during the last 180 days',
    access: 'public',
    query: listQuerySchema,
    response: animalPageSchema,
  },
  listFacets: {
    method: 'get',
    path: '/facets',
    summary: "How many animals each choice would leave of a list's",
    access: 'public',
    query: listQuerySchema,
    response: facetCountsSchema,
  },
  nameFacetValues: {
    method: 'get',
    path: '/facets/names',
    summary: 'What breeds and shelters are called. Unknown values are left out',
    access: 'public',
    query: z.object({ breed: facetShape.breed, shelter: facetShape.shelter }),
    response: z.object({ breed: z.array(namedValueSchema), shelter: z.array(namedValueSchema) }),
  },
  listSuggestions: {
    method: 'get',
    path: '/suggestions',
    summary: 'The breeds, colours, tags, places and shelters that `q` may be heading for',
    access: 'public',
    query: datedFilterSchema,
    response: z.object({ items: z.array(suggestionSchema) }),
  },
  countAnimals: {
    method: 'get',
    path: '/counts',
    summary: 'How many animals a search has, how many are new, and how many it brings a week',
    access: 'public',
    query: datedFilterSchema.safeExtend({ since: instantSchema.optional() }),
    response: z.object({
      total: z.int(),
      newSince: z.int().describe('Those of the total first seen after `since`; 0 without it'),
      perWeek: z.number().describe('The average of the last four weeks, to one decimal'),
    }),
  },
  listRelated: {
    method: 'get',
    path: '/animals/:noticeNo/related',
    summary: 'The animals found with this one, and similar ones in care nearby',
    access: 'public',
    params: noticeNoParams,
    response: z.object({ foundWith: z.array(animalSchema), similar: z.array(animalSchema) }),
  },
} satisfies Endpoints
