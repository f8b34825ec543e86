import { createWriteStream, existsSync } from 'node:fs'
import { rename, rm, stat } from 'node:fs/promises'
import { dirname } from 'node:path'
import { pipeline } from 'node:stream/promises'
import { api } from '@adoption/shared'
import { Command } from 'commander'
import { readConfigWithoutKey } from '../config'
import { rootCause } from '../causes'
import { createLog } from '../log'
import { streamAsOperator } from './operator-client'

async function backUp(file: string) {
  if (existsSync(file)) throw new Error(`${file} exists already. Choose another name.`)
  if (!existsSync(dirname(file))) throw new Error(`There is no folder ${dirname(file)}.`)
  // A backup that fails halfway must not be left looking like a whole one.
  const draft = `${file}.partial`
  try {
    const archive = await streamAsOperator(api.getBackup, {})
    await pipeline(archive, createWriteStream(draft, { mode: 0o600, flush: true }))
    await rename(draft, file)
  } finally {
    await rm(draft, { force: true })
  }
  console.log(`Wrote ${file} (${((await stat(file)).size / 1e6).toFixed(1)} MB)`)
}

async function restore(file: string, { replace }: { replace?: boolean }) {
  const { restoreBackup } = await import('../services/backup/restore')
  const config = readConfigWithoutKey(process.env)
  const options = { replace, log: createLog('error') }
  const { createdAt, uploads } = await restoreBackup(file, config, options).catch(error => {
    throw rootCause(error)
  })
  console.log(
    `Restored the backup of ${createdAt}, with ${uploads} uploaded files, into ${config.DATA_DIR}`
  )
}

export const backupCommand = () =>
  new Command('backup')
    .description("save the running server's database and uploads")
    .argument('<file>', 'a new file, such as adoption.tar.gz')
    .action(backUp)

export const restoreCommand = () =>
  new Command('restore')
    .description('load a backup into DATA_DIR and DATABASE_URL, with every server stopped')
    .argument('<file>', 'made by `adoption backup`, on either database')
    .option('--replace', 'overwrite the data that is there')
    .action(restore)
