import { readdir, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import pLimit from 'p-limit'
import { ignoreMissing } from '../../lib/causes'

/** So that the photos being served do not queue behind thousands of these. */
const STATS_AT_ONCE = 16

/** Removes the expired files, and then the least recently used until the rest fit. */
export async function trimFolder(folder: string, bytes: number, isExpired: (at: Date) => boolean) {
  const names = (await readdir(folder).catch(ignoreMissing)) ?? []
  const found = await pLimit(STATS_AT_ONCE).map(names, async name => {
    // Another server may have just removed it.
    const stats = await stat(join(folder, name)).catch(ignoreMissing)
    return stats ? [{ name, size: stats.size, usedAt: stats.atimeMs, fetchedAt: stats.mtime }] : []
  })
  let total = 0
  for (const { name, size, fetchedAt } of found.flat().sort((a, b) => b.usedAt - a.usedAt)) {
    if (isExpired(fetchedAt) || (total += size) > bytes) {
      await rm(join(folder, name), { force: true })
    }
  }
}
