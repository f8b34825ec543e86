import { socialProviders, type SocialProvider } from '@adoption/shared'
import * as openId from 'openid-client'
import type { Context } from '../../context'
import { TIMEOUT_SECONDS, vendors, type Link } from './vendors'

/** The values that tie an issuer's code and ID token to one sign-in. */
interface Proofs {
  nonce: string
  codeVerifier: string
}

function createIssuer({ config, log, publicUrl }: Context, provider: SocialProvider) {
  const prefix = provider.toUpperCase() as Uppercase<SocialProvider>
  const clientId = config[`${prefix}_CLIENT_ID`]
  if (!clientId) return undefined
  const vendor = vendors(config)[provider]
  const client = { client_secret: config[`${prefix}_CLIENT_SECRET`], [openId.clockTolerance]: 60 }
  const redirectUri = `${publicUrl}/auth/callback/${provider}`
  // Given the document's own address, the library accepts whichever issuer it names.
  const document = new URL(`${config[`${prefix}_ISSUER`]}/.well-known/openid-configuration`)
  const execute = [openId.enableNonRepudiationChecks]
  if (document.protocol === 'http:') execute.push(openId.allowInsecureRequests)

  // Asked each time and not at start-up, so that an issuer's outage affects nothing else.
  const discover = () =>
    openId.discovery(document, clientId, client, undefined, { execute, timeout: TIMEOUT_SECONDS })

  async function authorizationUrl(state: string, { nonce, codeVerifier }: Proofs) {
    const issuer = await discover()
    return openId.buildAuthorizationUrl(issuer, {
      ...vendor.parameters,
      redirect_uri: redirectUri,
      scope: 'openid',
      state,
      nonce,
      ...(issuer.serverMetadata().supportsPKCE() && {
        code_challenge: await openId.calculatePKCECodeChallenge(codeVerifier),
        code_challenge_method: 'S256',
      }),
    }).href
  }

  async function identify(code: string, { nonce, codeVerifier }: Proofs) {
    const issuer = await discover()
    const metadata = issuer.serverMetadata()
    // The app hands over only the code. Each provider's own callback has shown where that came from.
    const returned = new URLSearchParams({ code, iss: metadata.issuer })
    const tokens = await openId.authorizationCodeGrant(
      issuer,
      new URL(`?${returned}`, redirectUri),
      {
        expectedNonce: nonce,
        pkceCodeVerifier: metadata.supportsPKCE() ? codeVerifier : undefined,
      }
    )
    const subject = tokens.claims()?.sub
    if (!subject) throw new Error('The ID token names nobody')
    await vendor
      .completeSignUp?.(issuer, tokens.access_token)
      .catch((err: unknown) => log.warn({ err, provider }, 'Could not complete a sign-up'))
    const refreshToken = (vendor.keepsRefreshToken && tokens.refresh_token) || null
    return { issuer: metadata.issuer, subject, refreshToken }
  }

  const unlink = async (link: Link) => vendor.unlink?.(await discover(), link)

  return { provider, authorizationUrl, identify, unlink }
}

/** The OpenID Connect issuers that have a client id in the settings. */
export const createIssuers = (context: Context) =>
  socialProviders.flatMap(provider => createIssuer(context, provider) ?? [])

export type Issuer = ReturnType<typeof createIssuers>[number]
