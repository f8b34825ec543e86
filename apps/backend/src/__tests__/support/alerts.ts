import { randomUUID } from 'node:crypto'
import { signIn } from './members'

/** The code of a province, or of one of its districts. */
export async function regionCode(server, province, district = '') {
  const { items } = (await server.call('GET', '/regions')).body
  const { code } = items.find(({ name, parentCode }) => name === province && !parentCode)
  if (!district) return code
  return items.find(({ name, parentCode }) => name === district && parentCode === code).code
}

/** What a signed-in member does about alerts, through the API. */
export function alertsOf(server, { token }) {
  const call = (method, path, body) => server.call(method, path, { token, body })
  return {
    call,
    subscribe: (regionCode, kind) => call('POST', '/subscriptions', { regionCode, kind }),
    heart: ({ noticeNo }) => call('PUT', `/wishlist/${encodeURIComponent(noticeNo)}`),
    addDevice: token => call('POST', '/device-tokens', { token, platform: 'ios' }),
    async inbox() {
      const items = []
      for (let cursor = ''; cursor !== null;) {
        const { body } = await call('GET', `/notifications?limit=100&cursor=${cursor}`)
        items.push(...body.items)
        cursor = body.nextCursor
      }
      return items
    },
    news: async after =>
      (await call('GET', `/notifications/news${after ? `?after=${after}` : ''}`)).body,
  }
}

export async function newMember(
  server,
  { email = `${randomUUID()}@example.com`, language = 'en' } = {}
) {
  const member = await signIn(server, email, { language })
  return { ...member, email, ...alertsOf(server, member) }
}

/** A member with an alert for a whole province, and a device whose token is their id. */
export async function subscriber(server, province) {
  const member = await newMember(server)
  await member.subscribe(await regionCode(server, province), 'all')
  await member.addDevice(member.id)
  return member
}

/** Adds members with this one's alerts and a device each. Their ids sort before any other. */
export const cloneSubscriber = (server, { id }, count) =>
  server.services.context.database.executeSql(
    `with members as (insert into users (id) select '00000000' || n from generate_series(1, $2::integer) n returning id),
      searches as (insert into subscriptions (user_id, filter, created_at)
        select members.id, filter, now() from members, subscriptions where user_id = $1),
      signed_in as (insert into sessions (id, user_id, token, expires_at)
        select id, id, id, now() + interval '1 day' from members)
    insert into device_tokens (token, session_id, platform, updated_at)
    select id, id, 'ios', now() from members`,
    [id, count]
  )

/** Stands where a push vendor would, and keeps what it is handed. */
export function recordPushes(...servers) {
  const pushes = []
  for (const { services } of servers) {
    services.alerts.delivery.setDispatcher(async handed => void pushes.push(...handed))
  }
  return token => pushes.filter(({ devices }) => devices.some(device => device.token === token))
}

export const numbersOf = items => items.map(({ noticeNo }) => noticeNo).sort()

export const PATIENTLY = { timeout: 30_000 }
