import { api, pathOf } from '@adoption/shared'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { operate } from './support/cli'
import { failureOf, joinFeed } from './support/feed'
import { OPERATOR_TOKEN, startTestServer } from './support/server'

describe('any request', () => {
  let server

  beforeAll(async () => {
    server = await startTestServer({ synced: false })
  })
  afterAll(() => server.close())

  test.each([
    ['broken JSON', '{"items": [', {}, 400],
    ['no body', undefined, {}, 400],
    ['another media type', '{"items": []}', { 'content-type': 'text/plain' }, 400],
    ['an unknown charset', '{}', { 'content-type': 'application/json; charset=x' }, 400],
    ['broken gzip', '{}', { 'content-encoding': 'gzip' }, 400],
    ['deep nesting', '['.repeat(100_000) + ']'.repeat(100_000), {}, 400],
    ['over a megabyte', JSON.stringify({ items: 'x'.repeat(1024 * 1024) }), {}, 413],
    ['a byte-order mark', '\ufeff{"items": []}', {}, 200],
  ])('with %s gets its due answer', async (_, body, headers, status) => {
    const response = await fetch(`${server.url}/animals/lookup`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', ...headers },
      body,
    })
    expect(response.status).toBe(status)
    expect(await response.json()).toHaveProperty(status === 200 ? 'items' : 'error.requestId')
  })

  test('sent as a form is told which media type to use', async () => {
    const { body } = await server.call('POST', '/animals/lookup', { body: new FormData() })
    expect(body.error.message).toContain('Content-Type: application/json')
  })

  test('with very many mistakes is told only the first few', async () => {
    const body = { items: Array(100_000).fill(0) }
    const { error } = (await server.call('POST', '/animals/lookup', { body })).body
    expect(error.message).toMatch(/^items/)
    expect(error.message.length).toBeLessThan(1000)
  })

  test('with an unknown query parameter is told its name, unless links lead there', async () => {
    const member = await joinFeed(server)
    const tolerant = []
    for (const endpoint of Object.values(api)) {
      const token = endpoint.access === 'operator' ? OPERATOR_TOKEN : member.token
      const path = `${pathOf(endpoint)}?kinds=cat`
      const { status, body } = await server.call(endpoint.method.toUpperCase(), path, { token })
      if (body.error?.message === 'kinds: Unknown query parameter') expect(status).toBe(400)
      else tolerant.push(endpoint)
    }
    expect(tolerant).toEqual(expect.arrayContaining([api.getAnimalPhoto, api.returnFromIssuer]))
    for (const { path, produces } of tolerant) expect(produces, path).toMatch(/html|image/)
  })

  test('to an address that cannot be decoded is refused', async () => {
    expect(failureOf(await server.call('GET', '/animals/%E0%A4%A'))).toEqual([
      400,
      'invalid_request',
    ])
  })

  test('gets a request id and security headers', async () => {
    const { headers, body } = await server.call('GET', '/nowhere')
    expect(body.error).toMatchObject({ code: 'not_found', requestId: headers.get('x-request-id') })
    expect(headers.get('content-security-policy')).toBe("default-src 'none';frame-ancestors 'none'")
    expect(headers.get('x-content-type-options')).toBe('nosniff')
    const page = await server.call('GET', '/app/')
    expect(page.headers.get('content-security-policy')).toContain("script-src 'self';")
  })

  test('finds nothing of the demo', async () => {
    expect((await server.call('GET', '/about')).body.sampleData).toBe(false)
    expect((await server.call('GET', '/auth/methods')).body.mailboxUrl).toBeNull()
    expect((await server.call('GET', '/mailbox')).status).toBe(404)
  })
})

describe('the rate limit', () => {
  async function limitedServer(env) {
    const server = await startTestServer({
      synced: false,
      env: { RATE_LIMIT_PER_MINUTE: '2', ...env },
    })
    onTestFinished(() => server.close())
    return server
  }

  async function statusesFor(server, forwardedFor) {
    const statuses = []
    for (const value of forwardedFor) {
      const headers = { 'x-forwarded-for': value }
      statuses.push((await server.call('GET', '/about', { headers })).status)
    }
    return statuses
  }

  test('ignores a forwarding header when there is no proxy', async () => {
    const server = await limitedServer()
    const claimed = ['192.0.2.1', '192.0.2.2', '192.0.2.3']
    expect(await statusesFor(server, claimed)).toEqual([200, 200, 429])
    const refused = await server.call('GET', '/about')
    expect(refused.body.error.code).toBe('rate_limited')
    expect(refused.headers.get('retry-after')).toBe('60')
  })

  test('believes only what the proxy added', async () => {
    const server = await limitedServer({ TRUSTED_PROXIES: '1' })
    const oneClient = [1, 2, 3].map(claimed => `192.0.2.${claimed}, 198.51.100.7`)
    expect(await statusesFor(server, [...oneClient, '198.51.100.8'])).toEqual([200, 200, 429, 200])
  })

  test('counts an IPv6 network as one client', async () => {
    const server = await limitedServer({ TRUSTED_PROXIES: '1' })
    const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8::3', '2001:db8:1::1']
    expect(await statusesFor(server, addresses)).toEqual([200, 200, 429, 200])
  })

  test('neither counts nor stops health checks and the operator', async () => {
    const server = await limitedServer()
    const statusOf = async (path, token) => (await server.call('GET', path, { token })).status
    const statuses = []
    for (let round = 0; round < 4; round++) {
      expect([await statusOf('/healthz'), await statusOf('/readyz')]).toEqual([200, 200])
      expect(await statusOf('/operator/status', OPERATOR_TOKEN)).toBe(200)
      statuses.push(await statusOf('/operator/status', 'a-guess'))
    }
    expect(statuses).toEqual([401, 401, 429, 429])
    expect(await operate(server, ['reports'])).toMatchObject({ code: 0 })
  })

  test('gives photos ten times as much, apart from the calls', async () => {
    const server = await limitedServer()
    const statuses = []
    while (statuses.length < 21) statuses.push((await server.call('GET', '/media/x')).status)
    expect(statuses.indexOf(429)).toBe(20)
    expect((await server.call('GET', '/about')).status).toBe(200)
  })
})
