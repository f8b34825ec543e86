import { z } from 'zod'
import { instantSchema } from './common'
import type { Endpoints } from './endpoint'

const syncCountsSchema = z.object({
  read: z.int().describe('Records that the provider gave'),
  added: z.int(),
  updated: z.int(),
  statusChanged: z.int().describe('Those of the updated whose status changed'),
  malformed: z.int().describe('Records that were left out'),
  calls: z.int().describe('Calls to the provider, retries included'),
})

export type SyncCounts = z.infer<typeof syncCountsSchema>

const syncRunSchema = syncCountsSchema.extend({
  scope: z.enum(['recent', 'full']),
  finishedAt: instantSchema,
  warnings: z.array(z.string()).describe('What went wrong without stopping the sync'),
})

export type SyncRun = z.infer<typeof syncRunSchema>

const syncStatusSchema = z.object({
  lastGood: syncRunSchema.nullable(),
  failure: z
    .object({ at: instantSchema, cause: z.string() })
    .nullable()
    .describe('Null unless the latest sync failed'),
  progress: syncCountsSchema.nullable().describe('Of the sync that this server is running'),
  callsToday: z.int().describe("Calls to the provider on Korea's date, by all servers"),
})

export type SyncStatus = z.infer<typeof syncStatusSchema>

export const operatorApi = {
  getStatus: {
    method: 'get',
    path: '/operator/status',
    summary: 'How the sync with the provider is going',
    access: 'operator',
    response: syncStatusSchema,
  },
  runSync: {
    method: 'post',
    path: '/operator/sync',
    summary: 'Run a full sync, and answer when it is done',
    access: 'operator',
    response: syncRunSchema,
  },
  getBackup: {
    method: 'get',
    path: '/operator/backup',
    summary: 'The database and the uploads, as an archive for `adoption restore`',
    access: 'operator',
    produces: 'application/gzip',
  },
} satisfies Endpoints
