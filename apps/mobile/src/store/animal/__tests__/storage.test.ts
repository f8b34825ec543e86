import { animalSchema, NO_FILTER } from '@adoption/shared'
import { beforeEach, expect, test, vi } from 'vitest'
import { answerCalls } from '@/__tests__/support/account-server'
import { anAnimal } from '@/__tests__/support/animal'
import release1 from '@/store/wishlist/__tests__/fixtures/storage-v1.json'
import { hasChanged, seenAnew } from '@/store/wishlist/core/copies'
import { confirmCopies } from '../confirm'
import { copyOf, keepAnimals, keysOf, putCopies, savedAnimals, useCopies } from '../copies'
import { useFreshness } from '../freshness'
import { listingOf, renewListing } from '../list/listings'
import { SAVED_ANIMALS } from '../storage/layout'
import { restoreFirstScreen, restoreRest } from '../storage/restore'
import { forgetAnimals, keepSaving } from '../storage/save'
import storage, { disk, touched } from './support/disk'

vi.mock('@/lib/platform/on-foreground', () => ({}))
vi.mock('@react-native-async-storage/async-storage', () => import('./support/disk'))

const SYNCED = '2027-01-05T00:00:00.000Z'
const whole = fields => animalSchema.parse(anAnimal(fields))
const herd = (size, name) =>
  Array.from({ length: size }, (_, at) =>
    whole({ noticeNo: `${name}-2027-${10_000 + at}`, specialMarks: '순함 '.repeat(100) })
  )
const [dog, cat] = ['dog', 'cat'].map(noticeNo => whole({ noticeNo, digest: `of ${noticeNo}` }))
const later = (status, day) => ({ ...dog, status, updatedAt: `2027-02-0${day}T00:00:00.000Z` })
const bytes = keys => keys.reduce((sum, key) => sum + Buffer.byteLength(disk.get(key)), 0)
const answerLookUps = (items = []) => answerCalls({ 'post /animals/lookup': { items } })
const reachEdition = edition => useFreshness.setState({ edition, syncedAt: SYNCED }, true)

let hearts, saving
const noteSeen = again => putCopies(seenAnew(useCopies.getState(), hearts, again))

function heart(animals) {
  keepAnimals(animals)
  for (const { noticeNo } of animals) hearts.set(noticeNo, SYNCED)
  noteSeen(false)
}

async function relaunch(onFirstScreen = () => {}) {
  await saving?.saveNow()
  saving?.stop()
  forgetAnimals()
  touched.read.length = 0
  await restoreFirstScreen()
  onFirstScreen()
  saving = keepSaving(await restoreRest(), () => ({ hearted: hearts.keys(), home: '' }))
}

beforeEach(() => {
  saving?.stop()
  saving = undefined
  hearts = new Map()
  disk.clear()
  reachEdition('1')
})

test('1,000 hearts and a long visit fit on Android, and a launch or a tap touches little', async () => {
  await relaunch()
  const hearted = herd(1000, '서울-강남')
  heart(hearted)
  const items = herd(100, '부산-서구')
  answerCalls({ 'get /animals': { items, total: 900, nextCursor: 'next', syncedAt: SYNCED } })
  await renewListing(NO_FILTER)
  keepAnimals(herd(2000, '경기-양주'), SYNCED)

  await relaunch(() => {
    expect(bytes(touched.read)).toBeLessThan(60_000)
    expect(listingOf(NO_FILTER)).toMatchObject({ noticeNos: keysOf(items), total: 900 })
    expect(savedAnimals()).toEqual(items.slice(0, 20))
  })
  expect(savedAnimals(keysOf([...hearted, ...items]))).toHaveLength(1100)
  expect(useCopies.getState().size).toBe(1000 + SAVED_ANIMALS)
  expect(bytes([...disk.keys()])).toBeLessThan(3_500_000)

  touched.written.length = 0
  hearts.delete(hearted[0].noticeNo)
  noteSeen(false)
  await saving.saveNow()
  expect(touched.written.length).toBeGreaterThan(0)
  expect(bytes(touched.written)).toBeLessThan(250_000)
})

