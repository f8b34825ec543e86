import { chmod, readdir } from 'node:fs/promises'
import { join } from 'node:path'

/** Leaves a folder with all in it, or a file, to its owner. The folder itself is closed last. */
export async function makePrivate(path: string, isFolder = true) {
  const entries = isFolder ? await readdir(path, { withFileTypes: true }) : []
  for (const entry of entries.filter(entry => !entry.isSymbolicLink())) {
    await makePrivate(join(path, entry.name), entry.isDirectory())
  }
  await chmod(path, isFolder ? 0o700 : 0o600)
}
