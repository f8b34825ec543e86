import { execFileSync, spawnSync } from 'node:child_process'
import { mkdtempSync, rmdirSync } from 'node:fs'
import { appendFile, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

/** A real disk of this size, in memory. Undefined for a user who may not mount one. */
export function mountSmallDisk(megabytes: number) {
  const folder = mkdtempSync(join(tmpdir(), 'adoption-disk-'))
  const mount = spawnSync('mount', ['-t', 'tmpfs', '-o', `size=${megabytes}m`, 'tmpfs', folder])
  if (mount.status !== 0) return void rmdirSync(folder)
  const filler = join(folder, 'filler')
  return {
    folder,
    fill: () => appendFile(filler, Buffer.alloc(megabytes * 2 ** 20)).catch(() => {}),
    free: () => rm(filler, { force: true }),
    unmount() {
      execFileSync('umount', ['--lazy', folder])
      rmdirSync(folder)
    },
  }
}

export function canMountDisks() {
  const disk = mountSmallDisk(1)
  disk?.unmount()
  return disk !== undefined
}
