import { createHash, randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { cp, mkdtemp, readFile, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { openDatabase } from '../../db/open'
import { createLog } from '../../lib/log'
import { migrationsFolder } from '../../lib/paths'

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'adoption-'))
// A photo that was being resized may still be written after its server has closed.
export const removeFolder = folder => rm(folder, { recursive: true, force: true, maxRetries: 10 })

/** Creating an embedded database takes seconds, so tests copy one that is made once. */
async function embeddedTemplate() {
  const journal = await readFile(join(migrationsFolder, 'meta/_journal.json'))
  const template = join(
    tmpdir(),
    `adoption-empty-${createHash('sha1').update(journal).digest('hex')}`
  )
  if (!existsSync(join(template, 'PG_VERSION'))) {
    const draft = await temporaryFolder()
    await (await openDatabase({ DATA_DIR: draft }, createLog('error'))).close()
    // Another worker may have been quicker.
    await rename(join(draft, 'database'), template).catch(() => {})
    await removeFolder(draft)
  }
  return template
}

async function createPostgresDatabase(adminUrl) {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  async function run(statement) {
    const admin = new pg.Client(adminUrl)
    await admin.connect()
    await admin.query(statement).finally(() => admin.end())
  }
  await run(`create database ${name}`)
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href
  return { url, drop: () => run(`drop database ${name} with (force)`) }
}

/** A data folder and an empty database: in the PostgreSQL at that address, or else embedded. */
export async function createStorage(postgresUrl) {
  const folder = await temporaryFolder()
  const database = postgresUrl ? await createPostgresDatabase(postgresUrl) : undefined
  if (!database) await cp(await embeddedTemplate(), join(folder, 'database'), { recursive: true })
  return {
    settings: { DATA_DIR: folder, DATABASE_URL: database?.url },
    async remove() {
      await database?.drop()
      await removeFolder(folder)
    },
  }
}
