import { hash, randomUUID } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import { mkdtemp, rename, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import pg from 'pg'
import { openDatabase } from '../../db/open'
import { createLog } from '../../lib/log'
import { migrationsFolder } from '../../lib/paths'
import { copyEmbeddedDatabase } from './quick-start'

/** For a `*.embedded.*` file, which runs once: each database at hand, by its `postgresUrl`. */
export const engines = [
  ['the embedded database', null],
  ...(process.env.TEST_DATABASE_URL ? [['PostgreSQL', process.env.TEST_DATABASE_URL]] : []),
]

export const temporaryFolder = () => mkdtemp(join(tmpdir(), 'adoption-'))
// A photo that was being resized may still be written after its server has closed.
export const removeFolder = folder => rm(folder, { recursive: true, force: true, maxRetries: 10 })

/** Creating and migrating a database takes seconds, so tests copy one that is made once. */
const TEMPLATE = `adoption_empty_${hash('sha1', readFileSync(join(migrationsFolder, 'meta/_journal.json')))}`

const migrate = async settings => (await openDatabase(settings, createLog('error'))).close()

async function embeddedTemplate() {
  const template = join(tmpdir(), TEMPLATE)
  if (!existsSync(join(template, 'PG_VERSION'))) {
    const draft = await temporaryFolder()
    await migrate({ DATA_DIR: draft })
    // Another worker may have been quicker.
    await rename(join(draft, 'database'), template).catch(() => {})
    await removeFolder(draft)
  }
  return template
}

async function createPostgresDatabase(adminUrl, migrated) {
  const name = `test_${randomUUID().replaceAll('-', '')}`
  async function run(statement) {
    const admin = new pg.Client(adminUrl)
    await admin.connect()
    await admin.query(statement).finally(() => admin.end())
  }
  const url = Object.assign(new URL(adminUrl), { pathname: name }).href
  const create = template => run(`create database ${name} template ${template}`)
  await create(migrated ? TEMPLATE : 'template1').catch(async () => {
    await create('template1')
    await migrate({ DATABASE_URL: url })
    // Another worker may have been quicker.
    await run(`create database ${TEMPLATE} template ${name}`).catch(() => {})
  })
  return { url, drop: () => run(`drop database ${name} with (force)`) }
}

/** A data folder and an empty database: in the PostgreSQL at that address, or else embedded. */
export async function createStorage(postgresUrl, { migrated = false } = {}) {
  const folder = await temporaryFolder()
  const database = postgresUrl ? await createPostgresDatabase(postgresUrl, migrated) : undefined
  if (!database) copyEmbeddedDatabase(await embeddedTemplate(), join(folder, 'database'))
  return {
    settings: { DATA_DIR: folder, DATABASE_URL: database?.url },
    async remove() {
      await database?.drop()
      await removeFolder(folder)
    },
  }
}
