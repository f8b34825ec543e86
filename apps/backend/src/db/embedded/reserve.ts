import { rm, stat, statfs, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import { ignoreMissing } from '../../lib/causes'

/** A segment of the write-ahead log, and half as much again. */
const RESERVE_BYTES = 24 * 2 ** 20

export const isShortOfRoom = (folder: string) =>
  statfs(folder).then(
    ({ bavail, bsize }) => bavail * bsize < RESERVE_BYTES,
    () => false
  )

/**
 * PostgreSQL can neither start nor make a checkpoint on a full disk, and could then not even be
 * backed up. So a file holds some room, which is lent to such work and then taken back.
 */
export async function withReserve<T>(folder: string, work: () => Promise<T>) {
  const file = join(folder, 'reserve')
  if (await isShortOfRoom(folder)) await rm(file, { force: true })
  try {
    return await work()
  } finally {
    const held = await stat(file).catch(ignoreMissing)
    // As much of it as fits.
    if (held?.size !== RESERVE_BYTES) {
      await writeFile(file, Buffer.alloc(RESERVE_BYTES), { mode: 0o600 }).catch(() => {})
    }
  }
}
