import type { SocialProvider } from '@adoption/shared'
import { refreshTokenGrant, tokenRevocation, type Configuration } from 'openid-client'
import type { Config } from '../../../lib/config'

export const TIMEOUT_SECONDS = 6

export interface Link {
  subject: string
  refreshToken: string | null
}

/** What a provider asks for beyond OpenID Connect. */
interface Vendor {
  parameters?: Record<string, string>
  completeSignUp?: (issuer: Configuration, accessToken: string) => Promise<void>
  /** Whether `unlink` needs it. No other refresh token is stored. */
  keepsRefreshToken?: boolean
  unlink?: (issuer: Configuration, link: Link) => Promise<void>
}

/** Kakao's API is where its `/v1/oidc/userinfo` is, so it follows `KAKAO_ISSUER` to any stand-in. */
async function callKakao(issuer: Configuration, path: string, authorization: string, form = {}) {
  const response = await fetch(new URL(`../..${path}`, issuer.serverMetadata().userinfo_endpoint), {
    method: 'POST',
    headers: { authorization },
    body: new URLSearchParams(form),
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_SECONDS * 1000),
  })
  await response.body?.cancel()
  if (!response.ok) throw new Error(`${path} answered ${response.status}`)
}

function refreshTokenOf({ refreshToken }: Link) {
  if (!refreshToken) throw new Error('No refresh token is stored for this account')
  return refreshToken
}

export const vendors = ({ KAKAO_ADMIN_KEY }: Config): Record<SocialProvider, Vendor> => ({
  kakao: {
    // Kakao unlinks a user a day after the first sign-in, unless the service has asked about them.
    completeSignUp: (issuer, token) => callKakao(issuer, '/v2/user/me', `Bearer ${token}`),
    keepsRefreshToken: !KAKAO_ADMIN_KEY,
    // The admin key comes first, since Kakao's refresh tokens expire long before our sessions.
    async unlink(issuer, link) {
      if (KAKAO_ADMIN_KEY) {
        const target = { target_id_type: 'user_id', target_id: link.subject }
        return callKakao(issuer, '/v1/user/unlink', `KakaoAK ${KAKAO_ADMIN_KEY}`, target)
      }
      const { access_token } = await refreshTokenGrant(issuer, refreshTokenOf(link))
      return callKakao(issuer, '/v1/user/unlink', `Bearer ${access_token}`)
    },
  },
  google: {},
  apple: {
    parameters: { response_mode: 'form_post' },
    keepsRefreshToken: true,
    unlink: (issuer, link) =>
      tokenRevocation(issuer, refreshTokenOf(link), { token_type_hint: 'refresh_token' }),
  },
})
