import { mkdir, open, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { dirname, join } from 'node:path'
import { ignoreMissing } from '../../lib/causes'

export async function syncFolder(folder: string) {
  // Windows cannot sync a folder.
  if (process.platform === 'win32') return
  const handle = await open(folder)
  await handle.sync().finally(() => handle.close())
}

/** Each upload is a folder, `media/<first two digits>/<id>`, with a file for each width. */
export function createUploadFiles(dataDir: string) {
  const root = join(dataDir, 'media')
  const folderOf = (id: string) => join(root, id.slice(0, 2), id)
  const draftOf = (id: string) => `${folderOf(id)}.draft`
  const nameOf = (width: number) => `${width}.webp`

  return {
    /** Undefined when it is gone, as it may be a moment after its row was read. */
    read: (id: string, width: number) =>
      readFile(join(folderOf(id), nameOf(width))).catch(ignoreMissing),

    /** The folder appears whole or not at all, and is on the disk when this resolves. */
    async write(id: string, widths: Map<number, Buffer>) {
      const draft = draftOf(id)
      await mkdir(draft, { recursive: true })
      for (const [width, bytes] of widths) {
        await writeFile(join(draft, nameOf(width)), bytes, { flush: true })
      }
      await syncFolder(draft)
      await rename(draft, folderOf(id))
      await Promise.all([dirname(draft), root, dataDir].map(syncFolder))
    },

    async remove(id: string) {
      for (const folder of [draftOf(id), folderOf(id)]) {
        await rm(folder, { recursive: true, force: true })
      }
    },
  }
}
