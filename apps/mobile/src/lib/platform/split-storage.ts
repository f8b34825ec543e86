import AsyncStorage from '@react-native-async-storage/async-storage'

/** In UTF-16 units, each of which takes up to three bytes. Android reads no entry over 2 MB. */
const PART_LENGTH = 500_000

function split(text: string): string[] {
  if (text.length <= PART_LENGTH) return [text]
  const isInsidePair = /[\uDC00-\uDFFF]/.test(text.charAt(PART_LENGTH))
  const end = PART_LENGTH - Number(isInsidePair)
  return [text.slice(0, end), ...split(text.slice(end))]
}

const partKeys = (key: string, length: number) =>
  Array.from({ length }, (_, index) => (index ? `${key}#${index}` : key))

const countParts = async (key: string) =>
  (await AsyncStorage.getAllKeys()).filter(each => each.split('#')[0] === key).length

/** Stores a text of any length. Only for Android, where `multiSet` is one transaction. */
export const splitStorage = {
  async getItem(key: string) {
    const keys = partKeys(key, await countParts(key))
    const parts = await Promise.all(keys.map(each => AsyncStorage.getItem(each)))
    return keys.length > 0 ? parts.join('') : null
  },

  async setItem(key: string, text: string) {
    const parts = split(text)
    // Spare parts are emptied, since removing them would take a second transaction.
    const keys = partKeys(key, Math.max(parts.length, await countParts(key)))
    await AsyncStorage.multiSet(keys.map((each, index) => [each, parts[index] ?? '']))
  },

  async removeItem(key: string) {
    await AsyncStorage.multiRemove(partKeys(key, await countParts(key)))
  },
}
