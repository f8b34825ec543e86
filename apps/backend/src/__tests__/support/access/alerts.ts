import { notifications } from '../../../db/schema/alerts'
import { created } from '../feed'
import { asParams, asSecret, members, ownerOnly } from './callers'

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

export const alertAccess = {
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
}
