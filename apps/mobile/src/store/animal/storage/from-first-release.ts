import { animalFilterSchema, toQueryString, type Animal, type AnimalPage } from '@adoption/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { PersistedClient } from '@tanstack/react-query-persist-client'
import { keysOf, type Copy } from '../copies'
import { FRONT, shelfKey, writeEntry, type Entry } from './format'

const WISHLIST_SHARD = /^wishlist\.animals\.(\d+)$/

const read = async <Value>(key: string) =>
  JSON.parse((await AsyncStorage.getItem(key)) ?? '') as Value

async function moveShard(key: string) {
  const number = WISHLIST_SHARD.exec(key)?.[1]
  if (number === undefined) return
  const { value: copies } = await read<{ value: Copy[] }>(key)
  await writeEntry(shelfKey(Number(number)), { copies })
  await AsyncStorage.removeItem(key)
}

async function readQueries() {
  const front: Entry = { copies: [], listings: [] }
  const { clientState } = await read<PersistedClient>('query-cache')
  for (const { queryKey, state } of clientState.queries) {
    if (queryKey[0] === 'animal') {
      const { syncedAt, ...animal } = state.data as Animal & Pick<Copy, 'syncedAt'>
      front.copies.push({ animal, syncedAt })
    }
    if (queryKey[0] !== 'animals') continue
    const { pages } = state.data as { pages: (AnimalPage & { day: string })[] }
    for (const { items, syncedAt } of pages) {
      front.copies.push(...items.map(animal => ({ animal, syncedAt })))
    }
    const query = toQueryString(animalFilterSchema.parse(queryKey[1]))
    const noticeNos = keysOf(pages.flatMap(page => page.items))
    for (const { items, nextCursor, ...first } of pages.slice(0, 1)) {
      front.listings.unshift({ ...first, query, noticeNos })
    }
  }
  return front
}

/** 0.1.0 kept animals in its query cache, and again in entries of the wishlist's. */
export async function upgradeFirstRelease() {
  const front = await readQueries().catch(() => undefined)
  const keys = await AsyncStorage.getAllKeys().catch(() => [])
  await Promise.allSettled(keys.map(moveShard))
  // Last, since the next launch takes it to mean that all is moved.
  if (front) await writeEntry(FRONT, front).catch(() => {})
}
