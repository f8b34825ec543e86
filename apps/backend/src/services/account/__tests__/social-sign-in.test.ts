import { APP_RETURN_URL } from '@adoption/shared'
import { startStandIn } from '@adoption/stand-in'
import { eq } from 'drizzle-orm'
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest'
import { signIn } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import { nextAddress, socialSteps } from '../../../__tests__/support/social'
import { socialLinks } from '../../../db/schema/account'

let server, start, finish, authorize, signInWith
beforeAll(async () => {
  server = await startTestServer({ synced: false })
  ;({ start, finish, authorize, signInWith } = socialSteps(server))
})
afterAll(() => server.close())

describe('social sign-in', () => {
  it.each(['kakao', 'google', 'apple'])('works with %s, with no address', async provider => {
    const { link, byForm, ...answer } = await authorize(provider, { subject: 'first' })
    expect(link.href).toBe(`adoption://sign-in?code=${answer.code}`)
    expect(byForm).toBe(provider === 'apple')

    const { token, user } = (await finish(answer)).body
    expect((await server.call('GET', '/me', { token })).body).toEqual({
      ...user,
      nickname: null,
      email: null,
      provider,
      createdAt: expect.any(String),
    })
  })

  it('knows a member by provider and subject, and never by address', async () => {
    const email = 'same@example.com'
    const byMail = await signIn(server, email)
    const google = await signInWith('google', { subject: '7', email })
    const kakao = await signInWith('kakao', { subject: '7', email })
    const namesake = await signInWith('google', { subject: '8', email })
    expect(new Set([byMail.id, google.user.id, kakao.user.id, namesake.user.id]).size).toBe(4)

    const moved = await signInWith('google', { subject: '7', email: 'moved@example.com' })
    expect(moved.user.id).toBe(google.user.id)
    expect((await signIn(server, email)).id).toBe(byMail.id)
  })

  it('keeps the account when the issuer changes its address', async () => {
    const before = await startTestServer({ synced: false })
    const moved = await startStandIn({ animals: 1 })
    onTestFinished(() => Promise.all([before.close(), moved.close()]))
    const { user } = await socialSteps(before).signInWith('apple', { subject: '1' })
    await before.stop()
    const after = await before.startAnother({ APPLE_ISSUER: moved.settings.APPLE_ISSUER })
    const again = await socialSteps({ ...after, standIn: moved }).signInWith('apple', {
      subject: '1',
    })
    expect(again.user.id).toBe(user.id)
  })

  it('makes one account from two first sign-ins at once', async () => {
    const twin = { subject: 'twin' }
    const answers = [await authorize('kakao', twin), await authorize('kakao', twin)]
    const [one, two] = await Promise.all(answers.map(finish))
    expect(one.body.user.id).toBe(two.body.user.id)
  })

  it('takes a code once, and only from the app that started', async () => {
    const mine = await authorize('google', { subject: 'mine' })
    const other = await authorize('google', { subject: 'other' })
    for (const verifier of [other.verifier, 'guess']) {
      const { code } = await authorize('google', { subject: 'victim' })
      expect((await finish({ code, verifier })).body.error.code).toBe('social_failed')
    }
    expect((await finish(mine)).status).toBe(200)
    expect((await finish(mine)).body.error.code).toBe('social_failed')
  })

  it('returns to the app without a code when the user declines', async () => {
    const state = new URL((await start('kakao')).body.url).searchParams.get('state')
    const declined = `?error=access_denied&state=${state}`
    const link = await nextAddress(`${server.url}/auth/callback/kakao${declined}`)
    expect(link.href).toBe(APP_RETURN_URL)
    expect((await server.call('GET', `/auth/callback/google${declined}`)).status).toBe(400)
    expect((await server.call('GET', '/auth/callback/kakao?state=x&code=y')).status).toBe(400)
  })

  it('returns to the web build', async () => {
    const { link, code } = await authorize('google', { subject: 'web' }, server.url)
    expect(link.href).toBe(`${server.url}/app/sign-in?code=${code}`)
  })

  it.each(['https://example.com', 'http://localhost:1', 'other://sign-in', 'javascript:void(0)'])(
    'refuses to return to %s',
    async returnTo => expect((await start('google', returnTo)).status).toBe(400)
  )

  it('forgets the link with the account', async () => {
    const { token, user } = await signInWith('apple', { subject: 'leaver' })
    await server.call('DELETE', '/me', { token })
    const { db } = server.services.context
    expect(await db.$count(socialLinks, eq(socialLinks.subject, 'leaver'))).toBe(0)
    expect((await signInWith('apple', { subject: 'leaver' })).user.id).not.toBe(user.id)
  })

  it('fails alone when an issuer does not answer or is not set up', async () => {
    const env = { KAKAO_ISSUER: `${server.url}/no-issuer`, APPLE_CLIENT_ID: '' }
    const partial = await startTestServer({ env, synced: false })
    onTestFinished(() => partial.close())
    const { start } = socialSteps(partial)
    expect((await start('kakao')).body.error.code).toBe('social_failed')
    expect((await start('apple')).status).toBe(404)
    expect((await start('google')).status).toBe(200)
  })
})
