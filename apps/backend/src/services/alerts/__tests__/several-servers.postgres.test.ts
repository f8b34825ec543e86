import { addDays, koreaDay } from '@adoption/shared'
import { ne } from 'drizzle-orm'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import {
  cloneSubscriber,
  numbersOf,
  PATIENTLY,
  recordPushes,
  subscriber,
} from '../../../__tests__/support/alerts'
import { connect } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import { notifications } from '../../../db/schema/alerts'
import { BATCH_SIZE } from '../../sync/writer'

async function start(options) {
  const server = await startTestServer(options)
  onTestFinished(server.close)
  return server
}

const pushed = pushes => pushes.flatMap(({ notifications }) => notifications)

async function isBlocking(client) {
  const { rowCount } = await client.query(
    'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))'
  )
  return rowCount > 0
}

/** Spawns a server, lets it run into a lock that this statement holds, and kills it there. */
async function killAtLock(server, statement, isFarEnough = () => true) {
  const holder = new pg.Client(server.settings.DATABASE_URL)
  await holder.connect()
  await holder.query('begin')
  await holder.query(statement)
  const doomed = await server.spawnAnother()
  await expect.poll(() => isBlocking(holder), PATIENTLY).toBe(true)
  await expect.poll(isFarEnough, PATIENTLY).toBeTruthy()
  await doomed.kill()
  await holder.end()
}

test('with two servers each alert is made once, pushed once and heard once on both', async () => {
  const today = koreaDay(new Date())
  const first = await start({ now: () => new Date(`${today}T12:00+09:00`) })
  const servers = [first, await first.startAnother()]
  const adopted = first.standIn.insertAnimal()
  const ending = first.standIn.insertAnimal({ noticeEnd: addDays(today, 2) })
  await first.sync()

  const pushesTo = recordPushes(...servers)
  const member = await subscriber(first, '서울특별시')
  const heard = []
  for (const server of servers) {
    const events = []
    const socket = await connect(server, member.token)
    onTestFinished(() => void socket.close())
    socket.on('notification', notification => events.push(notification))
    heard.push(events)
  }
  await member.heart(adopted)
  await member.heart(ending)
  first.standIn.setStatus(adopted.noticeNo, 'adopted')
  const all = numbersOf([adopted, ending, first.standIn.insertAnimal()])
  await Promise.all([...servers, ...servers].map(server => server.sync()))

  expect(numbersOf(await member.inbox())).toEqual(all)
  await expect.poll(() => heard.map(numbersOf), PATIENTLY).toEqual([all, all])
  await expect.poll(() => numbersOf(pushed(pushesTo(member.id))), PATIENTLY).toEqual(all)
})

test('kill -9 in the middle of writing a fan-out neither loses nor doubles an alert', async () => {
  const server = await start()
  const pushesTo = recordPushes(server)
  const [seoul, busan] = [
    await subscriber(server, '서울특별시'),
    await subscriber(server, '부산광역시'),
  ]
  await cloneSubscriber(server, busan, 300)
  const admit = (length, region) =>
    Array.from({ length }, () => server.standIn.insertAnimal({ region }))
  const before = admit(BATCH_SIZE.postgres)
  const middle = admit(1, '부산광역시 해운대구')
  const after = admit(100)

  const { db } = server.services.context
  const rowOfClone = async () =>
    (await db.select().from(notifications).where(ne(notifications.userId, seoul.id)).limit(1))[0]
  const lockBusan = { text: 'select from users where id = $1 for update', values: [busan.id] }
  await killAtLock(server, lockBusan, rowOfClone)
  // Some members' rows were written, and nobody was told.
  const written = await rowOfClone()
  const itsNews = () => server.services.alerts.inbox.news(written.userId)
  expect(await itsNews()).toMatchObject({ count: 0 })
  expect([await seoul.inbox(), await busan.inbox()]).toEqual([[], []])

  await server.sync()
  expect(await itsNews()).toMatchObject({ count: 1 })
  for (const [member, animals] of [
    [seoul, numbersOf([...before, ...after])],
    [busan, numbersOf(middle)],
  ]) {
    expect(numbersOf(await member.inbox())).toEqual(animals)
    await expect.poll(() => numbersOf(pushed(pushesTo(member.id))), PATIENTLY).toEqual(animals)
  }
})

test('a delivery that kill -9 cut short is taken up by another server', async () => {
  const server = await start()
  const pushesTo = recordPushes(server)
  const member = await subscriber(server, '서울특별시')
  const animals = numbersOf([server.standIn.insertAnimal()])
  await killAtLock(server, 'lock table device_tokens')
  expect(numbersOf(await member.inbox())).toEqual(animals)

  await server.sync()
  await expect.poll(() => numbersOf(pushed(pushesTo(member.id))), PATIENTLY).toEqual(animals)
  expect(numbersOf(await member.inbox())).toEqual(animals)
})

test('an account deleted during a fan-out does not fail the sync', async () => {
  const server = await start()
  const [leaving, staying] = [
    await subscriber(server, '서울특별시'),
    await subscriber(server, '서울특별시'),
  ]
  const { pool } = server.services.context.database
  const deleter = await pool.connect()
  await deleter.query('begin')
  await deleter.query('delete from users where id = $1', [leaving.id])
  const animals = numbersOf([server.standIn.insertAnimal()])
  const syncing = server.sync()
  await expect.poll(() => isBlocking(deleter), PATIENTLY).toBe(true)
  await deleter.query('commit')
  deleter.release()

  await syncing
  expect(numbersOf(await staying.inbox())).toEqual(animals)
})
