import type { IssuerAnswer } from './auth-browser'

const KEY = 'social-sign-in'

export const returnTo = window.location.origin

// The whole page leaves, since pop-ups get blocked and an issuer may cut one off from its opener.
export async function visitIssuer(url: string, verifier: string): Promise<IssuerAnswer | null> {
  sessionStorage.setItem(KEY, verifier)
  window.location.assign(url)
  return null
}

export function takeAnswerAfterReload(): IssuerAnswer | null {
  const verifier = sessionStorage.getItem(KEY)
  const code = new URLSearchParams(window.location.search).get('code')
  sessionStorage.removeItem(KEY)
  return verifier && code ? { code, verifier } : null
}
