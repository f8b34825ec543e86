import { MAX_MERGED_WISHLIST_ITEMS, MAX_WISHLIST_ITEMS } from '@adoption/shared'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { connect, signIn, uniqueNickname } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import { listAnimals, wishlistOf } from '../../../__tests__/support/wishlist'

const MAY = '2024-05-01T00:00:00.000Z'
const JUNE = '2024-06-01T00:00:00.000Z'

let server, animals, first, second

beforeAll(async () => {
  server = await startTestServer({ standIn: { animals: MAX_MERGED_WISHLIST_ITEMS + 100 } })
  animals = await listAnimals(server, MAX_MERGED_WISHLIST_ITEMS + 1)
  ;[first, second] = await listAnimals(server, 2, 'inCare')
})

afterAll(() => server.close())

async function newMember() {
  const member = await signIn(server, `${uniqueNickname()}@example.com`)
  return { ...member, ...wishlistOf(server, member) }
}

async function listen(member, name) {
  const socket = await connect(server, member.token)
  onTestFinished(() => void socket.close())
  const events = []
  socket.on(name, event => events.push(event))
  return events
}

const stamp = (sequence, device = 'phone') => ({ device, sequence })

describe('adding and removing', () => {
  test('can each be repeated, and the first date stays', async () => {
    const member = await newMember()
    await member.add(first, { addedAt: MAY })
    await member.add(first, { addedAt: JUNE })
    await member.add(second, { addedAt: '2024-06-01T09:00:00+09:00' })
    expect((await member.get()).items).toEqual([
      { noticeNo: second.noticeNo, addedAt: JUNE, lastKnownStatus: 'protecting' },
      { noticeNo: first.noticeNo, addedAt: MAY, lastKnownStatus: 'protecting' },
    ])
    for (const revision of [4, 5]) {
      const { body } = await member.remove(second)
      expect(body).toEqual({ revision, present: [], absent: [second.noticeNo] })
    }
    expect(await member.keys()).toEqual([first.noticeNo])
  })

  test('a key in decomposed Hangul is the same animal', async () => {
    const member = await newMember()
    await member.add({ noticeNo: first.noticeNo.normalize('NFD') })
    expect(await member.keys()).toEqual([first.noticeNo])
  })

  test('a date from a wrong clock is brought within reason', async () => {
    const member = await newMember()
    await member.add(first, { addedAt: '9999-01-01T00:00:00Z' })
    await member.add(second, { addedAt: '0000-01-01T00:00:00Z' })
    const [future, ancient] = (await member.get()).items.map(item => Date.parse(item.addedAt))
    expect(future).toBeLessThanOrEqual(Date.now())
    expect(ancient).toBe(0)
  })

  test('an unknown animal cannot be added, and a guest has no list here', async () => {
    const member = await newMember()
    expect((await member.add({ noticeNo: 'none' })).body.error.code).toBe('not_found')
    expect((await wishlistOf(server, {}).add(first)).status).toBe(401)
  })

  test("reaches the member's own devices and nobody else's", async () => {
    const [member, other] = [await newMember(), await newMember()]
    const events = await listen(member, 'wishlistChanged')
    const othersEvents = await listen(other, 'wishlistChanged')
    const own = await member.add(first)
    const others = await other.add(second)
    await expect.poll(() => [events, othersEvents]).toEqual([[own.body], [others.body]])
    expect(await member.keys()).toEqual([first.noticeNo])
  })

  test('an account with a list can be deleted', async () => {
    const member = await newMember()
    await member.add(first, stamp(1))
    expect((await server.call('DELETE', '/me', member)).status).toBe(204)
    expect(await server.services.wishlist.list(member.id)).toEqual({ revision: 0, items: [] })
  })
})

describe('a request that arrives late', () => {
  test('does not undo the one that replaced it', async () => {
    const member = await newMember()
    await member.remove(first, stamp(2))
    expect((await member.add(first, stamp(1))).body.absent).toEqual([first.noticeNo])
    await member.merge([{ ...first, ...stamp(1) }])
    expect(await member.keys()).toEqual([])
  })

  test("does not undo another device's change when it is a repeat", async () => {
    const member = await newMember()
    await member.add(first, stamp(7))
    await member.remove(first, stamp(1, 'tablet'))
    await member.add(first, stamp(7))
    expect(await member.keys()).toEqual([])
  })

  test('is refused again if it was refused before, though there is room by now', async () => {
    const member = await newMember()
    const extra = animals[MAX_WISHLIST_ITEMS]
    await member.merge(animals.slice(0, MAX_WISHLIST_ITEMS))
    expect((await member.add(extra, stamp(1))).body.error.code).toBe('wishlist_full')
    await member.remove(animals[0])
    expect((await member.add(extra, stamp(1))).status).toBe(409)
    expect((await member.add(extra, stamp(2))).status).toBe(200)
  })
})

