import { randomUUID } from 'node:crypto'
import { APP_RETURN_URL } from '@adoption/shared'
import { requestCode } from '../members'
import { anyone, members } from './callers'

const social = { provider: 'google', returnTo: APP_RETURN_URL }

/** Goes through the issuer, up to its return to our server. */
async function fromIssuer({ server }) {
  const { url, verifier } = (await server.call('POST', '/auth/sign-in/social', { body: social }))
    .body
  server.standIn.social.signInAs({ subject: 'visitor' })
  const { headers } = await fetch(url, { redirect: 'manual' })
  const callback = new URL(headers.get('location'))
  return { callback, verifier, params: { provider: social.provider } }
}

export const accountAccess = {
  'GET /auth/methods': [anyone(200)],
  'POST /auth/email-otp/send-verification-otp': [
    anyone(200),
    () => ({ body: { email: `${randomUUID()}@example.com`, type: 'sign-in' } }),
  ],
  'POST /auth/sign-in/email-otp': [
    anyone(200),
    async ({ server }, email = 'visitor@example.com') => {
      await requestCode(server, email)
      return { body: { email, otp: await server.standIn.mailbox.codeFor(email) } }
    },
  ],
  'POST /auth/sign-in/social': [anyone(200), () => ({ body: social })],
  'GET /auth/callback/:provider': [
    anyone(303),
    scene =>
      fromIssuer(scene).then(({ callback }) => ({ path: callback.pathname + callback.search })),
  ],
  'POST /auth/callback/:provider': [
    anyone(303),
    scene =>
      fromIssuer(scene).then(({ callback, params }) => ({ params, form: callback.searchParams })),
  ],
  'POST /auth/sign-in/social/finish': [
    anyone(200),
    async scene => {
      const { callback, verifier } = await fromIssuer(scene)
      const { headers } = await fetch(callback, { redirect: 'manual' })
      return { body: { verifier, code: new URL(headers.get('location')).searchParams.get('code') } }
    },
  ],
  'POST /auth/sign-out': [members(200)],
  'GET /me': [members(200), ({ owner }) => ({ secret: owner.id })],
  'PATCH /me': [members(200), ({ owner }) => ({ body: { language: 'en' }, secret: owner.id })],
  'GET /me/export': [members(200), ({ owner }) => ({ secret: owner.id })],
  'DELETE /me': [members(204)],
  'GET /terms': [anyone(200)],
  'GET /privacy': [anyone(200)],
  'GET /help': [anyone(200)],
}
