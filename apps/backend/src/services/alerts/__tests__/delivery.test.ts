import { afterAll, beforeAll, expect, test } from 'vitest'
import {
  cloneSubscriber,
  numbersOf,
  PATIENTLY,
  recordPushes,
  subscriber,
} from '../../../__tests__/support/alerts'
import { connect } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'

const DAY_MS = 86_400_000
let server
let daysAhead = 0

beforeAll(async () => {
  server = await startTestServer({ now: () => new Date(Date.now() + daysAhead * DAY_MS) })
})
afterAll(() => server.close())

const admit = (count, region) =>
  Array.from({ length: count }, () => server.standIn.insertAnimal({ region, photos: 0 }))

test('a sync of several batches is one push, and the inbox is then trimmed', async () => {
  const pushesTo = recordPushes(server)
  const member = await subscriber(server, '서울특별시')
  const newsMidway = []
  server.services.sync.onChanges(async (_tx, { added }) => async () => {
    if (added.length > 0) newsMidway.push((await member.news()).count)
  })
  const animals = admit(1100, '서울특별시 강남구')
  await server.sync()

  expect(newsMidway.length).toBeGreaterThan(1)
  expect(new Set(newsMidway)).toEqual(new Set([0]))
  await expect
    .poll(() => pushesTo(member.id).map(push => numbersOf(push.notifications)), PATIENTLY)
    .toEqual([numbersOf(animals)])
  expect((await member.news()).count).toBe(1100)

  const inbox = await member.inbox()
  expect(numbersOf(inbox)).toEqual(numbersOf(animals))
  await server.services.alerts.inbox.trim()
  expect(await member.inbox()).toEqual(inbox.slice(0, 500))
  expect((await member.news()).count).toBe(500)
})

test('news is what is unread since the last that a device announced', async () => {
  const member = await subscriber(server, '부산광역시')
  const socket = await connect(server, member.token)
  const arrive = async () => {
    const heard = new Promise(resolve => socket.once('notification', resolve))
    admit(1, '부산광역시 해운대구')
    await server.sync()
    return heard
  }

  const first = await arrive()
  expect(await member.news()).toEqual({ count: 1, latest: first })
  expect(await member.news(first.id)).toEqual({ count: 0, latest: null })
  const second = await arrive()
  socket.close()
  expect(await member.news(first.id)).toEqual({ count: 1, latest: second })
  expect(await member.news(crypto.randomUUID())).toEqual({ count: 2, latest: second })

  await member.call('POST', `/notifications/${second.id}/read`)
  expect(await member.news()).toEqual({ count: 1, latest: first })
  expect((await member.call('GET', '/notifications')).body.unread).toBe(1)
  await member.call('POST', '/notifications/read')
  expect((await member.call('GET', '/notifications')).body.unread).toBe(0)
  expect((await member.call('GET', '/notifications?cursor=x')).body.error.code).toBe(
    'invalid_cursor'
  )
})

test('a push that the vendor refused is handed over again', async () => {
  const member = await subscriber(server, '대구광역시')
  const attempts = []
  server.services.alerts.delivery.setDispatcher(async pushes => {
    if (attempts.push(pushes) === 1) throw new Error('The vendor is down')
  })
  admit(1, '대구광역시 수성구')
  await server.sync()
  await expect.poll(() => attempts, PATIENTLY).toHaveLength(2)
  expect(attempts[1]).toEqual(attempts[0])
  expect(await member.inbox()).toHaveLength(1)
})

test('a refusal late in a large round repeats only its own share', async () => {
  await cloneSubscriber(server, await subscriber(server, '울산광역시'), 1200)
  const [taken, attempts] = [[], []]
  server.services.alerts.delivery.setDispatcher(async pushes => {
    if (attempts.push(pushes.length) === 2) throw new Error('The vendor is down')
    taken.push(...pushes.map(({ devices }) => devices[0].token))
  })
  admit(1, '울산광역시 남구')
  await server.sync()
  await expect.poll(() => attempts, PATIENTLY).toEqual([1000, 201, 201])
  expect(new Set(taken).size).toBe(1201)
})

test('notifications go after 90 days', async () => {
  const member = await subscriber(server, '대전광역시')
  admit(1, '대전광역시 유성구')
  await server.sync()
  for (const [days, left] of [
    [89, 1],
    [91, 0],
  ]) {
    daysAhead = days
    await server.services.alerts.inbox.trim()
    daysAhead = 0
    expect(await member.inbox()).toHaveLength(left)
  }
})
