import { APP_RETURN_URL } from '@adoption/shared'
import { ApiError } from '../../../lib/api-error'

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]']

/** Whoever gets the code can finish a sign-in that they started, so it goes only to our own app. */
export function returnUrlFor(returnTo: string, publicUrl: string) {
  if (returnTo === APP_RETURN_URL) return returnTo
  const [wanted, own] = [new URL(returnTo), new URL(publicUrl)]
  const ownOrigins = [own.hostname, ...LOOPBACK_HOSTS].map(
    hostname => Object.assign(new URL(own), { hostname }).origin
  )
  if (ownOrigins.includes(wanted.origin)) return `${wanted.origin}/app/sign-in`
  throw new ApiError('invalid_request', `returnTo: must be ${APP_RETURN_URL} or ${own.origin}`)
}
