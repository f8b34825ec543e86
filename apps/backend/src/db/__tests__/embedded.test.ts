import { fsyncSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { createStorage } from '../../__tests__/support/storage'
import { openEmbedded } from '../embedded'

vi.mock('node:fs', { spy: true })

test('a commit reaches the disk before it is acknowledged', async () => {
  const storage = await createStorage()
  const database = await openEmbedded(join(storage.settings.DATA_DIR, 'database'))
  onTestFinished(() => database.close().then(storage.remove))
  await database.executeSql('create table notes (text text)')

  fsyncSync.mockClear()
  await database.executeSql("insert into notes values ('kept')")
  expect(fsyncSync).toHaveBeenCalled()
})