describe('the latest tap', () => {
  const HOUR_MS = 3_600_000

  test('wins in whatever order they arrive, and one without an age is made now', async () => {
    const member = await newMember()
    await member.add(first, { ageMs: 3 * HOUR_MS })
    await member.add(first, { ageMs: HOUR_MS })
    expect((await member.remove(first, { ageMs: 2 * HOUR_MS })).body.present).toHaveLength(1)
    await member.remove(first)
    expect((await member.add(first, { ageMs: HOUR_MS })).body.absent).toEqual([first.noticeNo])
    await member.add(first)
    expect(await member.keys()).toEqual([first.noticeNo])
  })

  test("of one device is its highest sequence, whatever that device's clock did", async () => {
    const member = await newMember()
    await member.add(first, stamp(1))
    await member.remove(first, { ...stamp(2), ageMs: 5 * HOUR_MS })
    await member.add(first, { ...stamp(1, 'tablet'), ageMs: HOUR_MS })
    expect(await member.keys()).toEqual([])
  })

  test('may be of any age, but not from the future', async () => {
    const member = await newMember()
    const { body } = await member.add(first, { ageMs: Number.MAX_SAFE_INTEGER })
    expect(body.present).toHaveLength(1)
    expect((await member.remove(first, { ageMs: -1 })).body.error.message).toMatch(/^ageMs/)
  })
})

test('the limit holds under simultaneous requests', async () => {
  const member = await newMember()
  await member.merge(animals.slice(0, MAX_WISHLIST_ITEMS - 3))
  const answers = await Promise.all(animals.slice(-20).map(animal => member.add(animal)))
  expect(answers.map(({ status }) => status).sort()).toEqual([
    ...Array(3).fill(200),
    ...Array(17).fill(409),
  ])
  expect(await member.keys()).toHaveLength(MAX_WISHLIST_ITEMS)
  expect((await member.add(animals[0])).status).toBe(200)
})

describe('a merge', () => {
  test('is a union that keeps the dates, and passes over unknown and repeated animals', async () => {
    const member = await newMember()
    await member.add(first, { addedAt: JUNE })
    const guest = [first, second, second, { noticeNo: 'none' }]
    const { body } = await member.merge(guest.map(item => ({ ...item, addedAt: MAY, ...stamp(1) })))
    expect(body.items).toMatchObject([
      { noticeNo: first.noticeNo, addedAt: JUNE },
      { noticeNo: second.noticeNo, addedAt: MAY },
    ])
    expect((await member.merge([])).body.items).toEqual(body.items)
  })

  test('may pass the limit, and past its own is refused whole until there is room', async () => {
    const member = await newMember()
    for (let from = 0; from < MAX_MERGED_WISHLIST_ITEMS; from += MAX_WISHLIST_ITEMS) {
      await member.merge(animals.slice(from, from + MAX_WISHLIST_ITEMS))
    }
    const guest = [{ ...animals.at(-1), ...stamp(1) }]
    expect((await member.merge(guest)).status).toBe(409)
    await member.remove(animals[0])
    expect((await member.merge(guest)).body.items).toHaveLength(MAX_MERGED_WISHLIST_ITEMS)
  })
})

describe('animals', () => {
  const lookUp = items => server.call('POST', '/animals/lookup', { body: { items } })

  test('are looked up by anyone, leaving out the unknown and the unchanged', async () => {
    const { body } = await lookUp([
      { noticeNo: first.noticeNo },
      { noticeNo: second.noticeNo, updatedAt: second.updatedAt },
      { noticeNo: 'none' },
    ])
    expect(body.items).toEqual([first])
    expect((await lookUp(Array(MAX_WISHLIST_ITEMS + 1).fill({ noticeNo: 'a' }))).status).toBe(400)
  })

  test('whose status changes go to those who list them, with alerts off too', async () => {
    const member = await newMember()
    const [watched, unwatched] = [server.standIn.insertAnimal(), server.standIn.insertAnimal()]
    await server.sync('recent')
    await member.add(watched)
    await server.call('PATCH', '/alert-prefs', { ...member, body: { interestedAlerts: false } })
    const [{ noticeNo, updatedAt }] = (await lookUp([{ noticeNo: watched.noticeNo }])).body.items
    const events = await listen(member, 'wishlistStatusChanged')

    for (const animal of [watched, unwatched]) server.standIn.setStatus(animal.noticeNo, 'adopted')
    await server.sync('recent')

    await expect.poll(() => events).toMatchObject([{ animals: [{ noticeNo, status: 'adopted' }] }])
    expect(events[0].animals[0].updatedAt > updatedAt).toBe(true)
    expect((await member.get()).items[0].lastKnownStatus).toBe('adopted')
  })
})
