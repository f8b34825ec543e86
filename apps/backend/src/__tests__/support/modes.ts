import { statSync } from 'node:fs'
import { readdir } from 'node:fs/promises'
import { join } from 'node:path'

/** The folder and all in it to which anyone but its owner has some right. */
export async function openToOthers(folder) {
  const names = ['.', ...(await readdir(folder, { recursive: true }))]
  return names.filter(name => statSync(join(folder, name), { throwIfNoEntry: false })?.mode & 0o077)
}
