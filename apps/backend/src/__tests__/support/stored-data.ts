import { readFile } from 'node:fs/promises'
import { relative } from 'node:path'
import { readConfigWithoutKey } from '../../lib/config'
import { openDatabase } from '../../db/open'
import { createLog } from '../../lib/log'
import { mediaFiles } from './feed'

/** Every row, sequence and upload of a stopped server, in a form that both engines share. */
export async function storedData(settings) {
  const database = await openDatabase(readConfigWithoutKey(settings), createLog('silent'))
  const query = async text => (await database.executeSql(text)).rows
  const tables = {}
  for (const { tablename } of await query("select * from pg_tables where schemaname = 'public'")) {
    const rows = await query(`select * from "${tablename}"`)
    tables[tablename] = rows.map(row => JSON.stringify(row, sameOnBothEngines)).sort()
  }
  const sequences = await query(`
    select sequencename, last_value::text from pg_sequences where schemaname = 'public' order by 1`)
  await database.close()

  const uploads = {}
  for (const file of await mediaFiles({ settings })) {
    uploads[relative(settings.DATA_DIR, file)] = await readFile(file, 'base64')
  }
  return { tables, sequences, uploads }
}

// The drivers differ in whether a bigint is a number or a string.
const sameOnBothEngines = (_key, value) => (typeof value === 'number' ? String(value) : value)
