import { APP_RETURN_URL } from '@adoption/shared'
import type { NavigationState } from '@react-navigation/native'
import { getLinkingURL } from 'expo-linking'
import { openAuthSessionAsync } from 'expo-web-browser'
import { readSecret, writeSecret } from '@/lib/platform/secret-storage'

export interface Visit {
  verifier: string
  /** The screens under Sign-in, for where the app is ended during the visit. */
  screensBelow: NavigationState['routes']
}

export interface FinishedVisit extends Visit {
  /** Null when the user cancelled or declined. */
  code: string | null
}

const KEY = 'social-sign-in'

export const returnTo: string = APP_RETURN_URL

const codeIn = (link: string) => new URL(link).searchParams.get('code')

// A keychain that fails costs only the way back into an app that was ended.
const keep = (visit: Visit | null) => writeSecret(KEY, JSON.stringify(visit)).catch(() => {})

/** Android may end the app while the browser is in front, so the visit is stored until it is over. */
export async function visitIssuer(url: string, visit: Visit): Promise<FinishedVisit> {
  await keep(visit)
  const result = await openAuthSessionAsync(url, returnTo).finally(() => keep(null))
  return { ...visit, code: result.type === 'success' ? codeIn(result.url) : null }
}

async function interruptedVisit(): Promise<FinishedVisit | null> {
  // `getInitialURL` misses the link that reaches a restored activity as a new intent.
  const link = getLinkingURL()
  if (!link?.startsWith(returnTo)) return null
  const visit = JSON.parse((await readSecret(KEY).catch(() => null)) ?? 'null') as Visit | null
  return visit && { ...visit, code: codeIn(link) }
}

/** Whether the issuer's link has launched the app, which must now open Sign-in to go on. */
export const wasEndedDuringVisit = async () => (await interruptedVisit()) !== null

/** Gives that visit, once. */
export async function takeInterruptedVisit() {
  const visit = await interruptedVisit()
  if (visit) await keep(null)
  return visit
}
