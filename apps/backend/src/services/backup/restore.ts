import { createReadStream } from 'node:fs'
import { mkdir, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import type { Writable } from 'node:stream'
import { buffer } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'
import { createGunzip, gunzipSync } from 'node:zlib'
import type { Logger } from 'pino'
import { extract } from 'tar-stream'
import type { Config } from '../../lib/config'
import type { Db } from '../../db/database'
import { hasOtherServers, holdsData, loadTables } from '../../db/dump'
import { openDatabase } from '../../db/open'
import { lockFolder } from '../../lib/folder-lock'
import { BATCH_ENTRY, listUploads, MANIFEST, manifestSchema, UPLOAD_ENTRY } from './layout'

async function* entriesOf(file: string) {
  const archive = extract()
  const reading = pipeline(createReadStream(file), createGunzip(), archive as unknown as Writable)
  // A failure also ends the loop below, which then throws it.
  reading.catch(() => {})
  for await (const entry of archive) {
    yield { name: entry.header.name, content: await buffer(entry as AsyncIterable<Buffer>) }
  }
  await reading
}

/** Reads the whole file, so that a cut or damaged one is refused before anything changes. */
async function inspect(file: string) {
  try {
    const uploads = new Set<string>()
    let manifest
    for await (const { name, content } of entriesOf(file)) {
      if (name === MANIFEST) manifest = manifestSchema.parse(JSON.parse(content.toString()))
      else if (UPLOAD_ENTRY.test(name)) uploads.add(name)
      else if (!BATCH_ENTRY.test(name)) throw new Error(`it holds ${JSON.stringify(name)}`)
    }
    if (!manifest) throw new Error('it has no manifest')
    return { manifest, uploads }
  } catch (error) {
    throw new Error(`Could not read ${file} as a backup: ${(error as Error).message}`)
  }
}

/** Writes the uploads out on the way, so that they are in place when the rows are committed. */
async function* unpack(file: string, dataDir: string) {
  for await (const { name, content } of entriesOf(file)) {
    const table = BATCH_ENTRY.exec(name)?.[1]
    if (table) yield { table, json: gunzipSync(content).toString() }
    if (UPLOAD_ENTRY.test(name)) {
      await mkdir(dirname(join(dataDir, name)), { recursive: true })
      await writeFile(join(dataDir, name), content, { flush: true })
    }
  }
}

async function refuseIfInUse(db: Db, replace: boolean) {
  if (await hasOtherServers(db)) {
    throw new Error('A server is using this database. Stop every server, then restore.')
  }
  if (!replace && (await holdsData(db))) {
    throw new Error('This database already holds data. Add --replace to overwrite it.')
  }
}

export async function restoreBackup(
  file: string,
  config: Pick<Config, 'DATA_DIR' | 'DATABASE_URL'>,
  { replace = false, log }: { replace?: boolean; log: Logger }
) {
  const unlock = await lockFolder(config.DATA_DIR, { shared: false })
  try {
    const { manifest, uploads } = await inspect(file)
    if (manifest.sampleData)
      throw new Error(
        "This backup holds a demo's invented animals, which must not reach a real server."
      )
    const { db, close } = await openDatabase(config, log)
    await refuseIfInUse(db, replace)
      .then(() => loadTables(db, manifest, unpack(file, config.DATA_DIR)))
      .finally(close)
    for (const name of replace ? await listUploads(config.DATA_DIR) : []) {
      if (!uploads.has(name)) await rm(join(config.DATA_DIR, name))
    }
    return { createdAt: manifest.createdAt, uploads: uploads.size }
  } finally {
    await unlock()
  }
}
