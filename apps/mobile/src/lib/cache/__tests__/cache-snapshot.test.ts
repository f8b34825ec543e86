import { dehydrate, hydrate, QueryClient } from '@tanstack/react-query'
import { expect, test, vi } from 'vitest'
import { SNAPSHOT_BYTES, SNAPSHOT_PAGES, snapshotCache } from '../cache-snapshot'

function relaunch(client) {
  const clientState = dehydrate(client, { shouldDehydrateQuery: () => true })
  const text = snapshotCache({ timestamp: 0, buster: '', clientState })
  const next = new QueryClient()
  hydrate(next, JSON.parse(text).clientState)
  return { next, bytes: Buffer.byteLength(text) }
}

test('data whose refetch failed comes back as good data', async () => {
  const client = new QueryClient()
  client.setQueryData(['list'], 'cards')
  await client.prefetchQuery({ queryKey: ['list'], queryFn: () => Promise.reject(new Error()) })
  expect(relaunch(client).next.getQueryState(['list'])).toMatchObject({
    status: 'success',
    data: 'cards',
  })
})

test('the latest queries fill the room, counted in bytes, after the essential ones', async () => {
  const client = new QueryClient()
  await client.prefetchQuery({
    queryKey: ['regions'],
    queryFn: () => '서울',
    meta: { keep: 'always' },
  })
  for (let age = 0; age < 20; age++) {
    client.setQueryData(['list', age], '개'.repeat(100_000), {
      updatedAt: Date.now() + 1e6 - age * 1000,
    })
  }
  const { next, bytes } = relaunch(client)
  expect(bytes).toBeLessThan(SNAPSHOT_BYTES)
  expect(
    next
      .getQueryCache()
      .getAll()
      .map(query => query.queryKey.join())
  ).toEqual(['regions', 'list,0', 'list,1', 'list,2', 'list,3'])
})

test('a long session serialises only what there is room for', () => {
  const client = new QueryClient()
  const toJSON = vi.fn(() => '개'.repeat(10_000))
  for (let search = 0; search < 500; search++) client.setQueryData(['list', search], { toJSON })
  const kept = relaunch(client).next.getQueryCache().getAll()
  expect(kept).toHaveLength(48)
  expect(toJSON).toHaveBeenCalledTimes(48)
})

test('a long list keeps its first pages', () => {
  const client = new QueryClient()
  const numbers = Array.from({ length: 50 }, (_, index) => index)
  client.setQueryData(['list'], { pages: numbers, pageParams: numbers })
  const first = numbers.slice(0, SNAPSHOT_PAGES)
  expect(relaunch(client).next.getQueryData(['list'])).toEqual({ pages: first, pageParams: first })
})
