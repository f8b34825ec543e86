import { readdir } from 'node:fs/promises'
import { join, relative, sep } from 'node:path'
import { z } from 'zod'
import { ignoreMissing } from '../../lib/causes'

// A backup is a gzipped tar of the manifest, then batches of rows, then the uploads.
export const MANIFEST = 'manifest.json'
export const BATCH_ENTRY = /^tables\/(\w+)\/\d+\.json\.gz$/
export const UPLOAD_ENTRY = /^media(\/[\w-][\w.-]*)+$/

export const batchEntry = (table: string, index: number) => `tables/${table}/${index}.json.gz`

export const manifestSchema = z.object({
  createdAt: z.iso.datetime(),
  sampleData: z.boolean().optional(),
  schemaVersion: z.int(),
  sequences: z.record(z.string(), z.string()),
})

export type Manifest = z.infer<typeof manifestSchema>

/** The uploads' paths from the data folder, which are also their names in a backup. */
export async function listUploads(dataDir: string) {
  const options = { recursive: true, withFileTypes: true } as const
  const entries = (await readdir(join(dataDir, 'media'), options).catch(ignoreMissing)) ?? []
  return entries
    .filter(entry => entry.isFile())
    .map(({ parentPath, name }) => relative(dataDir, join(parentPath, name)).replaceAll(sep, '/'))
    .filter(path => UPLOAD_ENTRY.test(path) && !path.includes('.draft/'))
}
