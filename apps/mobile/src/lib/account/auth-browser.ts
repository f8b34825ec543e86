import { APP_RETURN_URL } from '@adoption/shared'
import type { NavigationState } from '@react-navigation/native'
import { openAuthSessionAsync } from 'expo-web-browser'

export interface Visit {
  url: string
  verifier: string
  /** The screens under Sign-in, for where the visit unloads the app. */
  screensBelow: NavigationState['routes']
}

export interface FinishedVisit extends Visit {
  /** Null when the user cancelled or declined. */
  code: string | null
}

export const returnTo: string = APP_RETURN_URL

export async function visitIssuer(visit: Visit): Promise<FinishedVisit> {
  const result = await openAuthSessionAsync(visit.url, returnTo)
  const code = result.type === 'success' ? new URL(result.url).searchParams.get('code') : null
  return { ...visit, code }
}

/** The visit that unloaded the app, which happens only on the web. */
export const takeVisitAfterReload = (): FinishedVisit | null => null
