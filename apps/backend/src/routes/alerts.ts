import { api } from '@adoption/shared'
import type { Services } from '../services'
import { route } from './route'

export const alertRoutes = ({ alerts: { settings, inbox } }: Services) => [
  route(api.listSubscriptions, async ({ member }) => ({
    items: await settings.subscriptionsOf(member.id),
    nextCursor: null,
  })),
  route(api.subscribe, ({ member, body }) => settings.subscribe(member.id, body)),
  route(api.unsubscribe, ({ member, params }) => settings.unsubscribe(member.id, params.id)),
  route(api.getAlertPrefs, ({ member }) => settings.prefsOf(member.id)),
  route(api.setAlertPrefs, ({ member, body }) => settings.setPrefs(member.id, body)),
  route(api.registerDevice, ({ member, body }) => settings.registerDevice(member.sessionId, body)),
  route(api.listNotifications, ({ member, query }) => inbox.page(member.id, query)),
  route(api.getNews, ({ member, query }) => inbox.news(member.id, query.after)),
  route(api.markRead, ({ member, params }) => inbox.markRead(member.id, params.id)),
  route(api.markAllRead, ({ member }) => inbox.markAllRead(member.id)),
]
