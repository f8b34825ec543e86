import { join } from 'node:path'
import { expect, onTestFinished, test } from 'vitest'
import recorded from '../../../__tests__/releases/0.1.0/expected.json'
import { startTestServer } from '../../../__tests__/support/server'
import { createStorage } from '../../../__tests__/support/storage'
import { wishlistOf } from '../../../__tests__/support/wishlist'
import { readConfigWithoutKey } from '../../../lib/config'
import { createLog } from '../../../lib/log'
import { restoreBackup } from '../../backup/restore'

test('a heart that 0.1.0 stored outlasts an older removal, and not a newer one', async () => {
  const { settings, remove } = await createStorage(process.env.TEST_DATABASE_URL)
  onTestFinished(remove)
  const backup = join(import.meta.dirname, '../../../__tests__/releases/0.1.0/backup.tar.gz')
  await restoreBackup(backup, readConfigWithoutKey(settings), { log: createLog('silent') })
  const server = await startTestServer({
    env: { ...settings, PROVIDER_KEY: 'unknown' },
    now: () => new Date(Date.parse(recorded.now) + 60_000),
    synced: false,
  })
  onTestFinished(() => server.close())

  const member = wishlistOf(server, recorded)
  const [heart] = recorded.answers['/wishlist'].items
  expect((await member.remove(heart, { ageMs: 90_000 })).body.present).toEqual([heart])
  expect((await member.remove(heart, { ageMs: 30_000 })).body.present).toEqual([])
})
