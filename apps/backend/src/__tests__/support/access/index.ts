import { pathOf } from '@adoption/shared'
import { accountAccess } from './account'
import { alertAccess } from './alerts'
import { browseAccess } from './browse'
import { feedAccess } from './feed'
import { operatorAccess } from './operator'
import { wishlistAccess } from './wishlist'

/**
 * Each route's status for each caller, and how to prepare a valid call. What a call names belongs
 * to `owner`. A `secret` must be in the owner's answer and in nobody else's.
 */
export const accessTable: Record<string, [Record<string, number>, ((scene) => unknown)?]> = {
  ...accountAccess,
  ...alertAccess,
  ...browseAccess,
  ...feedAccess,
  ...operatorAccess,
  ...wishlistAccess,
}

export async function sendAs(server, route, token, call) {
  const { path, params, body, form } = call
  const [method, pattern] = route.split(' ')
  const response = await fetch(server.url + (path ?? pathOf({ path: pattern }, params)), {
    method,
    redirect: 'manual',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(body && { 'content-type': 'application/json' }),
    },
    body: form ?? JSON.stringify(body),
  })
  const type = response.headers.get('content-type')
  return { status: response.status, type, text: await response.text() }
}