test("0.1.0's wishlist cards open whole, and are then fetched for the fields that they lack", async () => {
  for (const [key, value] of Object.entries(release1)) disk.set(key, JSON.stringify(value))
  await relaunch()
  await relaunch()
  const statuses = savedAnimals(['unsent', 'of-guest', 'ahead', 'confirmed']).map(it => it.status)
  expect(statuses).toEqual(['protecting', 'protecting', 'protecting', 'adopted'])
  expect(copyOf('confirmed')).toMatchObject({ seenStatus: 'protecting', animal: { tags: [] } })
  expect([...disk.keys()].filter(key => key.startsWith('wishlist.animals'))).toEqual([])

  const { updatedAt } = copyOf('ahead').animal
  const calls = answerLookUps([whole({ noticeNo: 'ahead', tags: ['shy'], updatedAt })])
  await confirmCopies(['ahead'])
  expect(calls[0].body.items).toEqual([{ noticeNo: 'ahead', digest: '' }])
  expect(copyOf('ahead').animal.tags).toEqual(['shy'])
})

test('of two copies that 0.1.0 had of an animal, the later one opens', async () => {
  for (const [key, value] of Object.entries(release1)) disk.set(key, JSON.stringify(value))
  const data = { ...release1['wishlist.animals.3'].value[0].animal, noticeNo: 'confirmed' }
  const queries = [{ queryKey: ['animal', 'confirmed'], state: { data } }]
  disk.set('query-cache', JSON.stringify({ clientState: { queries } }))
  await relaunch()
  expect(copyOf('confirmed').animal.status).toBe('adopted')
})

test("a first launch that is ended midway leaves 0.1.0's wishlist cards to the next", async () => {
  for (const [key, value] of Object.entries(release1)) disk.set(key, JSON.stringify(value))
  disk.set('query-cache', JSON.stringify({ clientState: { queries: [] } }))
  const { setItem } = storage
  const writes = vi.spyOn(storage, 'setItem').mockImplementation(() => new Promise(() => {}))
  writes.mockImplementationOnce(setItem)
  void restoreFirstScreen()
  await expect.poll(() => writes.mock.calls.length).toBeGreaterThan(1)
  writes.mockRestore()

  await relaunch()
  expect(savedAnimals(['unsent', 'of-guest', 'ahead', 'confirmed'])).toHaveLength(4)
})

test('animals that cannot be read are fetched again', async () => {
  await relaunch()
  heart([dog])
  await saving.saveNow()
  for (const key of disk.keys()) disk.set(key, '[')
  await relaunch()
  answerLookUps([dog])
  await confirmCopies(hearts.keys())
  expect(savedAnimals()).toEqual([dog])
})

test('copies are confirmed in one request, once for each edition', async () => {
  await relaunch()
  keepAnimals([dog, cat])
  const calls = answerLookUps()
  await Promise.all([confirmCopies(['dog']), confirmCopies(['cat', 'x'.repeat(200)])])
  await confirmCopies(['dog', 'cat'])
  expect(calls.map(call => call.body.items)).toEqual([
    [dog, cat].map(({ noticeNo, digest }) => ({ noticeNo, digest })),
  ])
  expect(copyOf('dog').syncedAt).toBe(SYNCED)

  reachEdition('2')
  await confirmCopies(['dog', ...keysOf(herd(1199, 'merged'))])
  expect(calls.map(call => call.body.items.length)).toEqual([2, 1000, 200])
})

test('a late answer does not undo a newer status', async () => {
  await relaunch()
  keepAnimals([later('adopted', 2)])
  keepAnimals([later('protecting', 1)])
  expect(copyOf('dog').animal.status).toBe('adopted')
})

test('a change stays marked over a restart until it is seen, and so does a return to care', async () => {
  await relaunch()
  heart([dog])
  keepAnimals([later('adopted', 1)])
  await relaunch()
  expect(hasChanged(copyOf('dog'))).toBe(true)
  noteSeen(true)
  expect(hasChanged(copyOf('dog'))).toBe(false)
  keepAnimals([later('protecting', 2)])
  expect(hasChanged(copyOf('dog'))).toBe(true)
})
