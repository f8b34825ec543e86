import { alertPrefs } from '../../../db/schema/alerts'
import { prepareRound } from '../../../services/alerts/round'
import { created } from '../feed'
import { anyone, asParams, asSecret, members, ownerOnly } from './callers'

async function subscription({ owner, animal, round }) {
  const body = { regionCode: animal.regionCode, kind: ['all', 'dog', 'cat', 'other'][round] }
  return created(await owner.call('POST', '/subscriptions', body))
}

async function notification({ server, owner, animal: { noticeNo } }) {
  const words = { title: 'Adopted', body: '' }
  const stories = [{ reason: 'statusChanged', noticeNo, wording: { en: words, ko: words } }]
  const audience = new Map([[owner.id, [0]]])
  const { db } = server.services.context
  await db.transaction(await prepareRound(db, { stories, audience }, new Date()))
  return (await owner.call('GET', '/notifications')).body.items[0]
}

async function unsubscribeLink({ server, owner }) {
  const set = { unsubscribeToken: crypto.randomUUID() }
  await server.services.context.db
    .insert(alertPrefs)
    .values({ userId: owner.id, ...set })
    .onConflictDoUpdate({ target: alertPrefs.userId, set })
  return { params: { token: set.unsubscribeToken } }
}

export const alertAccess = {
  'GET /subscriptions': [members(200), asSecret(subscription)],
  'POST /subscriptions': [
    members(201),
    ({ animal }) => ({ body: { regionCode: animal.regionCode } }),
  ],
  'PUT /subscriptions/:id': [
    ownerOnly(200, 404),
    async scene => ({
      ...(await asParams(subscription)(scene)),
      body: { filter: { tag: ['shy'] } },
    }),
  ],
  'DELETE /subscriptions/:id': [ownerOnly(204, 404), asParams(subscription)],
  'GET /alert-prefs': [members(200)],
  'PATCH /alert-prefs': [members(200), () => ({ body: { interestedAlerts: false } })],
  'GET /unsubscribe/:token': [anyone(200), unsubscribeLink],
  'POST /unsubscribe/:token': [anyone(200), unsubscribeLink],
  'GET /notifications': [members(200), asSecret(notification)],
  'GET /notifications/news': [members(200), asSecret(notification)],
  'POST /notifications/:id/read': [ownerOnly(204, 404), asParams(notification)],
  'POST /notifications/read': [members(204)],
  'POST /device-tokens': [members(204), () => ({ body: { token: 'device', platform: 'ios' } })],
}
