import { expect, onTestFinished, test } from 'vitest'
import { alertsOf, PATIENTLY, subscriber } from '../../../__tests__/support/alerts'
import { startTestServer } from '../../../__tests__/support/server'

const ANIMALS = 1000

test('kill -9 as soon as the first alerts are stored neither loses nor doubles one', async () => {
  const server = await startTestServer()
  onTestFinished(server.close)
  const member = await subscriber(server, '서울특별시')
  await server.stop()
  for (let count = 0; count < ANIMALS; count++) server.standIn.insertAnimal({ photos: 0 })

  const doomed = await server.spawnAnother()
  await expect.poll(alertsOf(doomed, member).inbox, { ...PATIENTLY, interval: 5 }).not.toEqual([])
  await doomed.kill()

  await server.restart()
  await server.sync()
  await expect.poll(member.news, PATIENTLY).toMatchObject({ count: ANIMALS })
  expect(new Set((await member.inbox()).map(({ noticeNo }) => noticeNo)).size).toBe(ANIMALS)
})
