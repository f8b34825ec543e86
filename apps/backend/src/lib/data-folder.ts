import { chmod, mkdir, open, readdir, stat } from 'node:fs/promises'
import { join } from 'node:path'
// Pinned to 1.5.1, since loading 1.6.0 crashes Node 20.
import { tryLock } from 'fs-native-extensions'
import type { Logger } from 'pino'

/** What release 0.1.0 may have left open. The folder may hold the operator's own files too. */
const OURS = /^(auth_secret|database|demo|lock|media|operator_token|photo-cache|stand-in\.jsonl)$/
const OPEN_TO_OTHERS = 0o077

/** A folder is closed last, so that a closed one need not be walked again. */
async function makePrivate(path: string, isFolder = true) {
  const entries = isFolder ? await readdir(path, { withFileTypes: true }) : []
  for (const entry of entries.filter(entry => !entry.isSymbolicLink())) {
    await makePrivate(join(path, entry.name), entry.isDirectory())
  }
  await chmod(path, isFolder ? 0o700 : 0o600)
}

async function tighten(folder: string) {
  // Windows has no such modes.
  if (process.platform === 'win32') return
  const names = await readdir(folder)
  const ours = names.filter(name => OURS.test(name)).map(name => join(folder, name))
  for (const path of ours) {
    const found = await stat(path)
    if (found.mode & OPEN_TO_OTHERS) await makePrivate(path, found.isDirectory())
  }
  if (ours.length === names.length) await chmod(folder, 0o700)
}

/**
 * Claims the data folder, and returns how to release it. The operating system holds the lock, so it
 * ends with the process, however that dies. Servers on PostgreSQL share it.
 */
export async function claimDataFolder(
  folder: string,
  { shared, log }: { shared: boolean; log: Logger }
) {
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const file = await open(join(folder, 'lock'), 'a+')
  if (!tryLock(file.fd, { shared })) {
    await file.close()
    throw new Error(`Another process is using the data folder ${folder}. Stop it, or set DATA_DIR.`)
  }
  await tighten(folder).catch(err => log.warn({ err }, 'Could not close the data folder to others'))
  return () => file.close()
}
