import { pino } from 'pino'
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest'
import { passAnHourOfLimits } from '../../../__tests__/support/limits'
import { requestCode, signIn, submitCode } from '../../../__tests__/support/members'
import { startTestServer } from '../../../__tests__/support/server'
import { sessions, signInCodes } from '../../../db/schema/account'

const DAY_MS = 86_400_000

let server
let clockAhead = 0
const logLines = []
const log = pino({ level: 'debug' }, { write: line => logLines.push(line) })

beforeAll(async () => {
  server = await startTestServer({
    synced: false,
    log,
    now: () => new Date(Date.now() + clockAhead),
  })
})
afterAll(() => server.close())

async function mailedCode(email, more) {
  await requestCode(server, email, more)
  return server.standIn.mailbox.codeFor(email)
}
const otherThan = code => (code === '000000' ? '000001' : '000000')
const outcome = ({ status, body }) => body.error?.code ?? status

describe('a code', () => {
  it('works once, and only for its address', async () => {
    const code = await mailedCode('once@example.com')
    expect(outcome(await submitCode(server, 'else@example.com', code))).toBe('wrong_code')
    expect(outcome(await submitCode(server, 'once@example.com', code))).toBe(200)
    expect(outcome(await submitCode(server, 'once@example.com', code))).toBe('wrong_code')
  })

  it('gives one session to several who bring it at once', async () => {
    const code = await mailedCode('race@example.com')
    const answers = await Promise.all(
      [1, 2, 3, 4].map(() => submitCode(server, 'race@example.com', code))
    )
    expect(answers.map(outcome).sort()).toEqual([200, 'wrong_code', 'wrong_code', 'wrong_code'])
  })

  it.each([
    [4, 200],
    [5, 'code_expired'],
  ])('after %i wrong tries gives %s', async (tries, expected) => {
    const email = `tries${tries}@example.com`
    const code = await mailedCode(email)
    for (let done = 0; done < tries; done++) await submitCode(server, email, otherThan(code))
    expect(outcome(await submitCode(server, email, code))).toBe(expected)
  })

  it('expires after ten minutes', async () => {
    const code = await mailedCode('slow@example.com')
    clockAhead += 10 * 60_000
    expect(outcome(await submitCode(server, 'slow@example.com', code))).toBe('code_expired')
  })

  it('ignores case, width and spaces, in the address and in itself', async () => {
    const { id } = await signIn(server, 'mina@example.com')
    await requestCode(server, ' Mina @Example.COM\n')
    const code = await server.standIn.mailbox.codeFor('mina@example.com')
    const spaced = ` ${code.slice(0, 3)} ${code.slice(3)}`
    expect((await submitCode(server, 'ＭＩＮＡ＠example.com', spaced)).body.user.id).toBe(id)
  })

  it('signs a Hangul domain in as the same account as its ASCII form', async () => {
    const spellings = [
      'bori@보호소.한국',
      'Bori@보호소.한국'.normalize('NFD'),
      'bori@XN--ON3B27FU7V.xn--3e0b707e',
    ]
    const users = []
    for (const [index, asked] of spellings.entries()) {
      const code = await mailedCode(asked)
      users.push((await submitCode(server, spellings.at(index - 1), code)).body.user)
    }
    expect(users).toMatchObject(Array(3).fill({ id: users[0].id, email: 'bori@보호소.한국' }))
  })

  it('outlives a resend that fails, and gives way to one that is sent', async () => {
    const { mailbox } = server.standIn
    const kept = await mailedCode('resend@example.com')
    mailbox.setDown(true)
    const resent = await requestCode(server, 'resend@example.com')
    mailbox.setDown(false)
    expect(outcome(resent)).toBe('mail_failed')
    expect(outcome(await submitCode(server, 'resend@example.com', kept))).toBe(200)

    const earlier = await mailedCode('resend@example.com')
    const later = await mailedCode('resend@example.com')
    expect(outcome(await submitCode(server, 'resend@example.com', earlier))).toBe('wrong_code')
    expect(outcome(await submitCode(server, 'resend@example.com', later))).toBe(200)
  })

  it.each([
    ['en', /is your sign-in code/],
    ['ko', /로그인 인증 코드/],
  ])('is mailed in %s', async (language, subject) => {
    await mailedCode(`${language}@example.com`, { language })
    expect(server.standIn.mailbox.messages[0].subject).toMatch(subject)
  })

  it('is in no answer, log line or table, nor is the token', async () => {
    const { db } = server.services.context
    const sent = await requestCode(server, 'secret@example.com')
    const code = await server.standIn.mailbox.codeFor('secret@example.com')
    const waiting = await db.select().from(signInCodes)
    const { token } = (await submitCode(server, 'secret@example.com', code)).body
    const seen = JSON.stringify([sent.body, logLines, waiting, await db.select().from(sessions)])
    expect(seen).not.toMatch(new RegExp(`\\b${code}\\b|${token}|secret@`))
  })
})

