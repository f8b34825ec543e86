import { z } from 'zod'
import { kindChoices } from '../api/animal'
import { daySchema, keySchema, textSchema } from '../api/common'
import { stages } from '../rules/notice'
import { facetNames, facets, type Facet, type FacetName, type FacetValue } from './facets'

export const MAX_SEARCH_LENGTH = 100
/** Enough for every district of the largest province. */
export const MAX_FACET_VALUES = 40
export const MAX_DISTANCE_KM = 1000

export const sorts = ['newest', 'endingSoon', 'nearest', 'longestWaiting', 'bestMatch'] as const
export type Sort = (typeof sorts)[number]

export const unknownValue = (value: unknown) =>
  `Unknown value ${String(JSON.stringify(value)).slice(0, 100)}`

const oneOf = <const Values extends readonly string[]>(values: Values) =>
  z.enum(values, { error: ({ input }) => `${unknownValue(input)}. Use ${values.join(', ')}` })

/** One value or several become a sorted list, so that the same choice is always written alike. */
const facetSchema = ({ values, description }: Facet) =>
  z
    .preprocess(
      given => [given].flat().filter(value => value !== ''),
      z
        .array(values ? oneOf(values) : keySchema)
        .max(MAX_FACET_VALUES, `Too many values: at most ${MAX_FACET_VALUES}`)
        .overwrite(chosen => [...new Set(chosen)].sort())
    )
    .default([])
    .describe(description)

export const facetShape = Object.fromEntries(
  facetNames.map((name): [FacetName, z.ZodType] => [name, facetSchema(facets[name])])
) as {
  [Name in FacetName]: z.ZodDefault<
    z.ZodType<FacetValue<Name>[], FacetValue<Name> | FacetValue<Name>[]>
  >
}

/** Add to it with `safeExtend`, which keeps its checks. */
export const animalFilterSchema = z
  .object({
    kind: oneOf(kindChoices).default('all'),
    ...facetShape,
    stage: oneOf(stages).default('inCare'),
    q: textSchema.max(MAX_SEARCH_LENGTH).optional(),
    near: keySchema.optional().describe("A region's code. Distances run from its centre"),
    withinKm: z.coerce.number<number>().positive().max(MAX_DISTANCE_KM).optional(),
    foundFrom: daySchema.optional().describe('The earliest day of intake'),
    sort: oneOf(sorts).default('newest'),
  })
  .refine(({ near, withinKm }) => near !== undefined || withinKm === undefined, {
    path: ['withinKm'],
    error: 'Needs `near`, the region to measure from',
  })
  .refine(({ near, sort }) => near !== undefined || sort !== 'nearest', {
    path: ['sort'],
    error: '`nearest` needs `near`, the region to measure from',
  })

export type AnimalFilter = z.infer<typeof animalFilterSchema>

/** Every field is named, so that spreading this over a filter clears it. */
export const NO_FILTER: AnimalFilter = {
  ...animalFilterSchema.parse({}),
  q: undefined,
  near: undefined,
  withinKm: undefined,
  foundFrom: undefined,
}
