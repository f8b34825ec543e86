import { MAX_SUBSCRIPTIONS } from '@adoption/shared'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { newMember, PATIENTLY, recordPushes, regionCode } from '../../../__tests__/support/alerts'
import { connect } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import * as tables from '../../../db/schema/alerts'

let server, seoul

beforeAll(async () => {
  server = await startTestServer()
  seoul = await regionCode(server, '서울특별시')
})
afterAll(() => server.close())

const outcomes = answers => answers.map(({ status, body }) => body.error?.code ?? status).sort()

async function admit(animal) {
  const row = server.standIn.insertAnimal(animal)
  await server.sync()
  return row
}

test('a region alert is added, listed and removed', async () => {
  const member = await newMember(server)
  const { status, body } = await member.subscribe(seoul, 'cat')
  expect(status).toBe(201)
  expect(body).toMatchObject({ regionCode: seoul, kind: 'cat', active: true })
  expect((await member.call('GET', '/subscriptions')).body.items).toEqual([body])

  expect((await member.call('DELETE', `/subscriptions/${body.id}`)).status).toBe(204)
  expect((await member.call('GET', '/subscriptions')).body.items).toEqual([])
  expect(outcomes([await member.subscribe('0000000', 'cat')])).toEqual(['unknown_region'])
})

test('the same search is a duplicate in any order, and in the form of a region alert', async () => {
  const member = await newMember(server)
  const add = filter => member.call('POST', '/subscriptions', { filter })
  const added = await add({
    colour: ['white', 'black'],
    q: 'Small poodle',
    near: seoul,
    withinKm: 40,
  })
  expect(added.body).toMatchObject({
    filter: { colour: ['black', 'white'] },
    regionCode: seoul,
    kind: 'all',
  })
  await member.subscribe(seoul, 'cat')

  const repeats = [
    await add({
      withinKm: 40,
      near: seoul,
      q: 'poodle  small',
      colour: ['black', 'white', 'black'],
    }),
    await add({ region: [seoul], kind: 'cat', sort: 'endingSoon', tag: [] }),
  ]
  expect(outcomes(repeats)).toEqual(['subscription_exists', 'subscription_exists'])
})

test('a search that makes no sense is refused with its cause', async () => {
  const member = await newMember(server)
  for (const [body, cause] of [
    [{}, 'regionCode'],
    [{ filter: {}, regionCode: seoul }, 'either'],
    [{ filter: { kinds: 'cat' } }, 'kinds'],
    [{ filter: { colour: ['mauve'] } }, 'colour'],
    [{ filter: { withinKm: 40 } }, 'near'],
    [{ filter: { region: ['0000000'] } }, '0000000'],
    [{ filter: { breed: ['unicorn'] } }, 'unicorn'],
  ]) {
    expect(await member.call('POST', '/subscriptions', body)).toMatchObject({
      status: 400,
      body: { error: { message: expect.stringContaining(cause) } },
    })
  }
})

test("an alert's search is replaced, unless another alert has the new one", async () => {
  const member = await newMember(server)
  const { id } = (await member.subscribe(seoul, 'dog')).body
  await member.subscribe(seoul, 'other')
  const edit = kind =>
    member.call('PUT', `/subscriptions/${id}`, { filter: { region: [seoul], kind } })
  expect(outcomes([await edit('cat'), await edit('cat'), await edit('other')])).toEqual([
    200,
    200,
    'subscription_exists',
  ])

  server.standIn.insertAnimal({ kind: 'dog' })
  const { noticeNo } = await admit({ kind: 'cat' })
  expect(await member.inbox()).toMatchObject([{ noticeNo }])
})

test('simultaneous requests make no duplicate', async () => {
  const member = await newMember(server)
  const answers = await Promise.all([1, 2, 3].map(() => member.subscribe(seoul, 'dog')))
  expect(outcomes(answers)).toEqual([201, 'subscription_exists', 'subscription_exists'])
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(2)
})

