import { expect, onTestFinished, test } from 'vitest'
import { numbersOf, PATIENTLY, subscriber } from '../../../__tests__/support/alerts'
import { startTestServer } from '../../../__tests__/support/server'
import { storedData } from '../../../__tests__/support/stored-data'
import { BATCH_SIZE } from '../../sync/writer'

const totalOf = async ({ call }) => (await call('GET', '/facets')).body.total

test('kill -9 between storing animals and telling of them neither loses nor doubles an alert', async () => {
  const server = await startTestServer()
  onTestFinished(server.close)
  const member = await subscriber(server, '서울특별시')
  const listed = await totalOf(server)
  await server.stop()
  const arrived = []

  async function killAfterFirstBatch() {
    const before = listed + arrived.length
    for (let count = 0; count <= BATCH_SIZE.postgres; count++) {
      arrived.push(server.standIn.insertAnimal({ photos: 0 }))
    }
    const doomed = await server.spawnAnother()
    await expect.poll(() => totalOf(doomed), { ...PATIENTLY, interval: 5 }).toBeGreaterThan(before)
    await doomed.kill()
    return (await storedData(server.settings)).tables.pending_news.length
  }

  // What the dead server left is the proof that it died midway. On a busy machine a kill can be late.
  const untold = (await killAfterFirstBatch()) || (await killAfterFirstBatch())
  expect(untold).toBeGreaterThan(0)

  await server.restart()
  await server.sync()
  expect(await member.news()).toMatchObject({ count: arrived.length })
  expect(numbersOf(await member.inbox())).toEqual(numbersOf(arrived))
})
