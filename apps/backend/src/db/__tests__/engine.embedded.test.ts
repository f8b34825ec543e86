import fs from 'node:fs'
import { syncBuiltinESMExports } from 'node:module'
import { join } from 'node:path'
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest'
import { createStorage } from '../../__tests__/support/storage'
import { createLog } from '../../lib/log'
import { startPglite } from '../embedded/pglite'
import { openDatabase } from '../open'

test('a commit is flushed before it returns, and a failed flush stops the engine', async () => {
  const storage = await createStorage()
  onTestFinished(storage.remove)
  const folder = join(storage.settings.DATA_DIR, 'database')
  const giveUp = vi.fn()
  const pglite = await startPglite(folder, giveUp)
  const flushed = []
  const fsync = vi.spyOn(fs, 'fsyncSync')
  onTestFinished(() => fsync.mockRestore())
  syncBuiltinESMExports()

  fsync.mockImplementation(fd => void flushed.push(fs.fstatSync(fd).ino))
  await pglite.exec('create table kept ()')
  const { rows } = await pglite.query('select pg_walfile_name(pg_current_wal_lsn()) as name')
  expect(flushed).toContain(fs.statSync(join(folder, 'pg_wal', rows[0].name)).ino)

  fsync.mockImplementation(() => {
    throw Object.assign(new Error('i/o error'), { code: 'EIO' })
  })
  // The real one ends the thread. Here the dead engine is only kept from being asked again.
  giveUp.mockImplementation(() => (pglite.execProtocolRawSync = () => new Uint8Array()))
  await pglite.exec('create table lost ()').catch(() => {})
  expect(giveUp.mock.calls[0]).toEqual([expect.stringContaining('could not fsync')])
})

describe('in its thread', () => {
  let storage, database

  const rowsOf = async text => (await database.executeSql(text)).rows

  beforeAll(async () => {
    storage = await createStorage()
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    database = await openDatabase(storage.settings, createLog('silent'))
    await rowsOf('create table notes (text text)')
  })
  afterAll(async () => {
    vi.useRealTimers()
    await database.close()
    await storage.remove()
  })

  test('a long query holds up no other work', async () => {
    const state = { turns: 0, done: false }
    const counting = rowsOf('select count(*) from generate_series(1, 300000)')
    void counting.finally(() => (state.done = true))
    for (; !state.done; state.turns++) await new Promise(setImmediate)
    expect(state.turns).toBeGreaterThan(10)
  })

  test('reads go on during a snapshot, and writes wait for its end', async () => {
    let writing
    await database.snapshot(async () => {
      writing = rowsOf("insert into notes values ('later')")
      expect(await rowsOf('select * from notes')).toEqual([])
    })
    await writing
    expect(await rowsOf('select * from notes')).toEqual([{ text: 'later' }])
  })

  test('a script that fails inside its own transaction leaves the session usable', async () => {
    await expect(rowsOf('begin; select 1 / 0; commit;')).rejects.toMatchObject({ code: '22012' })
    expect(await rowsOf('select 1 as one')).toEqual([{ one: 1 }])
  })

  test("a member's text in an error is not taken for the engine's own words", async () => {
    const failing = database.executeSql('select $1::text::int', ['x\nPANIC:  not really'])
    await expect(failing).rejects.toMatchObject({ code: '22P02' })
  })

  test('dead rows and old log files do not pile up', async () => {
    const sizes = []
    for (let minute = 0; minute < 6; minute++) {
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
})
