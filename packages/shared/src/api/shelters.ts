import { z } from 'zod'
import { keySchema } from './common'
import type { Endpoints } from './endpoint'

const hoursSchema = z.object({ opens: z.string(), closes: z.string() }).describe('`HH:mm`')

export const closedDays = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun', 'holidays'] as const

export const shelterSchema = z.object({
  id: z.string().describe('Its register number with one district. A shelter may have many'),
  placeId: z.string().default('').describe('The same for all of its register numbers'),
  name: z.string(),
  address: z.string(),
  phone: z.string().nullable().describe('Null unless it can be dialled'),
  lat: z.number().nullable().describe('Null when missing or implausible for the address'),
  lng: z.number().nullable(),
  regionCode: z.string().nullable(),
  weekdayHours: hoursSchema.nullable(),
  weekendHours: hoursSchema.nullable(),
  weekdayAdoptionHours: hoursSchema.nullable().default(null),
  weekendAdoptionHours: hoursSchema.nullable().default(null),
  closedOn: z.array(z.enum(closedDays)),
})

export type Shelter = z.infer<typeof shelterSchema>

export const shelterApi = {
  getShelter: {
    method: 'get',
    path: '/shelters/:id',
    summary: 'One shelter, by a register number or its `placeId`',
    access: 'public',
    params: z.object({ id: keySchema }),
    response: shelterSchema,
  },
} satisfies Endpoints
