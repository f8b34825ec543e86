import { addDays } from 'date-fns/addDays'
import { pino } from 'pino'
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest'
import { withoutVendors } from '../../../__tests__/support/loopback'
import { startTestServer } from '../../../__tests__/support/server'
import { socialSteps } from '../../../__tests__/support/social'
import { pendingUnlinks, socialLinks } from '../../../db/schema/account'
import { readConfig } from '../../../lib/config'

let server, social
let daysAhead = 0
const logLines = []
const fetched = vi.spyOn(globalThis, 'fetch')
afterAll(() => fetched.mockRestore())

beforeAll(async () => {
  const log = pino({}, { write: line => logLines.push(line) })
  server = await startTestServer({ synced: false, log, now: () => addDays(new Date(), daysAhead) })
  social = server.standIn.social
})
afterAll(() => server.close())

const join = (provider, subject, on = server) => socialSteps(on).signInWith(provider, { subject })
const owed = () => server.services.context.db.$count(pendingUnlinks)

async function leaveDuringOutage(provider, subject) {
  const member = await join(provider, subject)
  social.setDown(true)
  logLines.length = 0
  expect((await server.call('DELETE', '/me', member)).status).toBe(204)
  await expect.poll(() => logLines.join()).toContain('Could not unlink')
  social.setDown(false)
  expect((await server.call('GET', '/me', member)).status).toBe(401)
}

it("finishes a sign-up with Kakao's user call", async () => {
  await join('kakao', '1')
  expect(social.links.kakao.get('1')).toBe('linked')
})

it('keeps a refresh token only where nothing else can undo the link', async () => {
  for (const provider of ['kakao', 'google', 'apple']) await join(provider, '8')
  const links = await server.services.context.db.select().from(socialLinks)
  expect(links.filter(link => link.refreshToken)).toMatchObject([{ provider: 'apple' }])
})

it.each(['kakao', 'apple'])('undoes the link at %s with the account', async provider => {
  const member = await join(provider, '2')
  expect(social.links[provider].has('2')).toBe(true)
  await server.call('DELETE', '/me', member)
  await expect.poll(owed).toBe(0)
  expect(social.links[provider].has('2')).toBe(false)
})

it("unlinks at Kakao with the member's token when there is no admin key", async () => {
  const keyless = await startTestServer({ synced: false, env: { KAKAO_ADMIN_KEY: '' } })
  onTestFinished(() => keyless.close())
  const member = await join('kakao', '3', keyless)
  expect(keyless.standIn.social.links.kakao.size).toBe(1)
  await keyless.call('DELETE', '/me', member)
  await expect.poll(() => keyless.standIn.social.links.kakao.size).toBe(0)
})

it.each(['kakao', 'apple'])('deletes while %s is down, and unlinks later', async provider => {
  await leaveDuringOutage(provider, '4')
  expect(social.links[provider].has('4')).toBe(true)
  await server.services.accounts.sweep()
  expect([social.links[provider].has('4'), await owed()]).toEqual([false, 0])
})

it('spares the link of someone who has joined again meanwhile', async () => {
  await leaveDuringOutage('kakao', '5')
  await join('kakao', '5')
  await server.services.accounts.sweep()
  expect(social.links.kakao.get('5')).toBe('linked')
})

it('forgets a link that could not be undone for a week', async () => {
  await leaveDuringOutage('apple', '6')
  daysAhead = 7
  await server.services.accounts.sweep()
  expect([social.links.apple.has('6'), await owed()]).toEqual([true, 0])
})

it('stays on this machine, and starts no test server whose issuer is the default', async () => {
  await server.call('DELETE', '/me', await join('kakao', '7'))
  await expect.poll(owed).toBe(0)
  const hosts = fetched.mock.calls.map(([url]) => new URL(url).hostname)
  expect(new Set(hosts)).toEqual(new Set(['127.0.0.1']))

  const config = readConfig({ ...server.settings, KAKAO_ISSUER: '' })
  expect(() => withoutVendors(config)).toThrow('KAKAO_ISSUER')
})
