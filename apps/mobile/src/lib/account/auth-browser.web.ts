import type { FinishedVisit, Visit } from './auth-browser'

const KEY = 'social-sign-in'

export const returnTo = window.location.origin

// The whole page leaves, since pop-ups get blocked and an issuer may cut one off from its opener.
export function visitIssuer(url: string, visit: Visit): Promise<FinishedVisit> {
  sessionStorage.setItem(KEY, JSON.stringify(visit))
  window.location.assign(url)
  return Promise.resolve({ ...visit, code: null })
}

/** The issuer sends the browser straight to Sign-in. */
export const wasEndedDuringVisit = async () => false

export async function takeInterruptedVisit(): Promise<FinishedVisit | null> {
  const stored = sessionStorage.getItem(KEY)
  sessionStorage.removeItem(KEY)
  const code = new URLSearchParams(window.location.search).get('code')
  return stored ? { ...(JSON.parse(stored) as Visit), code } : null
}
