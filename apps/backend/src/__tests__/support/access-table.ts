import { randomUUID } from 'node:crypto'
import { APP_RETURN_URL, pathOf } from '@adoption/shared'
import { notifications } from '../../db/schema/alerts'
import { created, formOf, plainPhoto } from './feed'
import { requestCode } from './members'

const anyone = status => ({ guest: status, owner: status, other: status, operator: status })
const members = status => ({ guest: 401, owner: status, other: status, operator: 401 })
const ownerOnly = (status, other) => ({ ...members(status), other })
const operatorOnly = status => ({ ...anyone(401), operator: status })
/** A token that is no member's is refused, even where none is needed. */
const readers = { ...anyone(200), operator: 401 }

const post = async ({ owner }) => ({ params: { id: (await owner.post()).id } })
const onPost = body => async scene => ({ ...(await post(scene)), body })
const animal = ({ animal }) => ({ params: { noticeNo: animal.noticeNo } })

async function subscription({ owner, animal, round }) {
  const body = { regionCode: animal.regionCode, kind: ['all', 'dog', 'cat', 'other'][round] }
  return created(await owner.call('POST', '/subscriptions', body))
}

async function notification({ server, owner, animal: { noticeNo } }) {
  const words = { title: 'Adopted', body: '', sentAt: new Date() }
  const [row] = await server.services.context.db
    .insert(notifications)
    .values({ ...words, userId: owner.id, round: 0, type: 'statusChanged', noticeNo })
    .returning()
  return row
}

const asParams = make => async scene => ({ params: { id: (await make(scene)).id } })
const asSecret = make => async scene => ({ secret: (await make(scene)).id })

const social = { provider: 'google', returnTo: APP_RETURN_URL }

/** Goes through the issuer, up to its return to our server. */
async function fromIssuer({ server }) {
  const { url, verifier } = (await server.call('POST', '/auth/sign-in/social', { body: social }))
    .body
  server.standIn.social.signInAs({ subject: 'visitor' })
  const { headers } = await fetch(url, { redirect: 'manual' })
  const callback = new URL(headers.get('location'))
  return { callback, verifier, params: { provider: social.provider } }
}

/**
 * Each route's status for each caller, and how to prepare a valid call. What a call names belongs
 * to `owner`. A `secret` must be in the owner's answer and in nobody else's.
 */
export const accessTable: Record<string, [Record<string, number>, ((scene) => unknown)?]> = {
  'GET /about': [anyone(200)],
  'GET /healthz': [anyone(200)],
  'GET /readyz': [anyone(200)],
  'GET /regions': [anyone(200)],
  'GET /animals': [anyone(200)],
  'GET /animals/:noticeNo': [anyone(200), animal],
  'GET /photos/:noticeNo/:photoId': [anyone(200), ({ animal }) => ({ path: animal.imageUrls[0] })],
  'POST /animals/lookup': [anyone(200), scene => ({ body: { items: [animal(scene).params] } })],
  'GET /shelters/:id': [anyone(200), ({ animal }) => ({ params: { id: animal.shelterId } })],

  'GET /auth/methods': [anyone(200)],
  'POST /auth/email-otp/send-verification-otp': [
    anyone(200),
    () => ({ body: { email: `${randomUUID()}@example.com`, type: 'sign-in' } }),
  ],
  'POST /auth/sign-in/email-otp': [
    anyone(200),
    async ({ server }, email = 'visitor@example.com') => {
      await requestCode(server, email)
      return { body: { email, otp: await server.standIn.mailbox.codeFor(email) } }
    },
  ],
  'POST /auth/sign-in/social': [anyone(200), () => ({ body: social })],
  'GET /auth/callback/:provider': [
    anyone(303),
    scene =>
      fromIssuer(scene).then(({ callback }) => ({ path: callback.pathname + callback.search })),
  ],
  'POST /auth/callback/:provider': [
    anyone(303),
    scene =>
      fromIssuer(scene).then(({ callback, params }) => ({ params, form: callback.searchParams })),
  ],
  'POST /auth/sign-in/social/finish': [
    anyone(200),
    async scene => {
      const { callback, verifier } = await fromIssuer(scene)
      const { headers } = await fetch(callback, { redirect: 'manual' })
      return { body: { verifier, code: new URL(headers.get('location')).searchParams.get('code') } }
    },
  ],
  'POST /auth/sign-out': [members(200)],
  'GET /me': [members(200), ({ owner }) => ({ secret: owner.id })],
  'PATCH /me': [members(200), ({ owner }) => ({ body: { language: 'en' }, secret: owner.id })],
  'DELETE /me': [members(204)],

  'GET /wishlist': [
    members(200),
    async ({ owner, animal: { noticeNo } }) => {
      await owner.call('PUT', `/wishlist/${encodeURIComponent(noticeNo)}`)
      return { secret: noticeNo }
    },
  ],
  'PUT /wishlist/:noticeNo': [members(200), animal],
  'DELETE /wishlist/:noticeNo': [members(200), animal],
  'POST /wishlist/merge': [members(200), scene => ({ body: { items: [animal(scene).params] } })],

  'GET /subscriptions': [members(200), asSecret(subscription)],
  'POST /subscriptions': [
    members(201),
    ({ animal }) => ({ body: { regionCode: animal.regionCode } }),
  ],
  'DELETE /subscriptions/:id': [ownerOnly(204, 404), asParams(subscription)],
  'GET /alert-prefs': [members(200)],
  'PATCH /alert-prefs': [members(200), () => ({ body: { interestedAlerts: false } })],
  'GET /notifications': [members(200), asSecret(notification)],
  'GET /notifications/news': [members(200), asSecret(notification)],
  'POST /notifications/:id/read': [ownerOnly(204, 404), asParams(notification)],
  'POST /notifications/read': [members(204)],
  'POST /device-tokens': [members(204), () => ({ body: { token: 'device', platform: 'ios' } })],

  'POST /media': [
    members(201),
    async () => ({ form: formOf(await plainPhoto().jpeg().toBuffer()) }),
  ],
  'GET /media/:id': [
    anyone(200),
    async ({ owner }) => ({ path: (await owner.post()).imageUrls[0] }),
  ],
  'GET /posts': [readers],
  'GET /me/posts': [members(200), asSecret(({ owner }) => owner.post())],
  'GET /posts/:id': [readers, post],
  'POST /posts': [
    ownerOnly(201, 400),
    async ({ owner }) => ({ body: { imageUrls: [await owner.upload()] } }),
  ],
  'PATCH /posts/:id': [ownerOnly(200, 403), onPost({ text: 'Edited' })],
  'DELETE /posts/:id': [ownerOnly(204, 403), post],
  'POST /posts/:id/like': [members(200), onPost({ liked: true })],
  'GET /posts/:id/comments': [readers, post],
  'POST /posts/:id/comments': [members(201), onPost({ text: 'Lovely' })],
  'DELETE /posts/:id/comments/:commentId': [
    ownerOnly(204, 403),
    async ({ owner, other }) => {
      const { id, postId } = await owner.comment(await other.post())
      return { params: { id: postId, commentId: id } }
    },
  ],
  'POST /posts/:id/report': [members(204), onPost({ reason: 'spam' })],

  'GET /operator/reports': [operatorOnly(200)],
  'POST /operator/posts/:id/restore': [operatorOnly(204), post],
  'DELETE /operator/posts/:id': [operatorOnly(204), post],
  'GET /operator/status': [operatorOnly(200)],
  'POST /operator/sync': [operatorOnly(200)],
  'GET /operator/backup': [operatorOnly(200)],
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
  return { status: response.status, text: await response.text() }
}
