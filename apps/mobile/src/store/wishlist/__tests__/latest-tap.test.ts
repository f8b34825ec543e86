import { signIn } from '@adoption/backend/__tests__/support/members'
import { startTestServer } from '@adoption/backend/__tests__/support/server'
import { emptyWishlists, listAnimals } from '@adoption/backend/__tests__/support/wishlist'
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest'
import { transport } from '../transport'
import { connectedDevice } from './support/connected'
import { createTime } from './support/device'

const address = vi.hoisted(() => ({ serverUrl: '' }))
vi.mock('@/lib/network/server-url', () => address)

const HOUR_MS = 3_600_000
const time = createTime(Date.now())
let server, ara, bom, dog

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(time.now) })
  address.serverUrl = server.url
  ara = await signIn(server, 'ara@example.com')
  bom = await signIn(server, 'bom@example.com')
  ;[dog] = await listAnimals(server, 1)
})
beforeEach(() => emptyWishlists(server))
afterAll(() => server.close())

async function deviceOf(member, { hoursWrong = 0, stored } = {}) {
  const device = await connectedDevice(transport, { time, stored })
  device.clockError = hoursWrong * HOUR_MS
  await device.signIn(member)
  return device
}

async function heartsAfterSync(...devices) {
  for (const device of [...devices, ...devices]) await device.sync()
  return devices.map(device => dog.noticeNo in device.hearts())
}

async function tapAndSync(device) {
  await device.tap(dog)
  await device.sync()
}

describe.each([true, false])('with an animal that starts hearted: %s', hearted => {
  let a, b
  beforeEach(async () => {
    a = await deviceOf(ara, { hoursWrong: -5 })
    b = await deviceOf(ara, { hoursWrong: 7 })
    if (hearted) await a.tap(dog)
    await heartsAfterSync(a, b)
  })

  test('an offline tap gives way to later ones', async () => {
    await b.tap(dog)
    await tapAndSync(a)
    await tapAndSync(a)
    await b.launch()
    expect(await heartsAfterSync(b, a)).toEqual([hearted, hearted])
  })

  test('an offline tap overrules earlier ones', async () => {
    await tapAndSync(a)
    await tapAndSync(a)
    await b.tap(dog)
    time.now += HOUR_MS
    expect(await heartsAfterSync(b, a)).toEqual([!hearted, !hearted])
  })

  test('taps that cancel out before any arrived change nothing', async () => {
    await tapAndSync(a)
    await b.tap(dog)
    await b.launch()
    await b.tap(dog)
    expect(await heartsAfterSync(b, a)).toEqual([!hearted, !hearted])
  })

  test('a tap whose answer was lost can still be taken back', async () => {
    await b.tap(dog)
    await b.sync({ loseAnswer: true })
    await b.tap(dog)
    expect(await heartsAfterSync(b, a)).toEqual([hearted, hearted])
  })

  test('a tap that 0.1.0 queued is dated too', async () => {
    const sequence = (time.now += 1000)
    const addedAt = hearted ? null : new Date(sequence).toISOString()
    const queues = { [ara.id]: [{ noticeNo: dog.noticeNo, addedAt, sequence }] }
    const local = { version: 1, value: { device: 'old', sequence, guest: [], queues } }
    await tapAndSync(a)
    await tapAndSync(a)
    const old = await deviceOf(ara, { stored: { 'wishlist.local': JSON.stringify(local) } })
    expect(await heartsAfterSync(old, a)).toEqual([hearted, hearted])
  })
})

describe("a guest's hearts", () => {
  test('belong to the first member to sign in, though the merge fails', async () => {
    const device = await deviceOf(null)
    await device.tap(dog)
    await device.signIn(ara)
    await device.signOut()
    expect(device.hearts()).toEqual({})
    await device.launch()
    await device.signIn(bom)
    expect(await heartsAfterSync(device)).toEqual([false])
    await device.signIn(ara)
    expect(await heartsAfterSync(device, await deviceOf(ara))).toEqual([true, true])
  })

  test.each([
    ['before', true],
    ['after', false],
  ])('meet a removal made %s the sign-in', async (when, hearted) => {
    const [guest, other] = [await deviceOf(null), await deviceOf(ara)]
    await guest.tap(dog)
    if (when === 'after') await guest.signIn(ara)
    await tapAndSync(other)
    await tapAndSync(other)
    await guest.signIn(ara)
    expect(await heartsAfterSync(guest, other)).toEqual([hearted, hearted])
  })
})
