import { Router, urlencoded, type Request } from 'express'
import type { JWK, MutableRedirectUri, MutableResponse, MutableToken } from 'oauth2-mock-server'

export interface Identity {
  subject: string
  email?: string
}

/** The subjects that have let the app in. A Kakao link is `incomplete` until the user call. */
export type Links = Map<string, 'incomplete' | 'linked'>

export const KAKAO_ADMIN_KEY = 'stand-in-kakao-admin-key'

// Making an RSA key is slow, so every stand-in of a process shares one.
let signingKey: Promise<JWK> | undefined

const claimsOf = ({ subject, email }: Identity) => ({
  sub: subject,
  ...(email && { email, email_verified: true }),
})

const formOf = (request: { body: unknown }) => (request.body ?? {}) as Record<string, string>

interface Options {
  name: string
  url: string
  links: Links
  whoSignsIn: () => Identity
}

export async function startIssuer({ name, url, links, whoSignsIn }: Options) {
  const { JWKStore, OAuth2Issuer, OAuth2Service } = await import('oauth2-mock-server')
  const issuer = new OAuth2Issuer()
  issuer.url = url
  await issuer.keys.add(await (signingKey ??= new JWKStore().generate('RS256')))
  const service = new OAuth2Service(issuer, { userinfo: '/v1/oidc/userinfo' })

  /** By code, refresh token or Authorization header. The library itself would accept any. */
  const holders = new Map<unknown, Identity>()
  const grantOf = (request: { body: unknown }) =>
    holders.get(formOf(request).code ?? formOf(request).refresh_token)
  const callerOf = ({ headers }: Pick<Request, 'headers'>) => holders.get(headers.authorization)

  service.on('beforeAuthorizeRedirect', (redirect: MutableRedirectUri) => {
    holders.set(redirect.url.searchParams.get('code'), whoSignsIn())
  })
  service.on('beforeTokenSigning', (token: MutableToken, request) => {
    const identity = grantOf(request)
    if (identity) Object.assign(token.payload, claimsOf(identity))
  })
  service.on('beforeResponse', (response: MutableResponse, request) => {
    const identity = grantOf(request)
    holders.delete(formOf(request).code)
    if (!identity || !response.body) {
      return void Object.assign(response, { statusCode: 400, body: { error: 'invalid_grant' } })
    }
    holders.set(`Bearer ${response.body.access_token}`, identity)
    holders.set(response.body.refresh_token, identity)
    if (links.has(identity.subject)) return
    links.set(identity.subject, name === 'kakao' ? 'incomplete' : 'linked')
  })
  service.on('beforeUserinfo', (response: MutableResponse, request) => {
    const identity = callerOf(request)
    if (identity) response.body = claimsOf(identity)
    else Object.assign(response, { statusCode: 401, body: { error: 'invalid_token' } })
  })
  service.on('beforeRevoke', (_response, request) => {
    const { token, client_secret } = formOf(request)
    const identity = holders.get(token)
    if (identity && client_secret) links.delete(identity.subject)
  })

  const kakaoApi = Router()
    .all('/v2/user/me', (request, response) => {
      const id = callerOf(request)?.subject
      if (!id) return void response.status(401).json({ code: -401 })
      links.set(id, 'linked')
      response.json({ id })
    })
    .post('/v1/user/unlink', (request, response) => {
      const { target_id_type, target_id } = formOf(request)
      const asAdmin = request.headers.authorization === `KakaoAK ${KAKAO_ADMIN_KEY}`
      const id = asAdmin && target_id_type === 'user_id' ? target_id : callerOf(request)?.subject
      if (!id) response.status(401).json({ code: -401 })
      else if (links.delete(id)) response.json({ id })
      else response.status(400).json({ code: -101 })
    })

  return Router().use(urlencoded(), name === 'kakao' ? kakaoApi : [], service.requestHandler)
}
