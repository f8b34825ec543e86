import { createTransport } from 'nodemailer'
import { describe, expect, it } from 'vitest'
import { start } from './support'

describe('the mailbox', () => {
  const send = ({ SMTP_URL }, to, text) =>
    createTransport(SMTP_URL).sendMail({ from: 'app@example.com', to, subject: '로그인', text })

  it('hands out each code once, in order, and waits for the next', async () => {
    const { settings, mailbox } = await start()
    await send(settings, 'other@example.com', '코드 999999')
    await send(settings, 'Mina@example.com', '코드 111111')
    expect(await mailbox.codeFor('mina@example.com')).toBe('111111')
    const next = mailbox.codeFor('mina@example.com')
    await send(settings, 'mina@example.com', '코드 222222')
    expect(await next).toBe('222222')
    await expect(mailbox.codeFor('mina@example.com', 10)).rejects.toThrow('No sign-in code')
  })

  it('shows mail as JSON, and as text in a page', async () => {
    const { settings, mailbox } = await start()
    await send(settings, 'mina@example.com', '<b>123456</b>')
    expect((await (await fetch(mailbox.url)).json()).items).toMatchObject([{ code: '123456' }])
    const page = await fetch(mailbox.url, { headers: { Accept: 'text/html' } })
    expect(await page.text()).toContain('&lt;b&gt;123456&lt;/b&gt;')
  })
})

describe('social sign-in', () => {
  async function authorise(issuer) {
    const discovery = await (await fetch(`${issuer}/.well-known/openid-configuration`)).json()
    const request = new URLSearchParams({ response_type: 'code', redirect_uri: `${issuer}/back` })
    const { headers } = await fetch(`${discovery.authorization_endpoint}?${request}`, {
      redirect: 'manual',
    })
    const code = new URL(headers.get('location')).searchParams.get('code')
    const body = new URLSearchParams({ grant_type: 'authorization_code', code, client_id: 'app' })
    const redeem = () => fetch(discovery.token_endpoint, { method: 'POST', body })

    const tokens = await (await redeem()).json()
    const user = await fetch(discovery.userinfo_endpoint, {
      headers: { Authorization: `Bearer ${tokens.access_token}` },
    })
    const claims = JSON.parse(Buffer.from(tokens.id_token.split('.')[1], 'base64url').toString())
    return { claims, user: await user.json(), redeem }
  }

  it('signs in whoever was named, once, and otherwise the demo user', async () => {
    const { settings, social } = await start()
    social.signInAs({ subject: 'mina', email: 'mina@example.com' })
    const named = await authorise(settings.GOOGLE_ISSUER)
    expect(named.claims).toMatchObject({ iss: settings.GOOGLE_ISSUER, sub: 'mina', aud: 'app' })
    expect(named.user).toMatchObject({ sub: 'mina', email: 'mina@example.com' })
    expect((await authorise(settings.KAKAO_ISSUER)).user).toEqual({ sub: 'kakao-demo' })
  })

  it('refuses a code that was already used', async () => {
    const { redeem } = await authorise((await start()).settings.APPLE_ISSUER)
    expect((await redeem()).status).toBe(400)
  })
})
