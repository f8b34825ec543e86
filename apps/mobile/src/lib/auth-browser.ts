import { APP_RETURN_URL } from '@adoption/shared'
import { openAuthSessionAsync } from 'expo-web-browser'

export interface IssuerAnswer {
  code: string
  verifier: string
}

export const returnTo: string = APP_RETURN_URL

/** Shows the issuer's page. It gives null when the user cancels or declines. */
export async function visitIssuer(url: string, verifier: string): Promise<IssuerAnswer | null> {
  const result = await openAuthSessionAsync(url, returnTo)
  const code = result.type === 'success' && new URL(result.url).searchParams.get('code')
  return code ? { code, verifier } : null
}

/** The answer to a visit that unloaded the app, which happens only on the web. */
export const takeAnswerAfterReload = (): IssuerAnswer | null => null
