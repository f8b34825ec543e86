import { socialProviders, type SocialProvider } from '@adoption/shared'
import { authorizationCodeRequest, createAuthorizationURL, validateToken } from 'better-auth/oauth2'
import { z } from 'zod'
import type { Context } from '../context'

const TIMEOUT_MS = 6000

const discoverySchema = z.object({
  issuer: z.string(),
  authorization_endpoint: z.url(),
  token_endpoint: z.url(),
  jwks_uri: z.url(),
  code_challenge_methods_supported: z.array(z.string()).default([]),
})

/** The values that tie an issuer's code and ID token to one sign-in. */
export interface Proofs {
  nonce: string
  codeVerifier: string
}

async function fetchJson(url: string, init?: RequestInit): Promise<unknown> {
  const signal = AbortSignal.timeout(TIMEOUT_MS)
  const response = await fetch(url, { ...init, redirect: 'error', signal })
  if (!response.ok) throw new Error(`${url} answered ${response.status}`)
  return response.json()
}

function createIssuer({ config, publicUrl }: Context, provider: SocialProvider) {
  const prefix = provider.toUpperCase() as Uppercase<SocialProvider>
  const clientId = config[`${prefix}_CLIENT_ID`]
  if (!clientId) return undefined
  const client = {
    options: { clientId, clientSecret: config[`${prefix}_CLIENT_SECRET`] },
    redirectURI: `${publicUrl}/auth/callback/${provider}`,
  }

  // Asked at each sign-in and not at start-up, so that an issuer's outage affects nothing else.
  async function discover() {
    const url = `${config[`${prefix}_ISSUER`]}/.well-known/openid-configuration`
    const found = discoverySchema.parse(await fetchJson(url))
    return { ...found, takesPkce: found.code_challenge_methods_supported.includes('S256') }
  }

  async function authorizationUrl(state: string, { nonce, codeVerifier }: Proofs) {
    const { authorization_endpoint, takesPkce } = await discover()
    const url = await createAuthorizationURL({
      ...client,
      id: provider,
      authorizationEndpoint: authorization_endpoint,
      scopes: ['openid'],
      state,
      nonce,
      codeVerifier: takesPkce ? codeVerifier : undefined,
      responseMode: provider === 'apple' ? 'form_post' : undefined,
    })
    return url.href
  }

  async function identify(code: string, { nonce, codeVerifier }: Proofs) {
    const { issuer, token_endpoint, jwks_uri, takesPkce } = await discover()
    const request = await authorizationCodeRequest({
      ...client,
      code,
      codeVerifier: takesPkce ? codeVerifier : undefined,
    })
    const tokens = await fetchJson(token_endpoint, { method: 'POST', ...request })
    const { id_token } = z.object({ id_token: z.string() }).parse(tokens)
    const { payload } = await validateToken(id_token, jwks_uri, {
      issuer,
      audience: clientId,
      clockTolerance: 60,
    })
    if (!payload.sub || payload.nonce !== nonce) {
      throw new Error('The ID token does not belong to this sign-in')
    }
    return { issuer, subject: payload.sub }
  }

  return { authorizationUrl, identify }
}

/** The OpenID Connect issuers that have a client id in the settings. */
export const createIssuers = (context: Context) =>
  new Map(
    socialProviders.flatMap(provider => {
      const issuer = createIssuer(context, provider)
      return issuer ? [[provider, issuer] as const] : []
    })
  )
