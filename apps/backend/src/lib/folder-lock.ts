import { mkdir, open } from 'node:fs/promises'
import { join } from 'node:path'
// Pinned to 1.5.1, since loading 1.6.0 crashes Node 20.
import { tryLock } from 'fs-native-extensions'

/**
 * Claims the data folder, and returns how to release it. The operating system holds the lock, so it
 * ends with the process, however that dies. Servers on PostgreSQL share it.
 */
export async function lockFolder(folder: string, { shared }: { shared: boolean }) {
  await mkdir(folder, { recursive: true, mode: 0o700 })
  const file = await open(join(folder, 'lock'), 'a+')
  if (tryLock(file.fd, { shared })) return () => file.close()
  await file.close()
  throw new Error(`Another process is using the data folder ${folder}. Stop it, or set DATA_DIR.`)
}
