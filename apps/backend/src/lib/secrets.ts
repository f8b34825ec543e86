import { randomBytes, randomUUID } from 'node:crypto'
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { dirname, join } from 'node:path'
import type { Config } from './config'
import { codeOf } from './causes'

type Name = 'OPERATOR_TOKEN'

export const secretFile = (dataDir: string, name: Name) => join(dataDir, name.toLowerCase())

/** Linked into place whole, so that two servers starting at once end up with the same one. */
function create(file: string) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 })
  const draft = `${file}.${randomUUID()}`
  writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true })
  try {
    linkSync(draft, file)
  } catch (error) {
    if (codeOf(error) !== 'EEXIST') throw error
  } finally {
    rmSync(draft)
  }
}

/** The setting's value, or else a random one that is kept in the data folder. */
export function secretOf(config: Pick<Config, 'DATA_DIR' | Name>, name: Name) {
  const given = config[name]
  if (given) return given
  const file = secretFile(config.DATA_DIR, name)
  if (!existsSync(file)) create(file)
  return readFileSync(file, 'utf8').trim()
}
