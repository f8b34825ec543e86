import { api } from '@adoption/shared'
import type { Response } from 'express'
import type { Services } from '../services'
import { rawRoute, route } from './route'
import { sendPage } from './send-page'

export function alertRoutes({ alerts }: Services) {
  const { subscriptions, prefs, devices, inbox, unsubscribing } = alerts

  async function sendUnsubscribePage(res: Response, token: string) {
    const page = await unsubscribing.page(
      token,
      res.req.acceptsLanguages('ko', 'en') === 'ko' ? 'ko' : 'en'
    )
    sendPage(res.status(page.status).set('Cache-Control', 'no-store'), page.language, page)
  }

  return [
    route(api.listSubscriptions, async ({ member }) => ({
      items: await subscriptions.of(member.id),
      nextCursor: null,
    })),
    route(api.subscribe, ({ member, body }) => subscriptions.add(member.id, body)),
    route(api.editSubscription, ({ member, params, body }) =>
      subscriptions.edit(member.id, params.id, body.filter)
    ),
    route(api.unsubscribe, ({ member, params }) => subscriptions.remove(member.id, params.id)),
    route(api.getAlertPrefs, ({ member }) => prefs.of(member.id)),
    route(api.setAlertPrefs, ({ member, body }) => prefs.change(member.id, body)),
    rawRoute(api.askToStopAlertMail, ({ params, res }) => sendUnsubscribePage(res, params.token)),
    rawRoute(api.stopAlertMail, async ({ params, res }) => {
      await unsubscribing.stop(params.token)
      await sendUnsubscribePage(res, params.token)
    }),
    route(api.registerDevice, ({ member, body }) => devices.register(member.sessionId, body)),
    route(api.listNotifications, ({ member, query }) => inbox.page(member.id, query)),
    route(api.getNews, ({ member, query }) => inbox.news(member.id, query.after)),
    route(api.markRead, ({ member, params }) => inbox.markRead(member.id, params.id)),
    route(api.markAllRead, ({ member }) => inbox.markAllRead(member.id)),
  ]
}
