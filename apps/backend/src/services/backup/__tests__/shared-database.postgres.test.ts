import { writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import pg from 'pg'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { joinFeed } from '../../../__tests__/support/feed'
import { OPERATOR_TOKEN, startTestServer } from '../../../__tests__/support/server'
import { createStorage } from '../../../__tests__/support/storage'
import { storedData } from '../../../__tests__/support/stored-data'
import { loadTables } from '../../../db/dump/load'
import { readMigrations } from '../../../db/migrations'
import { openDatabase } from '../../../db/open'
import { createLog } from '../../../lib/log'
import { restoreBackup } from '../restore'

const log = createLog('silent')
const released = join(import.meta.dirname, '../../../__tests__/releases/0.1.0/backup.tar.gz')

let storage, neighbour, file

const restore = backup => restoreBackup(backup, storage.settings, { replace: true, log })
const rowsOf = async text => (await neighbour.query(text)).rows
const theirs = () =>
  rowsOf(`select
    (select json_agg(invoices) from invoices) as invoices,
    (select last_value from invoices_id_seq),
    (select json_agg(oid) from pg_constraint where conrelid = 'lines'::regclass) as keys,
    (select json_agg(journal) from drizzle.__drizzle_migrations journal) as journal,
    'member_count'::regclass::oid as view, 'their_index'::regclass::oid as index`)

beforeAll(async () => {
  storage = await createStorage(process.env.TEST_DATABASE_URL)
  neighbour = new pg.Client(storage.settings.DATABASE_URL)
  await neighbour.connect()
  // They too use Drizzle, and their last migration is later than all of ours.
  await neighbour.query(`
    create schema drizzle;
    create table drizzle.__drizzle_migrations as select 1 as id, '' as hash, 9e12::bigint as created_at;
    create table invoices (id serial primary key);
    create table lines (invoice int references invoices);
    insert into invoices default values`)

  const server = await startTestServer({ env: storage.settings })
  await joinFeed(server)
  file = join(storage.settings.DATA_DIR, 'backup.tar.gz')
  await writeFile(
    file,
    (await server.call('GET', '/operator/backup', { token: OPERATOR_TOKEN })).body
  )
  await server.close()
  await neighbour.query(`
    insert into invoices default values;
    create view member_count as select count(*)::int from users;
    create index their_index on animals (breed)`)
})
afterAll(async () => {
  await neighbour.end()
  await storage.remove()
})

test.each([
  ['this release', () => file, 1],
  ['release 0.1.0', () => released, 2],
])("a backup of %s leaves someone else's objects as they were", async (_, backup, count) => {
  const before = await theirs()
  await restore(backup())
  expect(await theirs()).toEqual(before)
  expect(await rowsOf('select * from member_count')).toEqual([{ count }])
})

test('their sequences and tables are not touched even when a backup names them', async () => {
  const before = await theirs()
  const { db, close } = await openDatabase(storage.settings, log)
  const schemaVersion = readMigrations().at(-1).folderMillis
  const info = { schemaVersion, sequences: { invoices_id_seq: '1' } }
  await loadTables(db, info, [])
  const loading = loadTables(db, info, [{ table: 'invoices', json: '[{"id": 9}]' }])
  await expect(loading.finally(close)).rejects.toThrow('unknown table, invoices')
  expect(await theirs()).toEqual(before)
})

test('a restore that would orphan their rows changes nothing, and names their table', async () => {
  await neighbour.query(`
    insert into users (id) values ('donor');
    create table donations (member text references users on delete cascade);
    insert into donations values ('donor')`)
  const before = await storedData(storage.settings)
  await expect(restore(file)).rejects.toThrow('donations')
  expect((await storedData(storage.settings)).tables).toEqual(before.tables)
})
