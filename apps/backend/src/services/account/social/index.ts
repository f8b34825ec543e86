import type { SocialProvider } from '@adoption/shared'
import { addMinutes } from 'date-fns/addMinutes'
import { and, eq, gt } from 'drizzle-orm'
import { socialAttempts, users } from '../../../db/schema/account'
import { ApiError } from '../../../lib/api-error'
import type { Context } from '../../context'
import { readProfile } from '../profiles'
import { digestOf, randomSecret } from '../secrets'
import type { Sessions } from '../sessions'
import type { Issuer } from './issuers'
import { linkMember } from './links'
import { returnUrlFor } from './return-url'

const ATTEMPT_MINUTES = 30

const keyOf = (state: string) => digestOf(`social-${state}`)

function theAttempt([attempt]: (typeof socialAttempts.$inferSelect)[]) {
  if (!attempt) throw new ApiError('social_failed', 'This sign-in is over. Start again in the app')
  return attempt
}

/**
 * The app that starts a sign-in gets a secret verifier, whose digest is the OAuth state. The
 * browser brings the issuer's one-time code back to the app, and only both together give a session.
 */
export function createSocialSignIn(context: Context, issuers: Issuer[], sessions: Sessions) {
  const { db, log, now, publicUrl } = context

  const openWith = (state: string) =>
    and(eq(socialAttempts.key, keyOf(state)), gt(socialAttempts.expiresAt, now()))

  function issuerOf(provider: SocialProvider) {
    const issuer = issuers.find(each => each.provider === provider)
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
    const attempt = {
      key: keyOf(state),
      provider,
      returnUrl: returnUrlFor(returnTo, publicUrl),
      nonce: randomSecret(),
      codeVerifier: randomSecret(),
      expiresAt: addMinutes(now(), ATTEMPT_MINUTES),
    }
    const url = await issuerOf(provider).authorizationUrl(state, attempt).catch(failure(provider))
    await db.insert(socialAttempts).values(attempt)
    return { url, verifier }
  }

  /** Where to send a browser that comes back from the issuer. */
  async function wayBack(
    provider: SocialProvider,
    { state, code }: { state: string; code?: string }
  ) {
    const attempt = theAttempt(await db.select().from(socialAttempts).where(openWith(state)))
    if (attempt.provider !== provider) throw new ApiError('social_failed', 'Wrong issuer')
    const url = new URL(attempt.returnUrl)
    if (code) url.searchParams.set('code', code)
    return url.href
  }

  async function finish(code: string, verifier: string) {
    const state = digestOf(verifier)
    const attempt = theAttempt(await db.delete(socialAttempts).where(openWith(state)).returning())
    const { provider } = attempt
    const identity = await issuerOf(provider).identify(code, attempt).catch(failure(provider))
    const memberId = await linkMember(db, provider, identity)
    return sessions.start(await readProfile(db, eq(users.id, memberId)))
  }

  return { start, wayBack, finish }
}
