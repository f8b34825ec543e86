import { createWriteStream, existsSync } from 'node:fs'
import { rename, rm, stat } from 'node:fs/promises'
import { dirname } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { api } from '@adoption/shared'
import { readConfigWithoutKey } from '../lib/config'
import { createLog } from '../lib/log'
import { describeFailure } from './failure'
import { streamAsOperator } from './operator-client'

export async function backUp(file: string) {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`)
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`)
  // A backup that fails halfway must not be left looking like a whole one.
  const draft = `${file}.partial`
  try {
    const archive = await streamAsOperator(api.getBackup, {})
    await pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true }))
    await rename(draft, file)
  } catch (error) {
    throw new Error(`Could not write ${file}. ${describeFailure(error)}`)
  } finally {
    await rm(draft, { force: true })
  }
  console.log(`Wrote ${file} (${((await stat(file)).size / 1e6).toFixed(1)} MB)`)
}

export async function restore(file: string, { replace }: { replace?: boolean }) {
  // On demand, since it brings in the database.
  const { restoreBackup } = await import('../services/backup/restore')
  const config = readConfigWithoutKey(process.env)
  const options = { replace, log: createLog('error') }
  const { createdAt, uploads } = await restoreBackup(file, config, options)
  console.log(
    `Restored the backup of ${createdAt}, with ${uploads} uploaded files, into ${config.DATA_DIR}`
  )
}
