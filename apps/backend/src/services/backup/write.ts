import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { Readable, type Writable } from 'node:stream'
import { pipeline } from 'node:stream/promises'
import { promisify } from 'node:util'
import { createGzip, gzip } from 'node:zlib'
import { pack } from 'tar-stream'
import type { Context } from '../context'
import { dumpTables } from '../../db/dump/read'
import { ignoreMissing } from '../../lib/causes'
import { batchEntry, listUploads, MANIFEST, type Manifest } from './layout'

const compress = promisify(gzip)

export async function writeBackup({ database, config, now, demo }: Context, destination: Writable) {
  // Held in memory, compressed, so that a slow download does not keep the database busy.
  const batches = new Map<string, Buffer>()
  const info = await dumpTables(database, async ({ table, json }) => {
    if (destination.destroyed) throw new Error('The backup was abandoned')
    batches.set(batchEntry(table, batches.size), await compress(json, { level: 3 }))
  })
  const manifest: Manifest = { createdAt: now().toISOString(), sampleData: Boolean(demo), ...info }

  const archive = pack()
  const add = (name: string, content: Buffer | string) =>
    new Promise<void>((resolve, reject) => {
      archive
        .entry({ name, mode: 0o600 }, content, error => (error ? reject(error) : resolve()))
        // Unheard, the error of an abandoned download would end the process.
        .on('error', reject)
    })

  async function fill() {
    await add(MANIFEST, JSON.stringify(manifest))
    for (const [name, content] of batches) await add(name, content)
    for (const name of await listUploads(config.DATA_DIR)) {
      const content = await readFile(join(config.DATA_DIR, name)).catch(ignoreMissing)
      if (content) await add(name, content)
    }
    archive.finalize()
  }

  fill().catch((error: Error) => archive.destroy(error))
  // The entries are compressed already. The outer gzip is there for its checksum.
  await pipeline(Readable.from(archive), createGzip({ level: 0 }), destination)
}
