import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { afterEach, expect, test, vi } from 'vitest'
import { joinFeed } from './support/feed'
import { connect } from './support/members'
import { OPERATOR_TOKEN, startTestServer } from './support/server'
import { storedData } from './support/stored-data'

const operator = { token: OPERATOR_TOKEN }
const eventually = check => vi.waitFor(check, { timeout: 40_000, interval: 20 })

let server

afterEach(() => server.close())

test('kill -9 during a sync loses nothing acknowledged, and the next start finishes it', async () => {
  server = await startTestServer()
  const { standIn } = server
  const member = await joinFeed(server)
  const [animal] = (await server.call('GET', '/animals')).body.items
  await server.stop()
  for (let count = 0; count < 3000; count++) standIn.insertAnimal()

  const doomed = await server.spawnAnother()
  const path = `/wishlist/${encodeURIComponent(animal.noticeNo)}`
  expect((await doomed.call('PUT', path, member)).status).toBe(200)
  await eventually(async () => {
    const { progress } = (await doomed.call('GET', '/operator/status', operator)).body
    expect(progress?.added).toBeGreaterThan(0)
  })
  await doomed.kill()
  const { length: stored } = (await storedData(server.settings)).tables.animals
  expect(stored).toBeGreaterThan(60)
  expect(stored).toBeLessThan(standIn.animals().length)

  const revived = await server.spawnAnother()
  await eventually(async () => {
    const { total } = (await revived.call('GET', '/animals?stage=any')).body
    expect(total).toBe(standIn.animals().length)
  })
  const { items } = (await revived.call('GET', '/wishlist', member)).body
  expect(items).toMatchObject([{ noticeNo: animal.noticeNo }])
  const again = await revived.call('POST', '/operator/sync', operator)
  expect(again.body).toMatchObject({ added: 0, updated: 0 })
})

test('SIGTERM finishes a request in flight, whatever sockets and syncs are open', async () => {
  server = await startTestServer()
  const { token } = await joinFeed(server)
  await server.stop()
  server.standIn.setFault({ kind: 'hang' })
  const child = await server.spawnAnother()
  await connect(child, token)

  const inFlight = request(`${child.url}/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  })
  await once(inFlight, 'continue')
  const exited = child.kill('SIGTERM')
  await eventually(() => expect(fetch(`${child.url}/healthz`)).rejects.toThrow())
  const [response] = await once(inFlight.end('{"nickname": "Last word"}'), 'response')

  expect(await json(response)).toMatchObject({ nickname: 'Last word' })
  expect(await exited).toEqual([0, null])
  expect(child.output.filter(line => !line.startsWith('{"level":30'))).toEqual([])
})
