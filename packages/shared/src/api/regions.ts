import { z } from 'zod'
import type { Endpoints } from './endpoint'

const pointSchema = z.object({ lat: z.number(), lng: z.number() })

export type Point = z.infer<typeof pointSchema>

const regionSchema = z.object({
  code: z.string(),
  name: z.string(),
  nameEn: z.string(),
  parentCode: z.string().nullable(),
  level: z.enum(['province', 'district']),
  centre: pointSchema.nullable().describe('From the boundaries of Statistics Korea (SGIS)'),
  neighbours: z.array(z.string()).describe("Today's regions across a border or a bridge"),
})

export type Region = z.infer<typeof regionSchema>

const regionListSchema = z.object({
  items: z.array(regionSchema).describe('The regions to offer'),
  nextCursor: z.null(),
  former: z
    .array(regionSchema.extend({ successors: z.array(z.string()) }))
    .describe('Merged or split regions. Their codes still work, and cover their successors'),
})

export type RegionList = z.infer<typeof regionListSchema>

export const regionApi = {
  listRegions: {
    method: 'get',
    path: '/regions',
    summary: 'Provinces and their districts',
    access: 'public',
    response: regionListSchema,
  },
} satisfies Endpoints
