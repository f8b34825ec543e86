import { MAX_NOTE_LENGTH, MAX_NOTES } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { Platform } from 'react-native'
import { device } from '../device'

const ANDROID_READS_BYTES = 2_000_000
const KEY = 'notes.local'
const { storage } = device
const notes = '🐶'.repeat(MAX_NOTES * MAX_NOTE_LENGTH)

const entries = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, text]) => text ?? '')

beforeEach(() => AsyncStorage.clear())

test.each(['[', '["'])(
  'every full note after %s is stored in entries that can be read',
  async start => {
    await storage.setItem(KEY, start + notes)
    for (const text of await entries()) {
      // Half of an emoji would not survive the way into the phone's UTF-8.
      expect(text.isWellFormed()).toBe(true)
      if (Platform.OS === 'android')
        expect(Buffer.byteLength(text)).toBeLessThan(ANDROID_READS_BYTES)
    }
    expect((await storage.getItem(KEY)) === start + notes).toBe(true)
  }
)

test('nothing stays of a long text that is replaced or removed', async () => {
  await storage.setItem(KEY, notes)
  await storage.setItem(KEY, 'short')
  expect(await storage.getItem(KEY)).toBe('short')
  expect((await entries()).join('')).toBe('short')

  await storage.setItem(`${KEY}.unreadable`, 'set aside')
  await storage.setItem(KEY, notes)
  await storage.removeItem(KEY)
  expect(await storage.getItem(KEY)).toBeNull()
  expect(await entries()).toEqual(['set aside'])
})

test('an entry that 0.1.0 stored is read as it is', async () => {
  await AsyncStorage.setItem('wishlist.local', '{"version":1}')
  expect(await storage.getItem('wishlist.local')).toBe('{"version":1}')
})
