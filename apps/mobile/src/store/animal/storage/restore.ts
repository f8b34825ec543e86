import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'
import { copyOf, putCopies, type Copy } from '../copies'
import { useListings } from '../list/listings'
import { FRONT, isEntry, readEntry, type Entry } from './format'
import { upgradeFirstRelease } from './from-first-release'

/** False while the device may have animals that are not read yet. */
export const useAllRestored = create(() => false)

/** What is in memory wins, unless it is older. */
function restore(entries: Entry[]) {
  const copies = new Map<string, Copy>()
  for (const stored of entries.flatMap(entry => entry.copies)) {
    const { noticeNo, updatedAt } = stored.animal
    const held = copies.get(noticeNo) ?? copyOf(noticeNo)
    const isNewer = !held || updatedAt > held.animal.updatedAt
    copies.set(noticeNo, isNewer ? { ...held, ...stored } : { ...stored, ...held })
  }
  putCopies([...copies.values()])
  const listings = entries
    .flatMap(entry => entry.listings)
    .map(({ query, ...listing }) => [query, listing] as const)
  useListings.setState(
    held => new Map([...listings.filter(([query]) => !held.has(query)), ...held]),
    true
  )
}

export async function restoreFirstScreen() {
  const front =
    (await readEntry(FRONT)) ?? (await upgradeFirstRelease().then(() => readEntry(FRONT)))
  if (front) restore([front])
}

/** Returns the entries that it read, by key. */
export async function restoreRest() {
  const keys = await AsyncStorage.getAllKeys().catch(() => [])
  const entries = new Map<string, Entry>()
  for (const key of keys.filter(each => isEntry(each) && each !== FRONT)) {
    const entry = await readEntry(key)
    if (entry) entries.set(key, entry)
  }
  restore([...entries.values()])
  useAllRestored.setState(true)
  return entries
}
