import { z } from 'zod'
import { firstImportSchema, syncedAtSchema } from './animal'
import type { Endpoints } from './endpoint'

const freshnessSchema = z.object({
  edition: z.string().describe('Changes whenever any animal does'),
  syncedAt: syncedAtSchema,
  firstImport: firstImportSchema.default('done'),
})

export type Freshness = z.infer<typeof freshnessSchema>

export const freshnessApi = {
  getFreshness: {
    method: 'get',
    path: '/freshness',
    summary: 'Whether the animals that you hold may have changed',
    access: 'public',
    response: freshnessSchema,
  },
} satisfies Endpoints
