import AsyncStorage from '@react-native-async-storage/async-storage'
import { readdirSync } from 'node:fs'
import { resolve } from 'node:path'
import { readPermission } from '@/lib/alerts/permission'
import { readDraft } from '@/store/feed/kept-drafts'

jest.mock('expo-notifications', () => ({
  PermissionStatus: { GRANTED: 'granted', UNDETERMINED: 'undetermined' },
  getPermissionsAsync: async () => ({ status: 'denied', canAskAgain: true }),
}))

const folder = resolve('../../e2e/fixtures')
const recordings = readdirSync(folder).filter(file => file.startsWith('devices-'))

test.each(recordings)('what only a phone stores opens from %s', async file => {
  const { member, drafts } = jest.requireActual(resolve(folder, file))
  await AsyncStorage.clear()
  await AsyncStorage.multiSet(Object.entries(member))

  expect(drafts).toHaveLength(2)
  for (const { slot, draft } of drafts) expect(await readDraft(slot)).toMatchObject(draft)
  expect(await readPermission()).toBe('denied')
})