describe('asking for codes', () => {
  it.each([
    'a@example.com,b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'mina',
    '',
    'a@보호소',
    'a@xn--.kr',
    'a@보호소.kr/x',
  ])('refuses the address %j', async email =>
    expect(outcome(await requestCode(server, email))).toBe('invalid_request')
  )

  it('stops at five unused in an hour for one address, and spares its neighbours', async () => {
    const answers = await Promise.all(
      Array.from({ length: 8 }, () => requestCode(server, 'flood@example.com'))
    )
    expect(answers.map(({ status }) => status).sort()).toEqual([
      200, 200, 200, 200, 200, 429, 429, 429,
    ])
    expect(outcome(await requestCode(server, 'neighbour@example.com'))).toBe(200)
    await passAnHourOfLimits(server)
    expect(outcome(await requestCode(server, 'flood@example.com'))).toBe(200)
  })

  it('stops at 200 unused in an hour from one client', async () => {
    const { email } = server.services.accounts
    for (let batch = 0; batch < 10; batch++) {
      const sends = Array.from({ length: 20 }, (_, n) =>
        email.sendCode(`crowd${batch}.${n}@example.com`, 'en', 'one client')
      )
      await Promise.all(sends)
    }
    await expect(email.sendCode('late@example.com', 'en', 'one client')).rejects.toThrow(
      'limit of 200'
    )
    expect(outcome(await requestCode(server, 'late@example.com'))).toBe(200)
  })

  it('does not count codes that were used', async () => {
    const ids = new Set()
    for (let done = 0; done < 7; done++) ids.add((await signIn(server, 'often@example.com')).id)
    expect(ids.size).toBe(1)
  })

  it('takes any origin, and sets no cookie', async () => {
    const code = await mailedCode('web@example.com')
    const { status, headers } = await server.call('POST', '/auth/sign-in/email-otp', {
      body: { email: 'web@example.com', otp: code },
      headers: { origin: 'http://localhost:8081', cookie: 'other=1' },
    })
    expect([status, headers.get('set-cookie')]).toEqual([200, null])
  })

  it('reports a mail server that is down, and browsing goes on', async () => {
    const cutOff = await startTestServer({ synced: false })
    onTestFinished(() => cutOff.close())
    await cutOff.standIn.close()
    // More often than an address may ask, since a code that was not sent neither counts nor stays.
    for (let tries = 0; tries < 6; tries++) {
      expect(outcome(await requestCode(cutOff, 'a@example.com'))).toBe('mail_failed')
    }
    expect(await cutOff.services.context.db.$count(signInCodes)).toBe(0)
    expect(outcome(await cutOff.call('GET', '/about'))).toBe(200)
  })

  it('tells a refused recipient from an outage, and logs no address', async () => {
    server.standIn.mailbox.refuse('nobody@example.com')
    const sending = server.services.mailer.send({ to: 'nobody@example.com', text: 'Hello' })
    await expect(sending).rejects.toMatchObject({ code: 'mail_failed', refusal: 550 })
    expect(logLines.join()).not.toContain('nobody@')
  })

  it('says so when mail is not set up', async () => {
    const bare = await startTestServer({
      synced: false,
      env: { SMTP_URL: '', GOOGLE_CLIENT_ID: '' },
    })
    onTestFinished(() => bare.close())
    expect(outcome(await requestCode(bare, 'a@example.com'))).toBe('email_not_configured')
    expect((await bare.call('GET', '/auth/methods')).body).toEqual({
      email: false,
      social: ['kakao', 'apple'],
      mailboxUrl: null,
    })
  })
})

describe('a session', () => {
  it('ends at sign-out, while the same member stays signed in elsewhere', async () => {
    const phone = await signIn(server, 'two@example.com')
    const tablet = await signIn(server, 'two@example.com')
    await server.call('POST', '/auth/sign-out', phone)
    expect(outcome(await server.call('GET', '/me', phone))).toBe('unauthorized')
    expect(outcome(await server.call('GET', '/me', tablet))).toBe(200)
  })

  it('lasts 180 days from its last use', async () => {
    const used = await signIn(server, 'used@example.com')
    const idle = await signIn(server, 'idle@example.com')
    clockAhead += 179 * DAY_MS
    expect(outcome(await server.call('GET', '/me', used))).toBe(200)
    clockAhead += 2 * DAY_MS
    expect(outcome(await server.call('GET', '/me', used))).toBe(200)
    expect(outcome(await server.call('GET', '/me', idle))).toBe('unauthorized')
  })
})