test('simultaneous requests do not pass the limit', async () => {
  const member = await newMember(server)
  const regions = (await server.call('GET', '/regions')).body.items.slice(0, MAX_SUBSCRIPTIONS + 5)
  const answers = await Promise.all(regions.map(({ code }) => member.subscribe(code, 'all')))
  expect(outcomes(answers)).toEqual([
    ...Array(MAX_SUBSCRIPTIONS).fill(201),
    ...Array(5).fill('subscription_limit'),
  ])
})

test('interested-animal alerts are on until they are switched off', async () => {
  const [member, other] = [await newMember(server), await newMember(server)]
  await member.call('PATCH', '/alert-prefs', { interestedAlerts: false })
  expect((await member.call('GET', '/alert-prefs')).body).toMatchObject({ interestedAlerts: false })
  expect((await other.call('GET', '/alert-prefs')).body).toEqual({
    interestedAlerts: true,
    mailAlerts: false,
    mailAvailable: true,
  })
  expect((await member.call('PATCH', '/alert-prefs', {})).status).toBe(400)
})

test('a device token follows the last sign-in, is replaced by a new one, and goes at sign-out', async () => {
  const pushesTo = recordPushes(server)
  const [first, second] = [await newMember(server), await newMember(server)]
  await first.subscribe(seoul, 'dog')
  await second.subscribe(seoul, 'cat')
  await first.addDevice('shared-phone')
  await second.addDevice('stale')
  await second.addDevice('shared-phone')

  server.standIn.insertAnimal({ kind: 'dog' })
  const { noticeNo } = await admit({ kind: 'cat' })
  await expect
    .poll(() => pushesTo('shared-phone'), PATIENTLY)
    .toMatchObject([
      { devices: [{ token: 'shared-phone', platform: 'ios' }], notifications: [{ noticeNo }] },
    ])

  await second.call('POST', '/auth/sign-out', {})
  expect(await server.services.context.db.$count(tables.deviceTokens)).toBe(0)
})

test("a member can neither read nor change another's alerts, nor hear their events", async () => {
  const [owner, stranger] = [await newMember(server), await newMember(server)]
  const subscription = (await owner.subscribe(seoul, 'dog')).body
  const own = (await stranger.subscribe(await regionCode(server, '부산광역시'), 'dog')).body
  const socket = await connect(server, stranger.token)
  const heard = []
  socket.on('notification', ({ noticeNo }) => heard.push(noticeNo))

  await admit()
  const { noticeNo } = await admit({ region: '부산광역시 해운대구' })
  await expect.poll(() => heard, PATIENTLY).toEqual([noticeNo])
  socket.close()

  const [notification] = await owner.inbox()
  const attempts = [
    await stranger.call('DELETE', `/subscriptions/${subscription.id}`),
    await stranger.call('POST', `/notifications/${notification.id}/read`),
  ]
  await stranger.call('POST', '/notifications/read')
  expect(outcomes(attempts)).toEqual(['not_found', 'not_found'])
  expect(await stranger.inbox()).toMatchObject([{ noticeNo }])
  expect(
    (await stranger.call('GET', `/notifications?cursor=${notification.id}`)).body.items
  ).toEqual([])
  expect((await stranger.call('GET', '/subscriptions')).body.items).toEqual([own])
  expect((await owner.call('GET', '/subscriptions')).body.items).toEqual([subscription])
  expect(await owner.inbox()).toMatchObject([{ id: notification.id, read: false }])
})

test.each(['/subscriptions', '/alert-prefs', '/notifications', '/notifications/news'])(
  'a guest is refused %s',
  async path => expect((await server.call('GET', path)).status).toBe(401)
)

test('deleting an account leaves nothing of its alerts', async () => {
  const { db } = server.services.context
  const member = await newMember(server)
  await member.subscribe(seoul, 'all')
  await member.addDevice('leaving')
  await member.call('PATCH', '/alert-prefs', { interestedAlerts: true })
  await admit()
  const traces = () =>
    Promise.all(
      [tables.subscriptions, tables.alertPrefs, tables.notifications, tables.deviceTokens].map(
        async table =>
          (await db.select().from(table)).filter(
            row => row.userId === member.id || row.token === 'leaving'
          ).length
      )
    )
  expect(await traces()).toEqual([1, 1, 1, 1])
  await member.call('DELETE', '/me')
  expect(await traces()).toEqual([0, 0, 0, 0])
})
