import { randomBytes } from 'node:crypto'
import { existsSync, readFileSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import type { Config } from './config'

/** The setting's value, or else a random one that is kept in the data folder. */
export function secretOf(config: Config, name: 'AUTH_SECRET' | 'OPERATOR_TOKEN') {
  const given = config[name]
  if (given) return given
  const file = join(config.DATA_DIR, name.toLowerCase())
  if (!existsSync(file)) writeFileSync(file, randomBytes(32).toString('base64url'), { mode: 0o600 })
  return readFileSync(file, 'utf8').trim()
}
