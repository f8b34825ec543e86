import { z } from 'zod'
import type { Endpoints } from './endpoint'

const aboutSchema = z.object({
  sampleData: z.boolean().describe('True in the demo, whose animals are invented'),
  publicUrl: z.string().describe('The address that shared links start with'),
  mapTiles: z.object({ url: z.string(), attribution: z.string() }).nullable(),
})

export type About = z.infer<typeof aboutSchema>

const okSchema = z.object({ ok: z.literal(true) })

export const aboutApi = {
  getAbout: {
    method: 'get',
    path: '/about',
    summary: 'How this server is set up',
    access: 'public',
    response: aboutSchema,
  },
  checkAlive: {
    method: 'get',
    path: '/healthz',
    summary: 'Answers while the process runs',
    access: 'public',
    response: okSchema,
  },
  checkReady: {
    method: 'get',
    path: '/readyz',
    summary: 'Answers 503 while the database does not',
    access: 'public',
    response: okSchema,
  },
} satisfies Endpoints
