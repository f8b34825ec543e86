import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { NO_FILTER } from '@adoption/shared'
import { afterAll, beforeAll, expect, test, vi } from 'vitest'
import { connection } from '@/lib/network/connection'
import { confirmCopies } from '../confirm'
import { copyOf, keysOf } from '../copies'
import { checkFreshness } from '../freshness'
import { createReader } from './support/reader'

const address = vi.hoisted(() => ({ serverUrl: '' }))
vi.mock('@/lib/network/server-url', () => address)
vi.mock('@/lib/platform/on-foreground', () => ({}))
vi.mock('@react-native-async-storage/async-storage', () => import('./support/disk'))

let server

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: 50, days: 5 } })
  address.serverUrl = server.url
})
afterAll(() => server.close())

const sync = () => server.sync().then(checkFreshness)

test('a copy learns of a littermate that is registered later, and is then not sent again', async () => {
  const admit = () => server.standIn.insertAnimal({ fields: { happenPlace: '들꽃 공원' } })
  const { noticeNo } = admit()
  for (const foundWithCount of [0, 1]) {
    await sync()
    await confirmCopies([noticeNo])
    expect(copyOf(noticeNo).animal).toMatchObject({ foundWithCount })
    admit()
  }
  const body = { items: [{ noticeNo, digest: copyOf(noticeNo).animal.digest }] }
  expect((await server.call('POST', '/animals/lookup', { body })).body.items).toEqual([])
})

test('an animal from another list that has closed since does not turn up offline', async () => {
  const { noticeNo } = server.standIn.insertAnimal({ kind: 'cat' })
  await sync()
  const regions = (await server.call('GET', '/regions')).body
  const reader = createReader(regions, { ...NO_FILTER, kind: 'cat' })
  await reader.launch()
  await reader.list.catchUp()
  expect(keysOf(reader.state().animals)).toContain(noticeNo)

  server.standIn.setStatus(noticeNo, 'adopted')
  await server.sync()
  reader.filter = NO_FILTER
  await reader.launch()
  await reader.list.catchUp()
  await reader.scroll(10)

  connection.setState({ deviceOnline: false })
  expect(reader.state().waiting).toBe(0)
  reader.toTop()
  expect(keysOf(reader.state().animals)).not.toContain(noticeNo)
})
