import { readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { gunzipSync } from 'node:zlib'
import type { Logger } from 'pino'
import type { Db } from '../../db/database'
import { loadTables } from '../../db/dump/load'
import { holdsData } from '../../db/dump/own-objects'
import { openDatabase } from '../../db/open'
import { hasOtherServers } from '../../db/postgres/sessions'
import { ignoreMissing } from '../../lib/causes'
import type { Config } from '../../lib/config'
import { claimDataFolder } from '../../lib/data-folder'
import { BATCH_ENTRY, listUploads, UPLOAD_ENTRY } from './layout'
import { entriesOf, inspect } from './read'
import { listAsUnsettled, settleUploads, writeWhole } from './unsettled'

/** Writes the uploads out on the way, so that they are in place when the rows are committed. */
async function* unpack(file: string, dataDir: string) {
  for await (const { name, content } of entriesOf(file)) {
    const table = BATCH_ENTRY.exec(name)?.[1]
    if (table) yield { table, json: gunzipSync(content).toString() }
    if (!UPLOAD_ENTRY.test(name)) continue
    const present = await readFile(join(dataDir, name)).catch(ignoreMissing)
    if (!present?.equals(content)) await writeWhole(join(dataDir, name), content)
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

const without = (names: Set<string>, others: Set<string>) =>
  [...names].filter(name => !others.has(name))

export async function restoreBackup(
  file: string,
  config: Pick<Config, 'DATA_DIR' | 'DATABASE_URL'>,
  { replace = false, log }: { replace?: boolean; log: Logger }
) {
  const { DATA_DIR } = config
  const release = await claimDataFolder(DATA_DIR, { shared: false, log })
  let database
  try {
    const { manifest, uploads } = await inspect(file)
    if (manifest.sampleData)
      throw new Error(
        "This backup holds a demo's invented animals, which must not reach a real server."
      )
    database = await openDatabase(config, log)
    const { db } = database
    await refuseIfInUse(db, replace)
    await settleUploads(db, DATA_DIR)

    const present = new Set(await listUploads(DATA_DIR))
    const replaced = replace ? without(present, uploads) : []
    await listAsUnsettled(DATA_DIR, [...without(uploads, present), ...replaced])
    await loadTables(db, manifest, unpack(file, DATA_DIR)).finally(() =>
      settleUploads(db, DATA_DIR)
    )
    return { createdAt: manifest.createdAt, uploads: uploads.size }
  } finally {
    await database?.close()
    await release()
  }
}
