import fs from 'node:fs'
import { syncBuiltinESMExports } from 'node:module'
import { join } from 'node:path'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { createStorage } from '../../__tests__/support/storage'
import { createLog } from '../../lib/log'
import { openEmbedded } from '../embedded'

let storage, folder, database

const rowsOf = async text => (await database.executeSql(text)).rows

beforeEach(async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  storage = await createStorage()
  folder = join(storage.settings.DATA_DIR, 'database')
  database = await openEmbedded(folder, createLog('silent'))
  await rowsOf('create table notes (text text)')
})
afterEach(async () => {
  vi.useRealTimers()
  vi.restoreAllMocks()
  await database.close()
  await storage.remove()
})

test('a commit is flushed to the disk before it returns', async () => {
  const flushed = []
  vi.spyOn(fs, 'fsyncSync').mockImplementation(fd => flushed.push(fs.fstatSync(fd).ino))
  syncBuiltinESMExports()
  await rowsOf("insert into notes values ('kept')")
  const [{ name }] = await rowsOf('select pg_walfile_name(pg_current_wal_lsn()) as name')
  expect(flushed).toContain(fs.statSync(join(folder, 'pg_wal', name)).ino)
})

test('a chain of queries lets other work in between them', async () => {
  const order = []
  for (const step of ['first', 'second']) {
    setImmediate(() => order.push('other work'))
    await database.db.execute('select 1')
    order.push(step)
  }
  expect(order).toEqual(['other work', 'first', 'other work', 'second'])
})

test('dead rows and old log files do not pile up', async () => {
  const sizes = []
  for (let minute = 0; minute < 8; minute++) {
    await rowsOf("insert into notes select 'note' from generate_series(1, 5000)")
    await rowsOf('delete from notes')
    await rowsOf('select pg_switch_wal(), pg_stat_force_next_flush()')
    vi.advanceTimersByTime(60_000)
    await database.exclusively('upkeep', async () => {})
    sizes.push(...(await rowsOf("select pg_relation_size('notes')::int as bytes")))
  }
  expect(sizes.at(-1)).toEqual({ bytes: 0 })
  expect((await rowsOf('select from pg_ls_waldir()')).length).toBeLessThan(4)
})
