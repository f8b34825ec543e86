import { mkdir, readFile, rename, rm, rmdir, writeFile } from 'node:fs/promises'
import { basename, dirname, join } from 'node:path'
import type { Db } from '../../db/database'
import { uploads } from '../../db/schema/feed'
import { ignoreMissing } from '../../lib/causes'
import { syncFolder } from '../uploads/files'

// Files cannot commit with the rows. So a restore keeps the old uploads and the new side by side,
// and lists those that only one side has. Whichever rows then stand decide which of them stay.
const listOf = (dataDir: string) => join(dataDir, 'unsettled-uploads.json')
const draftBeside = (path: string) => join(dirname(path), '.restoring')

/** The file appears whole or not at all, and is on the disk when this resolves. */
export async function writeWhole(path: string, content: Buffer | string) {
  await mkdir(dirname(path), { recursive: true })
  await writeFile(draftBeside(path), content, { flush: true })
  await rename(draftBeside(path), path)
  await syncFolder(dirname(path))
}

export const listAsUnsettled = (dataDir: string, names: string[]) =>
  writeWhole(listOf(dataDir), JSON.stringify(names))

/** The last step of a restore. After a killed one, the next start or restore takes it. */
export async function settleUploads(db: Db, dataDir: string) {
  const list = await readFile(listOf(dataDir), 'utf8').catch(ignoreMissing)
  if (!list) return
  const ids = new Set((await db.select({ id: uploads.id }).from(uploads)).map(({ id }) => id))
  for (const name of JSON.parse(list) as string[]) {
    const path = join(dataDir, name)
    await rm(draftBeside(path), { force: true })
    if (ids.has(basename(dirname(path)))) continue
    await rm(path, { force: true })
    // This fails until the upload's last file has gone.
    await rmdir(dirname(path)).catch(() => {})
  }
  await rm(listOf(dataDir), { force: true })
}
