import { once } from 'node:events'
import { request } from 'node:http'
import { json } from 'node:stream/consumers'
import { afterAll, beforeAll, expect, test } from 'vitest'
import { joinFeed, plainPhoto } from '../../../__tests__/support/feed'
import { startTestServer } from '../../../__tests__/support/server'

const patiently = { timeout: 20_000 }

let server

beforeAll(async () => {
  server = await startTestServer({ synced: false })
})
afterAll(() => server.close())

/** Announces uploads and sends none of their bytes, so only a refusal can be answered. */
function announce({ token }, count, bytes) {
  const refusals = []
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=x',
    'content-length': bytes,
  }
  const requests = Array.from({ length: count }, () =>
    request(`${server.url}/media`, { method: 'POST', headers, agent: false })
      .on('response', response => refusals.push(response))
      .on('error', () => {})
  )
  for (const each of requests) each.flushHeaders()
  const abandon = () =>
    Promise.allSettled(
      requests.filter(each => !each.destroyed).map(each => once(each.destroy(), 'close'))
    )
  return { refusals, abandon }
}

test.each([
  ['small', 500_000, 32],
  ['large', 10_000_000, 6],
])(
  'of sixty %s uploads at once, those past the queue are refused unread',
  async (_, bytes, fit) => {
    const { refusals, abandon } = announce(await joinFeed(server), 60, bytes)
    await expect.poll(() => refusals.length, patiently).toBe(60 - fit)
    expect(refusals[0]).toMatchObject({ statusCode: 503 })
    expect(refusals[0].headers['retry-after']).toBe('5')
    expect((await json(refusals[0])).error.message).toContain('32 uploads or 64 MB is full')
    await abandon()

    // Every place that was abandoned is free again.
    const member = await joinFeed(server)
    const photo = await plainPhoto().jpeg().toBuffer()
    const send = async () => (await member.send(photo)).status
    await expect
      .poll(() => Promise.all(Array.from({ length: 32 }, send)), patiently)
      .toEqual(Array(32).fill(201))
  }
)
