import { randomBytes, randomUUID } from 'node:crypto'
import { APP_RETURN_URL, type SocialProvider } from '@adoption/shared'
import { and, eq, sql } from 'drizzle-orm'
import { ApiError } from '../../lib/api-error'
import type { Context } from '../context'
import { socialLinks, users } from '../../db/schema/account'
import type { Auth } from './auth'
import { digestOf } from './digest'
import { createIssuers, type Proofs } from './issuers'
import type { Sessions } from './sessions'

const ATTEMPT_MS = 30 * 60_000
const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]']

interface Attempt extends Proofs {
  provider: SocialProvider
  returnUrl: string
}

const randomSecret = () => randomBytes(32).toString('base64url')
const keyOf = (state: string) => `social-${state}`

function attemptIn(stored: { value: string } | null) {
  if (!stored) throw new ApiError('social_failed', 'This sign-in is over. Start again in the app')
  return JSON.parse(stored.value) as Attempt
}

/** Whoever gets the code can finish a sign-in that they started, so it goes only to our own app. */
function returnUrlFor(returnTo: string, publicUrl: string) {
  if (returnTo === APP_RETURN_URL) return returnTo
  const [wanted, own] = [new URL(returnTo), new URL(publicUrl)]
  const ownOrigins = [own.hostname, ...LOOPBACK_HOSTS].map(
    hostname => Object.assign(new URL(own), { hostname }).origin
  )
  if (ownOrigins.includes(wanted.origin)) return `${wanted.origin}/app/sign-in`
  throw new ApiError('invalid_request', `returnTo: must be ${APP_RETURN_URL} or ${own.origin}`)
}

/**
 * The app that starts a sign-in gets a secret verifier, whose digest is the OAuth state. The
 * browser brings the issuer's one-time code back to the app, and only both together give a session.
 */
export async function createSocialSignIn(context: Context, auth: Auth, sessions: Sessions) {
  const { db, log, publicUrl } = context
  const { internalAdapter: store } = await auth.$context
  const issuers = createIssuers(context)

  function issuerOf(provider: SocialProvider) {
    const issuer = issuers.get(provider)
    if (!issuer) throw new ApiError('not_found', `Sign-in with ${provider} is not set up`)
    return issuer
  }

  // Only the message is logged, since an error about a token carries its claims.
  const failure = (provider: SocialProvider) => (error: Error) => {
    log.warn({ provider, reason: error.message }, 'A social sign-in failed')
    throw new ApiError('social_failed', `Could not sign in with ${provider}`)
  }

  async function start(provider: SocialProvider, returnTo: string) {
    const verifier = randomSecret()
    const state = digestOf(verifier)
    const attempt: Attempt = {
      provider,
      returnUrl: returnUrlFor(returnTo, publicUrl),
      nonce: randomSecret(),
      codeVerifier: randomSecret(),
    }
    const url = await issuerOf(provider).authorizationUrl(state, attempt).catch(failure(provider))
    await store.createVerificationValue({
      identifier: keyOf(state),
      value: JSON.stringify(attempt),
      // better-auth compares it with the system's clock.
      expiresAt: new Date(Date.now() + ATTEMPT_MS),
    })
    return { url, verifier }
  }

  /** Where to send a browser that comes back from the issuer. */
  async function wayBack(provider: SocialProvider, returned: { state: string; code?: string }) {
    const attempt = attemptIn(await store.findVerificationValue(keyOf(returned.state)))
    if (attempt.provider !== provider) throw new ApiError('social_failed', 'Wrong issuer')
    const url = new URL(attempt.returnUrl)
    if (returned.code) url.searchParams.set('code', returned.code)
    return url.href
  }

  const memberIdOf = ({ issuer, subject }: { issuer: string; subject: string }) =>
    db.transaction(async tx => {
      await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${subject}))`)
      const [link] = await tx
        .select({ userId: socialLinks.userId })
        .from(socialLinks)
        .where(and(eq(socialLinks.providerId, issuer), eq(socialLinks.accountId, subject)))
      if (link) return link.userId
      const userId = randomUUID()
      await tx.insert(users).values({ id: userId })
      await tx
        .insert(socialLinks)
        .values({ id: randomUUID(), userId, providerId: issuer, accountId: subject })
      return userId
    })

  async function finish(code: string, verifier: string) {
    const attempt = attemptIn(await store.consumeVerificationValue(keyOf(digestOf(verifier))))
    const { provider } = attempt
    const identity = await issuerOf(provider).identify(code, attempt).catch(failure(provider))
    const { token } = await store.createSession(await memberIdOf(identity))
    return sessions.activate(token)
  }

  return { providers: [...issuers.keys()], start, wayBack, finish }
}
