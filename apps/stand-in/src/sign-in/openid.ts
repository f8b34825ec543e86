import { Router, type RequestHandler } from 'express'
import type { JWK, MutableRedirectUri, MutableResponse, MutableToken } from 'oauth2-mock-server'

export interface Identity {
  subject: string
  email?: string
}

const DEMO_IDENTITIES: Record<string, Identity> = {
  kakao: { subject: 'kakao-demo' },
  google: { subject: 'google-demo', email: 'google-demo@example.com' },
  apple: { subject: 'apple-demo', email: 'apple-demo@example.com' },
}

// Making an RSA key is slow, so every stand-in of a process shares one.
let signingKey: Promise<JWK> | undefined

const claimsOf = ({ subject, email }: Identity) => ({
  sub: subject,
  ...(email && { email, email_verified: true }),
})

async function startIssuer(url: string, whoSignsIn: () => Identity) {
  const { JWKStore, OAuth2Issuer, OAuth2Service } = await import('oauth2-mock-server')
  const issuer = new OAuth2Issuer()
  issuer.url = url
  await issuer.keys.add(await (signingKey ??= new JWKStore().generate('RS256')))

  const byCode = new Map<unknown, Identity>()
  const byAuthorization = new Map<unknown, Identity>()
  const service = new OAuth2Service(issuer)

  service.on('beforeAuthorizeRedirect', (redirect: MutableRedirectUri) => {
    byCode.set(redirect.url.searchParams.get('code'), whoSignsIn())
  })
  service.on('beforeTokenSigning', (token: MutableToken, request) => {
    const identity = byCode.get(request.body.code)
    if (identity) Object.assign(token.payload, claimsOf(identity))
  })
  // The library would accept any code, any number of times.
  service.on('beforeResponse', (response: MutableResponse, request) => {
    const identity = byCode.get(request.body.code)
    byCode.delete(request.body.code)
    if (identity && response.body)
      byAuthorization.set(`Bearer ${response.body.access_token}`, identity)
    else Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } })
  })
  service.on('beforeUserinfo', (response: MutableResponse, request) => {
    const identity = byAuthorization.get(request.headers.authorization)
    if (identity) response.body = claimsOf(identity)
    else Object.assign(response, { statusCode: 401, body: { error: 'invalid_token' } })
  })
  return service.requestHandler
}

/** One issuer each for Kakao, Google and Apple under `baseUrl`, started on its first request. */
export function createOpenId(baseUrl: string) {
  const routes = Router()
  const settings: Record<string, string> = {}
  let next: Identity | undefined

  for (const [name, demoIdentity] of Object.entries(DEMO_IDENTITIES)) {
    const url = `${baseUrl}/${name}`
    const whoSignsIn = () => {
      const identity = next ?? demoIdentity
      next = undefined
      return identity
    }
    let handler: ReturnType<typeof startIssuer> | undefined
    const handle: RequestHandler = async (request, response) =>
      (await (handler ??= startIssuer(url, whoSignsIn)))(request, response)
    routes.use(`/${name}`, handle)

    const prefix = name.toUpperCase()
    settings[`${prefix}_CLIENT_ID`] = `stand-in-${name}`
    settings[`${prefix}_CLIENT_SECRET`] = `stand-in-${name}-secret`
    settings[`${prefix}_ISSUER`] = url
  }

  function signInAs(identity: Identity) {
    next = identity
  }

  return { routes, settings, signInAs }
}
